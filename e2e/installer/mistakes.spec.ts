import type { Locator, Page } from '@playwright/test';
import { TASKS } from '../../server/src/testing/crew';
import { button, field, heading, jobCard, openSection, taskRow, text } from '../support/app';
import { expectAccessible } from '../support/axe';
import { expect, FAILED_REQUESTS, test } from '../support/fixtures';
import { goOffline, goOnline, reload, skipAhead, stopClock, visit } from '../support/network';
import { openTask } from '../support/tasks';

test.use({ expectedErrors: FAILED_REQUESTS });

const chip = (page: Page, name: string) => page.getByRole('radio', { name });
const steps = (page: Page) => page.getByRole('checkbox');

test('Done and Submit can be undone for five seconds, offline too, and a double tap acts once', async ({
  crew,
  phone,
}) => {
  const second = { ...TASKS.checklist, title: 'Check again' };
  const job = await crew.addJob({ tasks: [TASKS.note, second] });
  const page = await phone(crew.installer, { movableClock: true });
  await openTask(page, job, TASKS.note.title);
  await field(page, 'Note').fill('Fitted');
  await goOffline(page);
  await stopClock(page);
  const tap = async (target: Locator) => {
    await target.waitFor();
    await skipAhead(page, 450);
    await target.click();
  };

  await button(page, 'Done').dblclick();
  await expect(text(page, `Done: ${TASKS.note.title}`)).toBeVisible();
  await expect(heading(page, second.title)).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
  await tap(button(page, 'Undo'));
  await expect(field(page, 'Note')).toHaveValue('Fitted');
  await expect(text(page, 'To do')).toBeVisible();
  await tap(button(page, 'Done'));
  for (const name of second.config.items) await tap(page.getByRole('checkbox', { name }));
  await tap(button(page, 'Done'));
  await skipAhead(page, 5_000);
  await expect(button(page, 'Undo')).toBeHidden();

  await tap(button(page, 'Submit for QA'));
  await tap(button(page, 'Back to Today'));
  await expect(jobCard(page, '101')).toContainText('Waiting to send');
  await tap(button(page, 'Undo'));
  await skipAhead(page, 450);
  await expect(button(page, 'Submit for QA')).toBeEnabled();
  await page.clock.resume();
  await goOnline(page);
  await expect(button(page, 'Synced')).toBeVisible();
  const sent = await crew.manager.call('GET /jobs/:id', { id: job.id });
  expect(sent).toMatchObject({ status: 'in_progress', tasksDone: 2 });
});

