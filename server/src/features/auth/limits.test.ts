import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { readSettings } from '../../settings';
import { createCrew, PASSWORD } from '../../testing/crew';
import { dumpDatabase } from '../../testing/dump';
import { readOutbox } from '../../testing/outbox';
import { startTestServer } from '../../testing/server';

// Every request is sent from and to loopback. The test plays the proxy, and names each client in a header.
let server, crew;
beforeAll(async () => {
  server = await startTestServer({ settings: { trustProxy: ['loopback'] } });
  crew = await createCrew(server);
});
afterAll(() => server.stop());

const from = (address, cookie = '') => ({ 'x-forwarded-for': address, cookie });
const login = (headers, email, password = PASSWORD, { api } = server) =>
  api.send('POST /auth/login', { body: { email, password }, headers });
const askForLink = (headers, email) => server.api.send('POST /auth/magic-link', { body: { email }, headers });
const cookieIn = ({ headers }) => headers.get('set-cookie').split(';')[0];

/** Sends them all at once, and counts the replies by status. */
async function atOnce(length, send) {
  const counts = {};
  const replies = await Promise.all(Array.from({ length }, (_, index) => send(index)));
  for (const { status } of replies) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

test('a stranger gets ten guesses, even all at once, and the member signs in from anywhere else', async () => {
  const { email } = await crew.addMember('installer');
  expect(await atOnce(14, () => login(from('192.0.2.1'), email, 'a guess'))).toEqual({ 401: 10, 429: 4 });
  expect((await login(from('192.0.2.2'), email)).status).toBe(200);
  expect((await login(from('192.0.2.1'), email)).body.message).toBe(
    'Too many wrong passwords. Sign in with a link, or try again in 15 minutes.',
  );
  expect((await login(from('192.0.2.1'), crew.manager.email)).status).toBe(200);
  expect((await dumpDatabase(server)).join()).not.toContain('192.0.2.');
  server.clock.advance(15 * 60_000);
  expect((await login(from('192.0.2.1'), email)).status).toBe(200);
});

test('many addresses get thirty guesses in all, and the member’s phone, network and link still work', async () => {
  const { email } = await crew.addMember('installer');
  const phone = cookieIn(await login(from('192.0.2.10'), email));
  const colleagues = cookieIn(await login(from('192.0.2.11'), crew.installer.email));
  const guess = (index) => login(from(`198.51.100.${index}`), email, 'a guess');
  expect(await atOnce(35, guess)).toEqual({ 401: 30, 429: 5 });
  expect((await login(from('192.0.2.11', colleagues), email)).status).toBe(429);

  expect((await login(from('198.51.100.1', phone), email)).status).toBe(200);
  expect((await login(from('192.0.2.10'), email)).status).toBe(200);
  await askForLink(from('192.0.2.12'), email);
  await server.context.background.runAll();
  const [, token] = /magic-link\?token=(\S+)/.exec((await readOutbox(server)).at(-1));
  await server.api.call('POST /auth/magic-link/verify', { body: { token }, headers: from('192.0.2.12') });
  expect((await login(from('192.0.2.12'), email)).status).toBe(200);
  expect((await guess(99)).status).toBe(429);
});

test('a stranger on the member’s own network does not stop a shared phone, and a new password clears the count', async () => {
  const member = await crew.addMember('installer');
  const site = '192.0.2.20';
  const own = cookieIn(await login(from(site), member.email));
  const shared = cookieIn(await login(from(site, own), crew.installer.email));
  expect(await atOnce(11, () => login(from(site), member.email, 'a guess'))).toEqual({ 401: 10, 429: 1 });
  expect((await login(from(site, shared), member.email)).status).toBe(200);
  expect(await atOnce(14, () => login(from(site, shared), member.email, 'a guess'))).toEqual({
    401: 10,
    429: 4,
  });

  await member.call('PUT /me/password', {
    body: { currentPassword: PASSWORD, password: 'another password' },
  });
  expect((await login(from(site), member.email, 'another password')).status).toBe(200);
});

test('a stranger cannot use up a member’s sign-in links', async () => {
  const { email } = await crew.addMember('installer');
  expect(await atOnce(11, () => askForLink(from('192.0.2.30'), email))).toEqual({ 200: 10, 429: 1 });
  expect((await askForLink(from('192.0.2.31'), email)).status).toBe(200);
});

test.each([
  ['one IPv6 subscriber', (index) => `2001:db8:1:2::${index}`],
  ['addresses put before the proxy’s own entry', (index) => `198.51.100.${index}, 192.0.2.40`],
  ['entries that are no addresses', (index) => `client-${index}`],
])('%s counts as one client', async (_what, addressOf) => {
  const { email } = await crew.addMember('installer');
  expect(await atOnce(11, (index) => login(from(addressOf(index)), email, 'a guess'))).toEqual({
    401: 10,
    429: 1,
  });
});

test('with no proxy named, the header is not believed, and the operator is told once', async () => {
  const bare = await startTestServer();
  onTestFinished(bare.stop);
  const guess = (index) => login(from(`192.0.2.${index}`), 'nobody@example.com', 'a guess', bare);
  expect(await atOnce(11, guess)).toEqual({ 401: 10, 429: 1 });
  expect(bare.logs).toEqual([expect.stringContaining('Set TRUST_PROXY')]);
});

test('TRUST_PROXY names proxies, and never everyone', () => {
  const { trustProxy } = readSettings({ TRUST_PROXY: 'loopback, 10.1.0.0/16,::1' });
  expect(trustProxy).toEqual(['loopback', '10.1.0.0/16', '::1']);
  for (const TRUST_PROXY of ['true', '1', '0.0.0.0/0', 'proxy.example.com'])
    expect(() => readSettings({ TRUST_PROXY })).toThrow('TRUST_PROXY must list your proxies');
});

test.each([
  ['sign-ins', '192.0.2.50', login, 401],
  ['link requests', '192.0.2.51', askForLink, 200],
])(
  'a flood of %s for ever new emails is cut off, and keeps no one else out',
  async (_what, address, send, status) => {
    const { email } = crew.installer;
    const signedIn = await login(from(address), email);
    const flood = atOnce(100, (index) => send(from(address), `nobody-${index}@example.com`));
    expect((await login(from('192.0.2.59'), email)).status).toBe(200);
    expect(await flood).toEqual({ [status]: 60, 429: 40 });

    expect((await login(from(address, cookieIn(signedIn)), email)).status).toBe(200);
    const { refreshToken } = signedIn.body;
    await server.api.call('POST /auth/refresh', { body: { refreshToken }, headers: from(address) });
  },
);

test('seventy people behind one address sign in at the same moment', async () => {
  const emails = [crew.admin, crew.manager, crew.installer].map(({ email }) => email);
  expect(await atOnce(70, (index) => login(from('192.0.2.60'), emails[index % 3]))).toEqual({ 200: 70 });
});
