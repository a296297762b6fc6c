import { decodeJwt } from 'jose';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { createCrew, PASSWORD } from '../../testing/crew';
import { dumpDatabase } from '../../testing/dump';
import { startTestServer } from '../../testing/server';

const MINUTE = 60_000;
const DAY = 86_400_000;
let server, crew;
beforeAll(async () => {
  server = await startTestServer();
  crew = await createCrew(server);
});
afterAll(() => server.stop());

const login = (email, password = PASSWORD, headers?) =>
  server.api.send('POST /auth/login', { body: { email, password }, headers });
const refresh = (refreshToken) => server.api.send('POST /auth/refresh', { body: { refreshToken } });
const jobsWith = async (token) =>
  (await server.api.send('GET /jobs', { headers: { authorization: `Bearer ${token}` } })).status;
const accept = (token) =>
  server.api.send('POST /auth/invite/accept', {
    body: { token, displayName: 'Nia', password: 'another password' },
  });

test('an email’s case and stray spaces do not matter, and the token says who and until when', async () => {
  const { body } = await login(` ${crew.manager.email.toUpperCase()} `);
  expect(decodeJwt(body.accessToken)).toMatchObject({ sub: crew.manager.id, role: 'manager' });
  expect(await jobsWith(body.accessToken)).toBe(200);
  server.clock.advance(15 * MINUTE);
  expect(await jobsWith(body.accessToken)).toBe(401);
});

test('a wrong password and an unknown email get the same reply', async () => {
  const [wrong, unknown] = [await login(crew.admin.email, 'not it'), await login('nobody@example.com')];
  expect(wrong.status).toBe(401);
  expect([unknown.status, unknown.body]).toEqual([wrong.status, wrong.body]);
});

test('a refresh token works until its replacement is used', async () => {
  const first = (await login(crew.installer.email)).body.refreshToken;
  const replies = await Promise.all(Array.from({ length: 5 }, () => refresh(first)));
  expect(replies.map(({ status }) => status)).toEqual([200, 200, 200, 200, 200]);
  const second = replies[0].body.refreshToken;
  expect(second).not.toBe(first);
  const third = (await refresh(second)).body.refreshToken;
  expect((await refresh(first)).status).toBe(401);
  await server.api.call('POST /auth/logout', { body: { refreshToken: third } });
  expect([(await refresh(second)).status, (await refresh(third)).status]).toEqual([401, 401]);
});

test('the web build’s refresh token travels only in an HttpOnly cookie', async () => {
  const web = { 'x-session-cookie': '1' };
  const { body, headers } = await login(crew.installer.email, PASSWORD, web);
  expect(body.refreshToken).toBe('');
  expect(headers.get('set-cookie')).toMatch(/HttpOnly; SameSite=Strict/);
  const cookie = headers.get('set-cookie').split(';')[0];
  const call = (name, extra) => server.api.send(name, { headers: { cookie, ...extra } });
  expect((await call('POST /auth/refresh', {})).status).toBe(401);
  expect((await call('POST /auth/refresh', web)).body).toMatchObject({
    refreshToken: '',
    member: { id: crew.installer.id },
  });
  expect((await call('POST /auth/logout', web)).headers.get('set-cookie')).toContain('Max-Age=0');
  expect((await call('POST /auth/refresh', web)).status).toBe(401);
});

test('an inactive member’s tokens and password stop working at once', async () => {
  const { id, email, session } = await crew.addMember('manager');
  expect(await jobsWith(session.accessToken)).toBe(200);
  await server.context.db.updateTable('members').set({ active: 0 }).where('id', '=', id).execute();
  expect(await jobsWith(session.accessToken)).toBe(401);
  expect([(await refresh(session.refreshToken)).status, (await login(email)).status]).toEqual([401, 401]);
});

test('an invite works once, and no table holds its token, a session’s or a password', async () => {
  const invite = () =>
    crew.admin.call('POST /invites', {
      body: { email: 'nia@example.com', role: 'manager' },
      idempotencyKey: 'nia',
    });
  const { token, link } = await invite();
  expect(link).toBe(`${server.url}/join?token=${token}`);
  expect((await invite()).token).toBe(token);
  const stored = (await dumpDatabase(server)).join('\n');
  for (const secret of [token, crew.admin.session.refreshToken, PASSWORD])
    expect(stored).not.toContain(secret);

  const replies = await Promise.all([accept(token), accept(token)]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 401]);
  expect((await login('nia@example.com', 'another password')).body.member.role).toBe('manager');
});

test('an invite never takes over an account, and expires after a week', async () => {
  const { admin } = await createCrew(server);
  const takeover = await admin.call('POST /invites', { body: { email: crew.manager.email, role: 'admin' } });
  expect((await accept(takeover.token)).status).toBe(409);
  expect((await login(crew.manager.email)).body.member).toEqual(crew.manager.session.member);

  const late = await admin.call('POST /invites', { body: { email: 'late@example.com', role: 'installer' } });
  server.clock.advance(7 * DAY);
  expect((await accept(late.token)).status).toBe(401);
});

test('sign-up closes after the first organization, even when two register together', async () => {
  const closed = await startTestServer({ settings: { allowSignup: false } });
  onTestFinished(() => closed.stop());
  expect((await closed.api.call('GET /health')).signupOpen).toBe(true);
  const organization = { organizationName: 'First', timeZone: 'UTC', displayName: 'Al', password: PASSWORD };
  const replies = await Promise.all(
    ['a', 'b'].map((name) =>
      closed.api.send('POST /auth/register', { body: { ...organization, email: `${name}@example.com` } }),
    ),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 403]);
  expect((await closed.api.call('GET /health')).signupOpen).toBe(false);
});
