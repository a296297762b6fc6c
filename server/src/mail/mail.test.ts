import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { simpleParser } from 'mailparser';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { registerAdmin } from '../client/actions';
import { createCrew, PASSWORD } from '../testing/crew';
import { dumpDatabase } from '../testing/dump';
import { listen } from '../testing/events';
import { startMailbox } from '../testing/mailbox';
import { startTestServer } from '../testing/server';

let mailbox, server, crew;
beforeAll(async () => {
  mailbox = await startMailbox();
  server = await startTestServer({ settings: { smtpUrl: mailbox.url, mailFrom: 'crew@example.com' } });
  crew = await createCrew(server);
});
afterAll(async () => {
  await server.stop();
  await mailbox.stop();
});

const tokenIn = ({ link }) => new URL(link).searchParams.get('token');
const verify = (token) => server.api.send('POST /auth/magic-link/verify', { body: { token } });
async function askForLink(email) {
  const reply = await server.api.send('POST /auth/magic-link', { body: { email } });
  await server.context.background.runAll();
  return reply;
}
async function signInToken({ email }) {
  await askForLink(email);
  return tokenIn(mailbox.to(email).at(-1));
}

test('an invite arrives once by mail, survives being read, and lets one person join', async () => {
  const request = { body: { email: ' Nina@Example.com ', role: 'manager' }, idempotencyKey: 'nina' };
  const invite = await crew.admin.call('POST /invites', request);
  expect(await crew.admin.call('POST /invites', request)).toEqual({ ...invite, emailed: true });
  const [delivery, ...more] = mailbox.to('nina@example.com');
  expect([delivery.link, delivery.mail.from.value[0].address, more]).toEqual([
    invite.link,
    'crew@example.com',
    [],
  ]);

  const token = tokenIn(delivery);
  expect(await server.api.call('POST /auth/invite/preview', { body: { token } })).toEqual({
    organizationName: 'Test Installs',
    email: 'nina@example.com',
    role: 'manager',
  });
  const { member } = await server.api.call('POST /auth/invite/accept', {
    body: { token, displayName: 'Nina', password: PASSWORD },
  });
  expect(member).toMatchObject({ email: 'nina@example.com', role: 'manager' });
  expect((await server.api.send('POST /auth/invite/preview', { body: { token } })).body.code).toBe(
    'link_spent',
  );
});

test('an organization’s name stays text in the headers and the body', async () => {
  const admin = await registerAdmin(server.url, {
    organizationName: 'Müller <b>&</b> Söhne\r\nBcc: other@example.com',
    timeZone: 'UTC',
    displayName: 'Max',
    email: 'max@example.com',
    password: PASSWORD,
  });
  await admin.call('POST /invites', { body: { email: "o'neil+crew@example.com", role: 'installer' } });
  const [{ recipients, mail }] = mailbox.to("o'neil+crew@example.com");
  const name = 'Müller <b>&</b> Söhne Bcc: other@example.com';
  expect([recipients.length, mail.html, mail.headers.has('bcc')]).toEqual([1, false, false]);
  expect([mail.subject, mail.text]).toEqual([expect.stringContaining(name), expect.stringContaining(name)]);
});

test('when the mail server refuses, the admin still gets the link, and the log no address', async () => {
  const { token, emailed } = await crew.admin.call('POST /invites', {
    body: { email: 'unknown@example.com', role: 'installer' },
  });
  expect(emailed).toBe(false);
  await server.api.call('POST /auth/invite/preview', { body: { token } });
  expect(server.logs.join()).toContain('Sending mail failed');
  expect(server.logs.join()).not.toContain('unknown@');
});

test('a sign-in link works once, however the address was typed, and is not stored', async () => {
  await askForLink(` ${crew.installer.email.toUpperCase()} `);
  const delivery = mailbox.to(crew.installer.email).at(-1);
  const token = tokenIn(delivery);
  expect(delivery.link).toBe(`${server.url}/magic-link?token=${token}`);
  expect((await dumpDatabase(server)).join()).not.toContain(token);
  const replies = await Promise.all([verify(token), verify(token), verify(token)]);
  expect(replies.map(({ body }) => body.code ?? body.member.id).sort()).toEqual(
    [crew.installer.id, 'link_spent', 'link_spent'].sort(),
  );
});

test('a sign-in link expires after 15 minutes', async () => {
  const [first, second] = [await signInToken(crew.manager), await signInToken(crew.manager)];
  server.clock.advance(14 * 60_000);
  expect((await verify(first)).status).toBe(200);
  server.clock.advance(60_000);
  expect((await verify(second)).body.code).toBe('link_spent');
});

test('known and unknown addresses get the same replies, and the same limit', async () => {
  const member = await crew.addMember('installer');
  const ask = async (email) => {
    const replies = [];
    for (let count = 0; count < 11; count += 1) replies.push(await askForLink(email));
    return replies.map(({ status, body }) => [status, body]);
  };
  const known = await ask(member.email);
  expect(await ask('nobody@example.com')).toEqual(known);
  expect(known.map(([status]) => status)).toEqual([...Array(10).fill(200), 429]);
  expect(mailbox.to(member.email).filter(({ link }) => link.includes('magic-link'))).toHaveLength(10);
  expect(mailbox.to('nobody@example.com')).toEqual([]);
});

test('a new password ends the other sessions, their sockets and unused links, but not this session', async () => {
  const member = await crew.addMember('installer');
  const login = (password) =>
    server.api.send('POST /auth/login', { body: { email: member.email, password } });
  const other = (await login(PASSWORD)).body;
  const { socket } = await listen(server.url, other.accessToken);
  const token = await signInToken(member);

  await member.call('PUT /me/password', { body: { password: 'another password' } });

  const withToken = ({ accessToken }) =>
    server.api.send('GET /jobs', { headers: { authorization: `Bearer ${accessToken}` } });
  const refresh = ({ refreshToken }) => server.api.send('POST /auth/refresh', { body: { refreshToken } });
  const ended = [withToken(other), refresh(other), verify(token), login(PASSWORD)];
  const kept = [withToken(member.session), refresh(member.session), login('another password')];
  expect((await Promise.all([...ended, ...kept])).map(({ status }) => status)).toEqual([
    401, 401, 401, 401, 200, 200, 200,
  ]);
  await expect.poll(() => socket.connected).toBe(false);
});

test('a removed member’s link stops working, and they are sent no more', async () => {
  const member = await crew.addMember('installer');
  const token = await signInToken(member);
  await crew.admin.call('DELETE /members/:id', { id: member.id });
  expect(await signInToken(member)).toBe(token);
  expect((await verify(token)).body.code).toBe('link_spent');
});

test('with no mail server, mail is written to the outbox', async () => {
  const plain = await startTestServer();
  onTestFinished(plain.stop);
  const email = 'ada@example.com';
  await registerAdmin(plain.url, {
    organizationName: 'A',
    timeZone: 'UTC',
    displayName: 'A',
    email,
    password: PASSWORD,
  });
  await plain.api.call('POST /auth/magic-link', { body: { email } });
  await plain.context.background.runAll();
  const outbox = join(plain.settings.dataDir, 'outbox');
  const [name] = await readdir(outbox);
  const { text } = await simpleParser(await readFile(join(outbox, name)));
  const token = /token=(\S+)/.exec(text)[1];
  expect((await plain.api.call('POST /auth/magic-link/verify', { body: { token } })).member.email).toBe(
    email,
  );
});
