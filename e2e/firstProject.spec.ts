import { shiftDate, todayIn } from '@smart-home/domain/rules/dates';
import { TASKS } from '../server/src/testing/crew';
import { createOrganization, invite, join, linkPlatform } from './support/accounts';
import { button, jobCard, openSection, text } from './support/app';
import { expect, test } from './support/fixtures';
import {
  addUnits,
  applyTemplate,
  assignJobs,
  makeProject,
  makeTemplate,
  selectJobs,
} from './support/planning';
import { moveResidentIn, pairDevice, submitUnit } from './support/unit';

test.use({ serverOptions: { settings: { allowSignup: false } } });

test('an empty server reaches a completed project through the screens alone', async ({ server, phone }) => {
  const timeZone = 'America/Chicago';
  const today = todayIn({ timeZone }, server.clock.now());
  const [admin, installer] = await Promise.all([phone(), phone()]);
  await createOrganization(admin, { timeZone });
  await linkPlatform(admin);
  await join(installer, await invite(admin, 'ivy@example.com'), 'Ivy Chen');

  await makeTemplate(admin, 'Lock only', [TASKS.pairing, TASKS.checklist, TASKS.moveIn]);
  await makeProject(admin, {
    name: 'Birch locks',
    property: 'Birch House',
    units: 1,
    deadline: shiftDate(today, 20),
  });
  await addUnits(admin, ['7']);
  await selectJobs(admin);
  await applyTemplate(admin, 'Lock only');
  await assignJobs(admin, 'Ivy Chen', today);

  await jobCard(installer, '7').click();
  await button(installer, 'Start job').click();
  await pairDevice(installer, 'LK-7001');
  for (const name of TASKS.checklist.config.items) await installer.getByRole('checkbox', { name }).click();
  await button(installer, 'Done').click();
  await submitUnit(installer);

  await openSection(admin, 'QA Queue');
  await jobCard(admin, '7').click();
  await button(admin, 'Approve all 2').click();
  await expect(jobCard(installer, '7')).toContainText('Approved');
  await jobCard(installer, '7').click();
  await moveResidentIn(installer);
  await expect(text(installer, 'Project complete')).toBeVisible();

  await openSection(admin, 'Projects');
  await expect(button(admin, /^Birch locks/)).toContainText(/Completed.*100%/);
});
