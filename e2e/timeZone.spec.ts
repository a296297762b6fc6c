import { chooseTimeZone } from './support/accounts';
import { button, field, jobCard, openSection, text } from './support/app';
import { expectAccessible } from './support/axe';
import { expect, test } from './support/fixtures';
import { expectToast } from './support/toast';

// A Tuesday's noon in Chicago, and Wednesday's first hours in Asia.
test.use({ serverOptions: { now: '2027-01-12T18:00:00Z' } });

test('the list starts on the phone’s zone, shows the time in each, and is searched', async ({ phone }) => {
  const page = await phone(undefined, { timezoneId: 'Asia/Calcutta' });
  await button(page, 'Create an organization').click();
  await expect(text(page, /^It is Tuesday, 11:3\d PM there/)).toBeVisible();
  await button(page, 'Time zone: Kolkata (India Time)').click();
  const zones = page.getByRole('radio');
  await expect(zones.first()).toBeChecked();
  await expectAccessible(page, 'time-zones');
  await field(page, 'Search').fill('Atlantis');
  await expect(text(page, 'Nothing matches this search.')).toBeVisible();
  await field(page, 'Search').fill('BST');
  await expect(zones.filter({ hasText: 'Bangladesh' })).toContainText(/Wednesday, 12:0\d AM/);
  await expectAccessible(page, 'time-zones-found');
  await zones.filter({ hasText: 'United Kingdom' }).click();
  await expect(text(page, /^It is Tuesday, 6:0\d PM there/)).toBeVisible();
});

test('an admin changes the zone, and the crew’s day follows', async ({ crew, phone }) => {
  await crew.addJob({ unitLabel: '12', scheduledDate: '2027-01-13' });
  const installer = await phone(crew.installer);
  await expect(text(installer, 'No jobs scheduled today')).toBeVisible();

  const admin = await phone(crew.admin);
  await openSection(admin, 'Profile');
  await expectAccessible(admin, 'profile-admin');
  await button(admin, 'Change the time zone').click();
  await chooseTimeZone(admin, 'osaka');
  await expectAccessible(admin, 'change-time-zone');
  await button(admin, 'Save time zone').click();
  await expectToast(admin, 'Time zone saved');
  await expect(text(admin, 'Tokyo (Japan Time)')).toBeVisible();

  await expect(jobCard(installer, '12')).toBeVisible();
  await openSection(installer, 'Profile');
  await expect(text(installer, 'Tokyo (Japan Time)')).toBeVisible();
  await expect(button(installer, 'Change the time zone')).toHaveCount(0);
});
