import { PASSWORD } from '../server/src/testing/crew';
import { invite } from './support/accounts';
import { button, heading, openSection, text } from './support/app';
import { expectAccessible } from './support/axe';
import { expect, FAILED_REQUESTS, test } from './support/fixtures';
import { visit } from './support/network';
import { expectToast } from './support/toast';

test.use({ expectedErrors: FAILED_REQUESTS });

test('an invite is listed until it is cancelled or used, and Team shows who joins', async ({
  crew,
  phone,
  server,
}) => {
  const typo = 'maximiliana.featherstonehaugh@exmaple-installations.com';
  const admin = await phone(crew.admin);
  const manager = await phone(crew.manager);
  const mistaken = await invite(admin, typo, 'Admin');
  const { token } = await crew.admin.call('POST /invites', {
    body: { email: 'nia@example.com', role: 'installer' },
  });
  await expect(text(admin, 'nia@example.com')).toBeVisible();
  await expectAccessible(admin, 'team-invites');
  await openSection(manager, 'Team');
  await expect(heading(manager, '3 members')).toBeVisible();
  await expect(button(manager, /^(Cancel|Change role|Remove)/)).toHaveCount(0);

  await button(admin, `Cancel the invite to ${typo}`).click();
  await expectAccessible(admin, 'cancel-invite');
  await button(admin, 'Cancel invite').click();
  await expectToast(admin, 'Invite cancelled');
  await expect(text(admin, typo)).toHaveCount(0);

  // Nia joins while the admin is being asked.
  await button(admin, 'Cancel the invite to nia@example.com').click();
  await server.api.call('POST /auth/invite/accept', {
    body: { token, displayName: 'Nia New', password: PASSWORD },
  });
  await expect(text(manager, 'Nia New')).toBeVisible();
  await button(admin, 'Cancel invite').click();
  await expect(admin.getByRole('alert')).toContainText('already used');
  await button(admin, 'Back to Team').click();
  await expect(heading(admin, '4 members')).toBeVisible();
  await expect(heading(admin, 'Pending invites')).toHaveCount(0);

  await visit(manager, mistaken);
  await expect(heading(manager, 'This invite no longer works')).toBeVisible();
});

test('a new role reaches the member’s open phone, and keeps their name', async ({ crew, phone }) => {
  const member = await phone(crew.installer, { viewport: { width: 1280, height: 800 } });
  const admin = await phone(crew.admin);
  await openSection(admin, 'Team');
  const giveRole = async (name: string) => {
    await button(admin, 'Change role of Ian Installer').click();
    await expect(button(admin, 'Save role')).toBeDisabled();
    await admin.getByRole('radio', { name }).click();
    await expectAccessible(admin, 'change-role');
    await button(admin, 'Save role').click();
    await expectToast(admin, `Ian Installer’s role is now ${name}`);
  };

  await giveRole('Manager');
  await expect(text(admin, 'Manager')).toHaveCount(2);
  await openSection(member, 'Projects');
  await expect(text(member, 'Maple Court rollout')).toBeVisible();

  await giveRole('Installer');
  await expect(heading(member, 'Today')).toBeVisible();
  await expect(button(member, 'Projects')).toHaveCount(0);
});

test('a removed member leaves the team, and is told why on Sign-in', async ({ crew, phone }) => {
  await crew.addMember('installer', 'Maximiliana Featherstonehaugh-Cholmondeley');
  const installer = await phone(crew.installer);
  const admin = await phone(crew.admin);
  await openSection(admin, 'Team');
  await expect(heading(admin, '4 members')).toBeVisible();
  await expect(button(admin, 'Remove Ada Admin')).toHaveCount(0);
  await expectAccessible(admin, 'team');
  await button(admin, 'Remove Ian Installer').click();
  await expectAccessible(admin, 'remove-member');
  await button(admin, 'Remove member').click();
  await expect(heading(admin, '3 members')).toBeVisible();
  await expect(text(admin, 'Ian Installer')).toHaveCount(0);
  await expect(installer.getByRole('alert')).toContainText('An admin removed you from Test Installs');
  await expectAccessible(installer, 'removed');
});
