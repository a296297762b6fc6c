import { TASKS } from '../server/src/testing/crew';
import { addPhoto, button, field, jobCard, openSection, text } from './support/app';
import { expect, test } from './support/fixtures';
import { rejectTask } from './support/qa';
import { moveResidentIn, pairDevice, submitUnit } from './support/unit';

test('a unit goes from Today through QA and rework to move-in, and completes its project', async ({
  crew,
  phone,
}) => {
  await crew.link();
  await crew.addJob({ tasks: Object.values(TASKS) });
  const [installer, manager] = await Promise.all([phone(crew.installer), phone(crew.manager)]);
  await openSection(manager, 'QA Queue');

  await jobCard(installer, '101').click();
  await button(installer, 'Start job').click();
  for (const name of TASKS.checklist.config.items) await installer.getByRole('checkbox', { name }).click();
  await button(installer, 'Done').click();
  await addPhoto(installer);
  await expect(text(installer, '1 photo')).toBeVisible();
  await button(installer, 'Done').click();
  await pairDevice(installer, 'LK-20419');
  await field(installer, 'Note').fill('Fitted');
  await button(installer, 'Done').click();
  await submitUnit(installer);

  await jobCard(manager, '101').click();
  await expect(text(manager, 'Serial LK-20419')).toBeVisible();
  await rejectTask(manager, TASKS.note.title, 'Say where the spare key is');
  await button(manager, 'Approve 3, send back 1').click();
  await button(manager, 'Back to the queue').click();

  await expect(jobCard(installer, '101')).toContainText('Rejected');
  await jobCard(installer, '101').click();
  await button(installer, 'Continue').click();
  await expect(text(installer, 'Say where the spare key is')).toBeVisible();
  await field(installer, 'Note').fill('Fitted. The spare key is with the front desk.');
  await button(installer, 'Done').click();
  await submitUnit(installer);

  await jobCard(manager, '101').click();
  await button(manager, 'Approve all 4').click();

  await expect(jobCard(installer, '101')).toContainText('Approved');
  await jobCard(installer, '101').click();
  await moveResidentIn(installer);
  await expect(text(installer, 'Project complete')).toBeVisible();
  await button(installer, 'Back to Today').click();
  await expect(jobCard(installer, '101')).toContainText(/Completed.*5 of 5 tasks done/);
  await openSection(manager, 'Projects');
  await expect(button(manager, /^Maple Court rollout/)).toContainText(/Completed.*100%/);
});
