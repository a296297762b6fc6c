import { TASKS } from '../../server/src/testing/crew';
import { expectAccessible } from '../support/axe';
import { button, signIn, text } from '../support/app';
import { expect, FAILED_REQUESTS, test } from '../support/fixtures';
import { goOffline, goOnline, visit } from '../support/network';
import { askToSignOut, onServer, openFirstTask, queuePhoto, unitRow, writeNote } from './steps';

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
  await visit(page, '/');
  for (const { id } of [noted, pictured])
    await crew.manager.call('PATCH /jobs/:id', { id, body: { assigneeId: crew.admin.id } });

  await goOnline(page);
  await button(page, 'Needs a look').click();
  await expect(text(page, /Not allowed/).first()).toBeVisible();
  await expect(text(page, 'The strike plate needed filing')).toBeVisible();
  await expect(button(page, 'Retry Unit 102')).toBeVisible();
  await expect(page.getByRole('img', { name: `Photo for ${TASKS.photo.title}` })).toBeVisible();
  await expectAccessible(page, 'sync-sheet');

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
