import { editTask } from '../../server/src/client/actions';
import { TASKS } from '../../server/src/testing/crew';
import { expectAccessible } from '../support/axe';
import { button, signIn, taskRow, text } from '../support/app';
import { expect, FAILED_REQUESTS, test } from '../support/fixtures';
import { goOffline, goOnline, visit } from '../support/network';
import {
  askToSignOut,
  expectPicture,
  onServer,
  openFirstTask,
  queuePhoto,
  unitRow,
  writeNote,
} from './steps';

test.use({ expectedErrors: FAILED_REQUESTS });

test('work on reassigned units is set aside, to be retried or discarded', async ({ phone, crew }) => {
  const [noted, pictured] = [await crew.addJob(), await crew.addJob({ tasks: [TASKS.photo] })];
  const page = await phone(crew.installer, { installed: true });
  await goOffline(page);
  await openFirstTask(page, noted);
  await writeNote(page, 'The strike plate needed filing');
  await visit(page, '/');
  await openFirstTask(page, pictured);
  await queuePhoto(page);
  for (const { id } of [noted, pictured])
    await crew.manager.call('PATCH /jobs/:id', { id, body: { assigneeId: crew.admin.id } });

  await goOnline(page);
  await expect(text(page, 'Unit 102 was reassigned')).toBeVisible();
  await expectAccessible(page, 'job-gone');
  await button(page, 'See the kept work').click();
  await expect(text(page, /Not allowed/).first()).toBeVisible();
  await expect(text(page, 'The strike plate needed filing')).toBeVisible();
  await expect(button(page, 'Retry Unit 102')).toBeVisible();
  await expectAccessible(page, 'sync-sheet');
  await button(page, `View photo 1 of ${TASKS.photo.title}`).click();
  await expectPicture(page.getByRole('img', { name: 'Photo 1' }));
  await button(page, 'Close').last().click();

  await button(page, 'Retry Unit 101').click();
  await expect(text(page, /Ask a manager for this job back/)).toBeVisible();
  await crew.manager.call('PATCH /jobs/:id', { id: noted.id, body: { assigneeId: crew.installer.id } });
  await button(page, 'Retry Unit 101').click();
  await button(page, 'Discard Unit 102').click();
  await button(page, 'Discard for good').click();
  await expect(text(page, /The server has all your work/)).toBeVisible();
  expect((await onServer(crew, noted)).tasks[0]!.result).toEqual({ text: 'The strike plate needed filing' });
  expect((await onServer(crew, pictured)).tasks[0]!.photos).toEqual([]);
});

test('set-aside work is shown beside newer work, and photos move from a task that is gone', async ({
  phone,
  crew,
  server,
}) => {
  const job = await crew.addJob({ tasks: [TASKS.note, TASKS.checklist, TASKS.photo] });
  const [note, checklist] = job.tasks;
  const page = await phone(crew.installer, { installed: true });
  await goOffline(page);
  await openFirstTask(page, job);
  await writeNote(page, 'The strike plate needed filing');
  await visit(page, `/jobs/${job.id}`);
  await taskRow(page, TASKS.checklist.title).click();
  await page.getByRole('checkbox', { name: 'Power is on' }).click();
  await visit(page, `/jobs/${job.id}`);
  await taskRow(page, TASKS.photo.title).click();
  await queuePhoto(page);
  await visit(page, '/');
  server.clock.advance(60_000);
  await editTask(crew.manager, note!, { result: { text: 'Swapped the whole lock' } });
  await editTask(crew.manager, checklist!, { result: { checked: [false, true] } });
  const tasks = [
    { ...TASKS.note, id: note!.id },
    { ...TASKS.checklist, id: checklist!.id },
    { ...TASKS.photo, title: 'Photograph the door' },
  ];
  await crew.manager.call('PATCH /jobs/:id', { id: job.id, body: { tasks } });

  await goOnline(page);
  await button(page, 'Needs a look').click();
  await expect(button(page, 'Move to “Photograph the door”')).toBeVisible();
  for (const words of [
    'The strike plate needed filing',
    'Swapped the whole lock',
    'Door closes (not ticked)',
    'Power is on (not ticked)',
  ]) {
    await expect(text(page, words)).toBeVisible();
  }
  await expectAccessible(page, 'sync-two-versions');
  await button(page, 'Retry all in Unit 101').click();
  await expect(text(page, /This work was not sent/)).toBeVisible();
  await expectAccessible(page, 'sync-two-versions-end');
  await button(page, `Replace it with yours: ${TASKS.note.title}`).click();
  await button(page, 'Move to “Photograph the door”').click();
  await expect(text(page, TASKS.photo.title)).toBeHidden();
  await expect(text(page, 'Swapped the whole lock')).toBeHidden();
  await button(page, 'Discard Unit 101').click();
  await button(page, 'Discard for good').click();
  await expect(text(page, /The server has all your work/)).toBeVisible();
  expect((await onServer(crew, job)).tasks).toMatchObject([
    { result: { text: 'The strike plate needed filing' } },
    { result: { checked: [false, true] } },
    { photos: [{ uploadState: 'uploaded' }] },
  ]);
});

test('on a shared phone, queued photos wait for the installer who took them', async ({ phone, crew }) => {
  const job = await crew.addJob({ tasks: [TASKS.photo] });
  const colleague = await crew.addMember('installer');
  const page = await phone(crew.installer, { installed: true });
  await goOffline(page);
  await openFirstTask(page, job);
  await queuePhoto(page);
  await visit(page, '/');
  await askToSignOut(page);
  await expect(page.getByRole('dialog').last()).toContainText('1 unsent change');
  await button(page, /sign out anyway/i).click();
  await expect(button(page, 'Sign in')).toBeVisible();

  await goOnline(page);
  await signIn(page, colleague.email);
  await expect(text(page, 'No jobs scheduled today')).toBeVisible();
  await expect(button(page, 'Synced')).toBeVisible();
  expect((await onServer(crew, job)).tasks[0]!.photos).toEqual([]);
  await askToSignOut(page);
  await expect(button(page, 'Sign in')).toBeVisible();

  await signIn(page, crew.installer.email);
  await expect(unitRow(page, job)).toBeVisible();
  await expect(button(page, 'Synced')).toBeVisible();
  expect((await onServer(crew, job)).tasks[0]!.photos).toMatchObject([{ uploadState: 'uploaded' }]);
});
