import { afterAll, beforeAll, expect, test } from 'vitest';
import { createCrew } from '../testing/crew';
import { everyRoute } from '../testing/everyRoute';
import { startTestServer } from '../testing/server';

const ODD_TEXT = [
  '',
  ' ',
  'a\0b',
  "'; drop table jobs; --",
  '__proto__',
  'x'.repeat(6000),
  '-1',
  '1e99',
  '2027-02-30',
  '0000-01-01',
  '9999-12-31T23:59:59-23:00',
];
const ODD_VALUES = [...ODD_TEXT, '\ud800', undefined, null, true, -1, 1.5, 2 ** 53, [], [null], {}];

let server, crew, routes;
beforeAll(async () => {
  server = await startTestServer();
  crew = await createCrew(server);
  ({ routes } = await everyRoute(server, crew));
});
afterAll(() => server.stop());

/** The value with each of its parts in turn, and then the whole, replaced by each odd value. */
function* spoiled(value) {
  if (value && typeof value === 'object' && !Buffer.isBuffer(value)) {
    for (const key of Array.isArray(value) ? [0] : Object.keys(value)) {
      for (const part of spoiled(value[key])) {
        yield Array.isArray(value) ? [part] : { ...value, [key]: part };
      }
    }
  }
  yield* ODD_VALUES;
}

test('wrong types and odd values never give a 500, on any route', { timeout: 120_000 }, async () => {
  const faults = [];
  for (const { name, method, path, id, body, queryNames } of routes) {
    // A member of its own, in case the route changes or ends the caller's account.
    const client = name.includes('/me/') ? await crew.addMember('admin') : crew.admin;
    const requests = [
      ...(body === undefined ? [] : [...spoiled(body)].map((odd) => [path, odd])),
      ...ODD_TEXT.map(encodeURIComponent).flatMap((odd) => [
        ...(id ? [[path.replace(id, odd), body]] : []),
        ...queryNames.flatMap((key) => [[`${path}?${key}=${odd}`], [`${path}?${key}=1&${key}=${odd}`]]),
      ]),
    ];
    for (const [address, sent] of requests) {
      const reply = await client.raw(method, address, sent);
      const isClear = reply.status === 200 || (reply.status < 500 && reply.body.code && reply.body.message);
      if (!isClear) faults.push(`${name} ${reply.status} ${JSON.stringify([address, sent]).slice(0, 300)}`);
    }
  }
  expect(faults).toEqual([]);
  expect(server.logs.filter((line) => JSON.parse(line).level >= 50)).toEqual([]);
});

test.each([
  ['broken JSON', 'application/json', '{"email":', 422, 'not valid JSON'],
  ['a form', 'application/x-www-form-urlencoded', 'email=a', 422, 'application/json'],
  ['a large body with no session', 'application/json', `"${'x'.repeat(16 * 1024)}"`, 413, '16 KB before'],
  ['a missing field', 'application/json', '{"email":"a@example.com"}', 422, 'Enter a password'],
])('%s is refused with its cause', async (_what, type, body, status, cause) => {
  const reply = await fetch(`${server.url}/api/auth/login`, {
    method: 'POST',
    headers: { 'content-type': type },
    body,
  });
  expect([reply.status, (await reply.json()).message]).toEqual([status, expect.stringContaining(cause)]);
  expect(Number(reply.headers.get('x-server-time'))).toBeGreaterThan(0);
});

test.each([
  ['an oversized body', 'x'.repeat(2 * 1024 * 1024), 413, 'at most 2 MB'],
  ['a million values', Array(1e6).fill(0), 413, '50,000 values'],
  ['many values after a backslash', ['\\', ...Array(50_000).fill(0)], 413, '50,000 values'],
  ['a text of quotes and commas', '",'.repeat(200_000), 422, 'at most 120 characters'],
])('%s from a member is refused with its cause', async (_what, name, status, cause) => {
  expect(await crew.manager.raw('POST', '/templates', { name })).toMatchObject({
    status,
    body: { message: expect.stringContaining(cause) },
  });
});

test('invalid input names each field', async () => {
  const { body } = await crew.manager.send('POST /templates', {
    body: { name: ' ', tasks: [{ title: 'x'.repeat(121), type: 'note' }] },
  });
  expect(body.fields).toEqual({
    name: 'Enter the template’s name',
    'tasks.0.title': 'Use at most 120 characters',
  });
});
