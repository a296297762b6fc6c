import { afterAll, beforeAll, expect, test } from 'vitest';
import { MemberClient } from '../../client/apiClient';
import { createCrew, PASSWORD } from '../../testing/crew';
import { listen } from '../../testing/events';
import { startMailbox } from '../../testing/mailbox';
import { startTestServer } from '../../testing/server';

const NEW = 'another password';
let mailbox, server, crew;
beforeAll(async () => {
  mailbox = await startMailbox();
  server = await startTestServer({ settings: { smtpUrl: mailbox.url } });
  crew = await createCrew(server);
});
afterAll(async () => {
  await server.stop();
  await mailbox.stop();
});

const login = ({ email }, password) => server.api.send('POST /auth/login', { body: { email, password } });
const verify = (token) => server.api.send('POST /auth/magic-link/verify', { body: { token } });
const clientOf = ({ body }) => new MemberClient(server.url, body, PASSWORD);
const change = (member, currentPassword?, password = NEW) =>
  member.send('PUT /me/password', { body: { currentPassword, password } });
const needsCurrent = async (member) => (await member.call('GET /me/password')).needsCurrent;
const statusesOf = async (replies) => (await Promise.all(replies)).map(({ status }) => status);

async function linkToken({ email }) {
  await server.api.call('POST /auth/magic-link', { body: { email } });
  await server.context.background.runAll();
  return new URL(mailbox.to(email).at(-1).link).searchParams.get('token');
}

async function notices({ email }) {
  await server.context.background.runAll();
  return mailbox.to(email).filter(({ mail }) => mail.subject.includes('was changed'));
}

test('a live session alone changes nothing, and gets ten guesses', async () => {
  const owner = await crew.addMember('installer');
  const unlocked = clientOf(await login(owner, PASSWORD));
  expect(await needsCurrent(unlocked)).toBe(true);
  expect((await change(unlocked)).body.fields).toEqual({ currentPassword: 'Enter your current password' });
  expect((await change(unlocked, 'a guess', PASSWORD)).body.fields).toEqual({
    currentPassword: 'This is not your current password',
  });
  const guesses = await statusesOf(Array.from({ length: 11 }, () => change(unlocked, 'a guess')));
  expect(guesses.sort()).toEqual([...Array(9).fill(422), 429, 429]);
  expect((await change(unlocked, PASSWORD)).status).toBe(429);
  expect(await notices(owner)).toEqual([]);

  expect((await login(owner, PASSWORD)).status).toBe(200);
  expect((await change(owner, PASSWORD)).status).toBe(200);
});

test('a new password ends the other sessions, sockets and links, and mails the owner once', async () => {
  const member = await crew.addMember('installer');
  const other = clientOf(await login(member, PASSWORD));
  const [own, others] = await Promise.all(
    [member, other].map(({ session }) => listen(server.url, session.accessToken)),
  );
  const token = await linkToken(member);

  expect([(await change(member, PASSWORD)).status, (await change(member, PASSWORD)).status]).toEqual([
    200, 200,
  ]);

  expect(await statusesOf([other.send('GET /jobs'), verify(token), login(member, PASSWORD)])).toEqual([
    401, 401, 401,
  ]);
  expect(await statusesOf([member.send('GET /jobs'), login(member, NEW)])).toEqual([200, 200]);
  await expect.poll(() => [own.socket.connected, others.socket.connected]).toEqual([true, false]);
  own.close();
  const [notice, ...more] = await notices(member);
  expect([notice.link, notice.mail.text.includes(NEW), more]).toEqual([`${server.url}/sign-in`, false, []]);
});

test('only a session that came from a link in the last 15 minutes needs no current password', async () => {
  const member = await crew.addMember('installer');
  const linked = clientOf(await verify(await linkToken(member)));
  expect([await needsCurrent(linked), await needsCurrent(member)]).toEqual([false, true]);
  expect((await change(member)).status).toBe(422);

  server.clock.advance(14 * 60_000);
  const { refreshToken } = linked.session;
  const renewed = clientOf(await server.api.send('POST /auth/refresh', { body: { refreshToken } }));
  expect((await change(renewed)).status).toBe(200);
  server.clock.advance(60_000);
  expect((await change(renewed, undefined, 'a third password')).status).toBe(422);
  expect((await login(member, NEW)).status).toBe(200);
});

test('of two changes at once, the one that is acknowledged holds', async () => {
  const member = await crew.addMember('installer');
  const other = clientOf(await login(member, PASSWORD));
  const changes = await statusesOf([
    change(member, PASSWORD, NEW),
    change(other, PASSWORD, 'a third password'),
  ]);
  const logins = await statusesOf([login(member, NEW), login(member, 'a third password')]);
  expect(logins.toSorted()).toEqual([200, 401]);
  expect(changes.map((status) => status === 200)).toEqual(logins.map((status) => status === 200));
});
