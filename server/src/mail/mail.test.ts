import { simpleParser } from 'mailparser';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { registerAdmin } from '../client/actions';
import { createCrew, PASSWORD } from '../testing/crew';
import { dumpDatabase } from '../testing/dump';
import { startMailbox } from '../testing/mailbox';
import { readOutbox } from '../testing/outbox';
import { startTestServer } from '../testing/server';
import { sendMail } from './send';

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

test('a removed member’s link stops working, and they are sent no more', async () => {
  const member = await crew.addMember('installer');
  const token = await signInToken(member);
  await crew.admin.call('DELETE /members/:id', { id: member.id });
  expect(await signInToken(member)).toBe(token);
  expect((await verify(token)).body.code).toBe('link_spent');
});

test('with no mail server, a link works as copied from its outbox file, which mail programs read too', async () => {
  const plain = await startTestServer();
  onTestFinished(plain.stop);
  const admin = await registerAdmin(plain.url, {
    organizationName: 'Müller & Söhne 設置',
    timeZone: 'UTC',
    displayName: 'A',
    email: 'ada@example.com',
    password: PASSWORD,
  });
  await admin.call('POST /invites', { body: { email: 'nina@example.com', role: 'installer' } });
  await plain.api.call('POST /auth/magic-link', { body: { email: admin.email } });
  await plain.context.background.runAll();

  const [invite, signIn] = await readOutbox(plain);
  const copied = (file) => ({ body: { token: tokenIn({ link: /^http.*$/m.exec(file)[0] }) } });
  expect((await plain.api.call('POST /auth/invite/preview', copied(invite))).email).toBe('nina@example.com');
  expect((await plain.api.call('POST /auth/magic-link/verify', copied(signIn))).member.id).toBe(admin.id);
  const { subject, text } = await simpleParser(invite);
  for (const part of [subject, text]) expect(part).toContain('Müller & Söhne 設置');
});

test('a removed member’s mail leaves the outbox, after a crash too, and other mail stays', async () => {
  const plain = await startTestServer();
  onTestFinished(plain.stop);
  const { admin, manager, installer, addMember } = await createCrew(plain);
  const staying = await addMember('installer');
  await plain.api.call('POST /auth/magic-link', { body: { email: installer.email } });
  await plain.context.background.runAll();
  await sendMail(plain.context, {
    to: 'resident@example.com',
    subject: 'Unit 1\nTo: x',
    text: 'A door code',
  });
  const recipients = async () => (await readOutbox(plain)).flatMap((file) => file.match(/(?<=^To: ).*/gm));

  await admin.call('DELETE /members/:id', { id: installer.id });
  expect(await recipients()).toEqual([manager.email, staying.email, 'resident@example.com']);
  await plain.context.db.deleteFrom('users').where('email', '=', manager.email).execute();
  await plain.restart();
  await expect.poll(recipients).toEqual([staying.email, 'resident@example.com']);
});
