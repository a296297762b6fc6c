import { expect, type Page } from '@playwright/test';
import { STAND_IN_KEY } from '../../server/src/platform/standIn';
import { PASSWORD } from '../../server/src/testing/crew';
import { button, field, heading, openSection, text } from './app';
import { visit } from './network';

/** Takes the first zone that the search finds. */
export async function chooseTimeZone(page: Page, search: string) {
  await button(page, /^Time zone:/).click();
  await field(page, 'Search').fill(search);
  await page.getByRole('radio').first().click();
}

/** From Sign-in, or from the server's setup link, to Today as the new organization's admin. */
export async function createOrganization(
  page: Page,
  {
    organization = 'Bright Homes',
    timeZone = 'America/Chicago',
    name = 'Ada Admin',
    email = 'ada@example.com',
    link = '',
  } = {},
) {
  await (link ? visit(page, link) : button(page, 'Create an organization').click());
  await field(page, 'Organization name').fill(organization);
  await chooseTimeZone(page, timeZone);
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
