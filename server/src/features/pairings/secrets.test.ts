import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import * as make from '../../labels/testLabels';
import { compact, wrappedSecret } from '../../labels/testSecrets';
import { startTestServer } from '../../testing/server';
import { createPairingCrew } from './testPairing';

let server, crew;
beforeAll(async () => {
  server = await startTestServer();
  crew = await createPairingCrew(server);
});
afterAll(() => server.stop());

/** Five digits can occur by chance in an id. */
const withoutIds = (value) =>
  JSON.stringify(value).replace(
    /[\da-f]{8}-[\da-f-]{27}|(unit|device|property)-[\da-f]{10}|\b[\da-f]{64}\b/g,
    '',
  );

/** Every row and log line, less ids and times. */
async function everythingKept() {
  const { db } = server.context;
  const rows = [];
  for (const { name } of await db.introspection.getTables())
    rows.push(await db.selectFrom(name).selectAll().execute());
  const logs = server.logs.map((line) => ({
    ...JSON.parse(line),
    time: 0,
    pid: 0,
    msg: JSON.parse(line).msg?.replace(server.url, ''),
  }));
  return withoutIds([rows, logs]);
}

const KEY = make.installCode('A1B2C3D4E5F60718293A4B5C6D7E8F90');
const MATTER = make.matterDigits(61_803_398);
const MISTYPED = MATTER.slice(0, -1) + ((Number(MATTER.at(-1)) + 1) % 10);

test.each([
  ['Z-Wave', make.zWaveQr([40817, 1, 2, 3, 4, 5, 6, 7]), '40817'],
  ['Matter', make.matterQr(61_803_398), make.matterQr(61_803_398).slice(3)],
  ['mistyped Matter', MISTYPED, MATTER.slice(0, -1)],
  ['Zigbee', `Z:5C0272FFFE91A3B7$I:${KEY}`, KEY],
  ['HomeKit', '271-82-818', '271-82-818'],
])(
  'a %s code reaches the platform whole, and its secret is kept nowhere though the platform quotes it',
  async (_, code, secret) => {
    const task = await crew.addTask();
    const failure = { status: 200, body: { state: 'failed', message: `Wrong key ${secret} in ${code}` } };
    server.standIn.intercept(({ method }, answer) => (method === 'GET' ? failure : answer()));
    const { body } = await crew.scan(task, code, { confirmed: true });
    await server.restart();

    expect((await crew.after(1000, task)).pairings[0].message).toMatch(/^Wrong key •/);
    expect(server.standIn.pairings.get(body.id).code).toBe(code);
    expect(await everythingKept()).not.toContain(secret);
  },
);

test('a secret in any text is in no table, reply or log, though the platform quotes the text', async () => {
  let sent = 0;
  await fc.assert(
    fc.asyncProperty(wrappedSecret, fc.boolean(), async ([text, secret], isSerial) => {
      const task = await crew.addTask();
      const failure = { status: 200, body: { state: 'failed', message: `Could not use ${text}` } };
      server.standIn.intercept(({ method }, answer) => (method === 'GET' ? failure : answer()));
      // A PIN such as 00004 is also in the keys that sort units.
      const count = async () => (await everythingKept()).split(secret).length;
      const byChance = await count();
      const replies = [
        await crew.scan(task, text),
        await crew.scan(task, text, { confirmed: true, isSerial }),
      ];
      const { pairings } = await crew.after(1000, task);
      sent += pairings.length;
      const shown = [...replies.map(({ body }) => body), ...pairings];
      expect(compact(withoutIds(shown))).not.toContain(compact(secret));
      expect(await count()).toBe(byChance);
    }),
    { seed: 7, numRuns: 120, endOnFailure: true },
  );
  expect(sent).toBeGreaterThan(40);
});

test('bare five or eight digits are stored masked, unless the installer says that they are a serial', async () => {
  server.standIn.intercept(null);
  for (const digits of ['52816', '46291873']) {
    const task = await crew.addTask();
    const asked = await crew.scan(task, digits);
    expect(asked).toMatchObject({ status: 422, body: { fields: { isSerial: expect.any(String) } } });
    const { body } = await crew.scan(task, digits, { confirmed: true });
    expect([body.serial, server.standIn.pairings.get(body.id).code]).toEqual(['Code •••••', digits]);
    expect(await everythingKept()).not.toContain(digits);
    expect((await crew.scan(await crew.addTask(), digits, { isSerial: true })).body.serial).toBe(digits);
  }
});

test('the stored fingerprint of a request does not depend on the secret', async () => {
  server.standIn.intercept(null);
  const task = await crew.addTask();
  const first = await crew.scan(task, '314-15-926', {}, 'one key');
  // Any other difference under one key is refused as `key_reused`.
  expect(await crew.scan(task, '161-80-339', {}, 'one key')).toMatchObject({
    status: 200,
    body: { id: first.body.id },
  });
});