test('Troubleshoot and Mark blocked keep their drafts and the installer’s own reason', async ({
  crew,
  phone,
}) => {
  const job = await crew.addJob({ tasks: [TASKS.note] });
  const assignTo = ({ id: assigneeId }) =>
    crew.manager.call('PATCH /jobs/:id', { id: job.id, body: { assigneeId } });
  const task = async () => (await crew.manager.call('GET /jobs/:id', { id: job.id })).tasks[0];
  const found = () => field(page, 'What you found (optional)');
  const page = await phone(crew.installer);
  await openTask(page, job, TASKS.note.title);
  await button(page, 'Mark blocked').click();
  await chip(page, 'Does not apply here').click();
  await field(page, 'Reason').fill('No water heater');
  await expectAccessible(page, 'block-chips');
  await button(page, 'Close').click();
  await button(page, 'Troubleshoot').click();
  await steps(page).nth(1).click();
  await found().fill('Breaker 4 is off');
  await button(page, 'Back').click();
  await button(page, 'Troubleshoot').click();
  await expect(found()).toHaveValue('Breaker 4 is off');
  await reload(page);
  await expect(steps(page).nth(1)).toBeChecked();

  await assignTo(crew.manager);
  await expect(text(page, 'Unit 101 was reassigned')).toBeVisible();
  for (const words of ['Breaker 4 is off', 'No water heater']) await expect(text(page, words)).toBeVisible();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(2);
  await expectAccessible(page, 'kept-drafts');
  await assignTo(crew.installer);
  await expect(found()).toHaveValue('Breaker 4 is off');

  await button(page, 'Unresolved').click();
  await expect(chip(page, 'Does not apply here')).toBeChecked();
  await button(page, 'Save blocker').click();
  await button(page, 'Troubleshoot').click();
  await expect(found()).toHaveValue('');
  await button(page, 'Unresolved').click();
  await expect.poll(task).toMatchObject({
    blockReason: 'Does not apply here: No water heater',
    troubleshootLogs: [{ note: 'Breaker 4 is off', stepsTried: [expect.any(String)] }, { note: '' }],
  });

  await button(page, 'Troubleshoot').click();
  await button(page, 'Resolved').click();
  await button(page, 'Resume task').dblclick();
  await expect(button(page, 'Mark blocked')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect.poll(task).toMatchObject({ status: 'todo' });
});

test('a redo is asked offline and answered in view, and each round asks afresh what was fixed', async ({
  crew,
  phone,
}) => {
  await crew.link();
  const job = await crew.submit(await crew.addJob({ tasks: [TASKS.pairing] }));
  const [{ id, title }] = job.tasks;
  const read = () => crew.manager.call('GET /jobs/:id', { id: job.id });
  const page = await phone(crew.installer);
  await openTask(page, job, title);
  await expect(button(page, 'Troubleshoot')).toBeVisible();
  await goOffline(page);
  await button(page, 'Ask to redo').click();
  await button(page, 'Send request').click();
  await expect(page.getByRole('alert')).toHaveText('Say why it needs redoing');
  await chip(page, 'Wrong device').click();
  await button(page, 'Send request').click();
  await expect(text(page, 'Asked to redo')).toBeVisible();
  await expect(button(page, 'Ask to redo')).toBeHidden();
  await goOnline(page);
  await expect
    .poll(read)
    .toMatchObject({ tasks: [{ status: 'done', redoRequest: { reason: 'Wrong device' } }] });

  await crew.manager.call('POST /tasks/:id/decline-redo', {
    id,
    body: { comment: 'It is right', reviewRound: 0 },
  });
  await expect(text(page, 'Mia Manager declined the redo')).toBeVisible();
  await expectAccessible(page, 'redo-declined');
  await button(page, 'Troubleshoot').click();
  await field(page, 'What you found (optional)').fill('It does not wake');
  await button(page, 'Unresolved').click();
  await expect(field(page, 'Reason')).toHaveValue('It does not wake');
  await button(page, 'Send request').click();
  await expect.poll(read).toMatchObject({ tasks: [{ redoRequest: { reason: 'It does not wake' } }] });

  await crew.manager.call('POST /tasks/:id/send-back', { id, body: { comment: 'Check it', reviewRound: 0 } });
  await expect(text(page, 'Check it')).toBeVisible();
  await field(page, 'What you fixed').fill('New batteries');
  await button(page, 'Done').click();
  await button(page, 'Submit for QA').click();
  await expect(text(page, 'Submitted for QA')).toBeVisible();
  await crew.review(job, { [id]: 'Still dead' });
  await button(page, 'Continue').click();
  await expect(field(page, 'What you fixed')).toHaveValue('');
});

test('a manager waives and sends back in three taps, and is never told to ask a manager', async ({
  crew,
  phone,
}) => {
  const job = await crew.addJob({ assignee: crew.manager, tasks: [TASKS.note, TASKS.checklist] });
  const empty = await crew.addJob({ tasks: [] });
  const page = await phone(crew.manager);
  const sheet = page.getByRole('dialog');
  await jobCard(page, '101').click();
  await expectAccessible(page, 'job-detail-manager');
  await button(page, `Waive: ${TASKS.note.title}`).click();
  await button(sheet, 'Does not apply here').click();
  await button(sheet, 'Waive').click();
  await expect(taskRow(page, TASKS.note.title)).toContainText(/Waived.*Does not apply here/);

  await taskRow(page, TASKS.note.title).click();
  await expect(text(page, /^Waived by Mia Manager/)).toBeVisible();
  await expect(button(page, 'Ask to redo')).toBeHidden();
  await expectAccessible(page, 'task-waived');
  await button(page, `Send back: ${TASKS.note.title}`).click();
  await field(sheet, 'Comment').fill('It does apply');
  await button(sheet, 'Send back').click();
  await expect(field(page, 'Note')).toBeVisible();
  for (const title of [TASKS.note.title, TASKS.checklist.title]) {
    await expect(heading(page, title)).toBeVisible();
    await button(page, 'Mark blocked').click();
    await chip(page, 'Part missing').click();
    await button(page, 'Save blocker').click();
  }
  await expect(text(page, /is blocked. Finish it or waive it/)).toBeVisible();
  await expect(text(page, /a manager/i)).toHaveCount(0);
  await openSection(page, 'Today');
  await expect(jobCard(page, job.unitLabel)).toContainText('Blocked');

  await visit(page, `/jobs/${empty.id}`);
  await expect(button(page, 'Edit job')).toBeEnabled();
  await expect(text(page, /a manager/i)).toHaveCount(0);
});
