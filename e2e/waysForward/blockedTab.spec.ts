import { randomUUID } from 'node:crypto';
import { editTask, LATEST } from '../../server/src/client/actions';
import { TASKS } from '../../server/src/testing/crew';
import { button, field, jobCard, text } from '../support/app';
import { expectAccessible } from '../support/axe';
import { expect, FAILED_REQUESTS, test } from '../support/fixtures';
import { expectHistory, openBlocked } from '../support/waysForward';

test.use({ expectedErrors: FAILED_REQUESTS });

const [LOCK, NOTE, CHECKLIST] = [TASKS.pairing.title, TASKS.note.title, TASKS.checklist.title];
const notice = (reason: string) => ({ id: randomUUID(), updatedAt: LATEST, reason });

test('the Blocked tab shows each cause as it arrives, with what was tried, and resolves it', async ({
  crew,
  phone,
}) => {
  const { installer } = crew;
  const stuck = await crew.addJob({ tasks: [TASKS.pairing, TASKS.note] });
  const held = await crew.addJob();
  const doubted = await crew.finishTasks(await crew.addJob({ tasks: [TASKS.checklist] }));
  const [lock, note] = stuck.tasks;
  await editTask(installer, note, { status: 'done', result: { text: 'Fine' } });
  await installer.call('POST /troubleshoot-logs', {
    body: {
      id: randomUUID(),
      taskId: lock.id,
      guideId: 'general',
      stepsTried: ['Put in fresh batteries.'],
      outcome: 'unresolved',
      note: 'The keypad stays dark',
    },
  });
  await editTask(installer, lock, { status: 'blocked', blockReason: 'Device faulty' });
  const page = await phone(crew.manager);
  const sheet = page.getByRole('dialog');
  await openBlocked(page, 1);
  await installer.call('POST /jobs/:id/hold', {
    id: held.id,
    body: { ...notice('No key'), scheduledDate: held.scheduledDate },
  });
  await installer.call('POST /tasks/:id/ask-redo', {
    id: doubted.tasks[0].id,
    body: { ...notice('Done by mistake'), reviewRound: 0 },
  });
  await expect(jobCard(page, '101')).toContainText(/Maple Court rollout.*Ian Installer/);
  await expect(text(page, /Put in fresh batteries.\sThe keypad stays dark/)).toBeVisible();
  for (const why of ['Device faulty', 'No key', 'Done by mistake'])
    await expect(text(page, why)).toBeVisible();
  await expectAccessible(page, 'blocked-tab');
  await button(page, 'Open menu').click();
  await button(page.getByRole('navigation'), /^QA Queue\W*3$/).click();
  await page.getByRole('tab', { name: 'Blocked (3)' }).click();

  await test.step('a manager who answers second is told so, and keeps what they typed', async () => {
    await button(page, `Decline: ${CHECKLIST}`).click();
    await field(sheet, 'Comment').fill('I checked it myself');
    await crew.admin.call('POST /tasks/:id/send-back', {
      id: doubted.tasks[0].id,
      body: { comment: 'Go ahead', reviewRound: 0 },
    });
    await button(sheet, 'Decline').click();
    await expect(sheet.getByRole('alert')).toContainText(
      `Ada Admin sent “${CHECKLIST}” back in the meantime`,
    );
    await expect(field(sheet, 'Comment')).toHaveValue('I checked it myself');
    await expectAccessible(page, 'ruling-overtaken');
    await button(page, 'Close').click();
    await button(page, 'Discard').click();
    await expect(jobCard(page, '103')).toBeHidden();
  });

  await test.step('a done task of a blocked unit is sent back, and a deleted one leaves a trace', async () => {
    await button(page, 'Send back a done task').click();
    await field(sheet, 'Comment').fill('Say which lock it is');
    await button(sheet, 'Send back').click();
    await button(page, 'Edit job: Unit 101').click();
    await button(page, `Move or delete ${LOCK}`).click();
    await button(page, 'Delete task').click();
    await button(page, 'Save job').click();
    await field(sheet, 'Reason').fill('The owner keeps the old lock');
    await button(page, 'Save and discard it').click();
    await expect(page.getByRole('tab', { name: 'Blocked (1)', selected: true })).toBeVisible();

    await crew.submit(stuck);
    await page.getByRole('tab', { name: 'To review (1)' }).click();
    await jobCard(page, '101').click();
    await expect(text(page, `“${LOCK}” was deleted. Tick that you have seen it.`)).toBeVisible();
    await expectHistory(page, [
      [LOCK, 'Blocked', 'Ian Installer', 'Device faulty'],
      [NOTE, 'Sent back', 'Mia Manager', 'Say which lock it is'],
      [LOCK, 'Task deleted', 'Mia Manager', 'The owner keeps the old lock'],
    ]);
  });
});
