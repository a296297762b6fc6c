import { startMailbox, type Mailbox } from '../server/src/testing/mailbox';
import { invite, join } from './support/accounts';
import { button, field, heading, openSection, text } from './support/app';
import { expectAccessible } from './support/axe';
import { expect, FAILED_REQUESTS, test as base } from './support/fixtures';
import { visit } from './support/network';

const test = base.extend<{ mailbox: Mailbox }>({
  mailbox: async ({}, use) => {
    const mailbox = await startMailbox();
    await use(mailbox);
    await mailbox.stop();
  },
  serverOptions: ({ mailbox }, use) => use({ settings: { smtpUrl: mailbox.url } }),
  expectedErrors: FAILED_REQUESTS,
});

async function signInLink(mailbox: Mailbox, email: string, index = 0) {
  const links = () => mailbox.to(email).filter(({ link }) => link.includes('/magic-link'));
  await expect.poll(() => links().length).toBeGreaterThan(index);
  return links()[index].link;
}

test('a link that a mail scanner has loaded still works, and a second use offers a new one', async ({
  crew,
  mailbox,
  phone,
}) => {
  const { email } = crew.installer;
  const owner = await phone();
  await button(owner, 'Send me a link instead').click();
  await expect(owner.getByRole('alert')).toContainText('Enter an email address');
  await field(owner, 'Email').fill(` ${email.toUpperCase()}`);
  await button(owner, 'Send me a link instead').click();
  await expect(owner.getByRole('status')).toContainText(`If ${email} has an account, a link is on its way`);
  await expectAccessible(owner, 'sign-in-link-sent');
  const link = await signInLink(mailbox, email);

  const scanner = await phone(undefined, { hasTouch: false });
  await visit(scanner, link);
  await expect(button(scanner, 'Sign in')).toBeVisible();
  await expect(button(scanner, /Have the app/)).toBeHidden();

  await visit(owner, link);
  await expect(button(owner, /Have the app/)).toBeVisible();
  await expectAccessible(owner, 'magic-link');
  await button(owner, 'Sign in').dblclick();
  await expect(heading(owner, 'Today')).toBeVisible();
  await expect(owner).not.toHaveURL(/token/);

  await button(scanner, 'Sign in').click();
  await expect(heading(scanner, 'This link no longer works')).toBeVisible();
  await expectAccessible(scanner, 'magic-link-spent');
  await field(scanner, 'Email').fill(email);
  await button(scanner, 'Send me a new link').click();
  await visit(scanner, await signInLink(mailbox, email, 1));
  await button(scanner, 'Sign in').click();
  await expect(heading(scanner, 'Today')).toBeVisible();
});

test('an invite is emailed, can be copied, and lets one person join', async ({ crew, mailbox, phone }) => {
  const admin = await phone(crew.admin, { permissions: ['clipboard-read', 'clipboard-write'] });
  await openSection(admin, 'Team');
  await button(admin, 'Invite a member').click();
  await field(admin, 'Email').fill(crew.manager.email);
  await admin.getByRole('radio', { name: 'Manager' }).click();
  await button(admin, 'Send invite').click();
  await expect(admin.getByRole('alert')).toHaveText('This person is already on the team');
  await expectAccessible(admin, 'invite');
  await field(admin, 'Email').fill('nina@example.com');
  await button(admin, 'Send invite').dblclick();
  await expect(heading(admin, 'Invite sent')).toBeVisible();
  await button(admin, /Copy link|Copied/).click();
  await expect(button(admin, 'Copied')).toBeVisible();
  await expectAccessible(admin, 'invite-sent');
  const link = await admin.evaluate(() => navigator.clipboard.readText());
  expect(mailbox.to('nina@example.com').map((delivery) => delivery.link)).toEqual([link]);

  const nina = await phone();
  await visit(nina, link);
  await expect(heading(nina, 'Join Test Installs')).toBeVisible();
  await expectAccessible(nina, 'join');
  await join(nina, link, 'Nina Novak');
  await openSection(nina, 'Team');
  await expect(text(nina, 'Nina Novak')).toBeVisible();
  await expect(button(nina, /Invite|Remove/)).toHaveCount(0);
  await expectAccessible(nina, 'team-as-manager');

  await visit(nina, link);
  await expect(heading(nina, 'This invite no longer works')).toBeVisible();
  await expectAccessible(nina, 'join-spent');
  await button(nina, 'Stay signed in as Nina Novak').click();
  await expect(heading(nina, 'Today')).toBeVisible();
});

test('a link opened while someone else is signed in says so, then changes the account', async ({
  crew,
  server,
  mailbox,
  phone,
}) => {
  const page = await phone(crew.admin);
  const link = await invite(page, 'omar@example.com');
  await visit(page, link);
  await expect(text(page, /Ada Admin is signed in here/)).toBeVisible();
  await expect(heading(page, 'Join Test Installs')).toBeVisible();
  await expectAccessible(page, 'join-signed-in');
  await join(page, link, 'Omar Ortiz');
  await openSection(page, 'Profile');
  await expect(text(page, 'omar@example.com')).toBeVisible();

  await server.api.call('POST /auth/magic-link', { body: { email: crew.manager.email } });
  await visit(page, await signInLink(mailbox, crew.manager.email));
  await expect(text(page, /Omar Ortiz is signed in here/)).toBeVisible();
  await button(page, 'Sign in').click();
  await openSection(page, 'Profile');
  await expect(text(page, crew.manager.email)).toBeVisible();
});

test('an expired invite and a link cut short say what to do next', async ({ crew, server, phone }) => {
  const { link } = await crew.admin.call('POST /invites', {
    body: { email: 'late@example.com', role: 'installer' },
  });
  server.clock.advance(7 * 86_400_000);
  const page = await phone();
  await visit(page, link);
  await expect(text(page, /Ask your admin for a new one/)).toBeVisible();
  await visit(page, '/magic-link');
  await expect(button(page, 'Send me a new link')).toBeVisible();
  await button(page, 'Back to sign-in').click();
  await expect(field(page, 'Password')).toBeVisible();
});
