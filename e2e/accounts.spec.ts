import { makeSetupLink } from '../server/src/features/auth/setup';
import { PASSWORD } from '../server/src/testing/crew';
import { readOutbox } from '../server/src/testing/outbox';
import { createOrganization, invite, linkPlatform } from './support/accounts';
import { button, field, heading, openSection, signIn, text } from './support/app';
import { expectAccessible } from './support/axe';
import { expect, FAILED_REQUESTS, test } from './support/fixtures';
import { goOffline, reload, visit } from './support/network';
import { expectToast } from './support/toast';

test.use({ expectedErrors: FAILED_REQUESTS });

test.describe('on an empty server', () => {
  test.use({ serverOptions: { settings: { allowSignup: false } } });

  test('the first user creates the organization, links the platform, and can delete it all', async ({
    phone,
    server,
  }) => {
    const page = await phone();
    await expect(text(page, /Email is not set up/)).toBeVisible();
    await expectAccessible(page, 'sign-in-no-mail');
    await button(page, 'Create an organization').click();
    await button(page, 'Create organization').click();
    await expect(page.getByRole('alert')).toHaveCount(4);
    await expectAccessible(page, 'create-organization');
    await button(page, 'Back to sign-in').click();
    await createOrganization(page);
    expect((await server.api.call('GET /health')).signupOpen).toBe(false);

    await openSection(page, 'Integration');
    await field(page, 'API key').fill('a-wrong-key');
    await button(page, 'Link platform').click();
    await expect(page.getByRole('alert')).toHaveText('The platform refused this API key');
    await expect(field(page, 'API key')).toHaveValue('a-wrong-key');
    await expectAccessible(page, 'integration-refused');
    await linkPlatform(page);
    await expect(text(page, 'Demo platform')).toBeVisible();
    await expect(field(page, 'New API key')).toHaveValue('');
    await button(page, 'Test connection').click();
    await expect(text(page, 'The connection works')).toBeVisible();
    await expectAccessible(page, 'integration-linked');

    expect(await invite(page, 'ian@example.com')).toContain('/join?token=');
    await openSection(page, 'Profile');
    await button(page, 'Request data deletion').click();
    await expect(text(page, /Bright Homes is deleted with your account/)).toBeVisible();
    await expectAccessible(page, 'delete-organization');
    await button(page, 'Delete the organization').click();
    await expect(button(page, 'Sign in')).toBeVisible();
    await expect.poll(async () => (await server.api.call('GET /health')).signupOpen).toBe(true);
  });
});

test.describe('on an empty server that others can reach', () => {
  test.use({ serverOptions: { settings: { allowSignup: false, trustProxy: ['loopback'] } } });

  test('the first organization needs the link that the server printed', async ({ phone, server }) => {
    const link = await makeSetupLink(server.context);
    const page = await phone();
    await expect(text(page, 'This server has no organization yet')).toBeVisible();
    await expect(button(page, 'Create an organization')).toHaveCount(0);
    await expectAccessible(page, 'sign-in-needs-setup');
    await visit(page, '/create-organization');
    await expect(text(page, /open the one-time link/)).toBeVisible();
    await expect(field(page, 'Organization name')).toHaveCount(0);
    await createOrganization(page, { link });

    const late = await phone();
    await visit(late, link!);
    await expect(text(late, /already has its organization/)).toBeVisible();
    await expectAccessible(late, 'setup-link-spent');
  });
});

test('a new password needs the current one, and signs only the other phone out', async ({ crew, phone }) => {
  const other = await phone(crew.installer);
  const page = await phone(crew.installer);
  await openSection(page, 'Profile');
  await expect(text(page, 'Installer')).toBeVisible();
  await expectAccessible(page, 'profile');
  await button(page, 'Set a new password').click();
  await field(page, 'New password').fill('short');
  await button(page, 'Save password').click();
  await expect(page.getByRole('alert')).toHaveText('Use at least 8 characters');
  await expectAccessible(page, 'new-password');
  await field(page, 'New password').fill('a longer password');
  await button(page, 'Save password').click();
  await expect(page.getByRole('alert')).toHaveText('Enter your current password');
  await field(page, 'Current password').fill('a guess');
  await button(page, 'Save password').click();
  await expect(page.getByRole('alert')).toHaveText('This is not your current password');
  await field(page, 'Current password').fill(PASSWORD);
  await button(page, 'Save password').click();
  await expectToast(page, 'Password saved');

  await signIn(other, crew.installer.email, 'a longer password');
  await reload(page);
  await button(page, 'Request data deletion').click();
  await expect(heading(page, 'Delete your account?')).toBeVisible();
});

test('a forgotten password is replaced by the link in the outbox, within 15 minutes', async ({
  crew,
  phone,
  server,
}) => {
  const page = await phone();
  await field(page, 'Email').fill(crew.installer.email);
  await button(page, 'Send me a link instead').click();
  const savedLink = async () => /\S+\/magic-link\S+/.exec((await readOutbox(server)).join('\n'))?.[0];
  await expect.poll(savedLink).toBeDefined();
  await visit(page, (await savedLink())!);
  await button(page, 'Sign in').click();
  await expect(heading(page, 'Today')).toBeVisible();
  await openSection(page, 'Profile');
  await button(page, 'Set a new password').click();
  await field(page, 'New password').fill('a longer password');
  await expect(field(page, 'Current password')).toHaveCount(0);
  await button(page, 'Save password').click();
  await expectToast(page, 'Password saved');

  await button(page, 'Set a new password').click();
  await field(page, 'New password').fill('a third password');
  server.clock.advance(15 * 60_000);
  await button(page, 'Save password').click();
  await expect(page.getByRole('alert')).toHaveText('Enter your current password');
  await expect(field(page, 'New password')).toHaveValue('a third password');
});

test('a member deletes their account, and the last admin is told to make another first', async ({
  crew,
  phone,
}) => {
  const page = await phone(crew.installer);
  await openSection(page, 'Profile');
  await button(page, 'Request data deletion').click();
  await expect(text(page, /stays with Test Installs, under “Former member”/)).toBeVisible();
  await expectAccessible(page, 'delete-account');
  await button(page, 'Delete my account').click();
  await expectToast(page, 'Your account is closed, and its data is being deleted');
  await expectAccessible(page, 'deleted');

  await signIn(page, crew.admin.email);
  await openSection(page, 'Profile');
  await button(page, 'Request data deletion').click();
  await expect(heading(page, 'Make another admin first')).toBeVisible();
  await expectAccessible(page, 'delete-last-admin');
  await button(page, 'Go to Team').click();
  await expect(text(page, /^2 members/)).toBeVisible();
});

test('offline, the account screens say that they need a connection, and sign-out works', async ({
  crew,
  phone,
}) => {
  const page = await phone(crew.admin);
  await goOffline(page);
  await openSection(page, 'Team');
  await expect(text(page, 'This screen needs a connection')).toBeVisible();
  await openSection(page, 'Integration');
  await expect(button(page, 'Link platform')).toBeDisabled();
  await openSection(page, 'Profile');
  await expect(text(page, 'Connect to request deletion')).toBeVisible();
  await expectAccessible(page, 'profile-offline');
  await button(page, 'Sign out').click();
  await button(page, 'Sign out anyway').click();
  await expect(button(page, 'Sign in')).toBeVisible();
});
