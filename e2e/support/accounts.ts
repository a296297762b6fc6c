import { expect, type Page } from '@playwright/test';
import { STAND_IN_KEY } from '../../server/src/platform/standIn';
import { PASSWORD } from '../../server/src/testing/crew';
import { button, field, heading, openSection, text } from './app';
import { visit } from './network';

/** From Sign-in to Today, as the new organization's admin. */
export async function createOrganization(
  page: Page,
  {
    organization = 'Bright Homes',
    timeZone = 'America/Chicago',
    name = 'Ada Admin',
    email = 'ada@example.com',
  } = {},
) {
  await button(page, 'Create an organization').click();
  await field(page, 'Organization name').fill(organization);
  await field(page, 'Time zone').fill(timeZone);
  await field(page, 'Your name').fill(name);
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Create organization').click();
  await expect(heading(page, 'Today')).toBeVisible();
}

export async function linkPlatform(admin: Page) {
  await openSection(admin, 'Integration');
  await field(admin, 'API key').fill(STAND_IN_KEY);
  await button(admin, 'Link platform').click();
  await expect(text(admin, 'Linked')).toBeVisible();
}

/** Gives the invite's link. */
export async function invite(admin: Page, email: string, role = 'Installer') {
  await openSection(admin, 'Team');
  await button(admin, 'Invite a member').click();
  await field(admin, 'Email').fill(email);
  await admin.getByRole('radio', { name: role }).click();
  await button(admin, 'Send invite').click();
  const link = await field(admin, 'Invite link').inputValue();
  await button(admin, 'Done').click();
  return link;
}

/** From an invite's link to Today. */
export async function join(page: Page, link: string, name: string) {
  await visit(page, link);
  await field(page, 'Your name').fill(name);
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Join').click();
  await expect(heading(page, 'Today')).toBeVisible();
}
