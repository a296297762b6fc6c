import { TASKS } from '../../server/src/testing/crew';
import { button, text } from '../support/app';
import { expect, FAILED_REQUESTS, test } from '../support/fixtures';
import { goOffline, goOnline, reload, visit } from '../support/network';
import { finishWithQueuedPhotos, onServer, openFirstTask, queuePhoto, unitRow, writeNote } from './steps';

test.use({ expectedErrors: FAILED_REQUESTS });

test('Acceptance check 6: Offline photo', async ({ phone, crew }) => {
  const job = await crew.addJob({ tasks: [TASKS.photo] });
  const page = await phone(crew.installer, { installed: true });
  await openFirstTask(page, job);
  await goOffline(page);
  await queuePhoto(page);
  await finishWithQueuedPhotos(page);
  await visit(page, `/jobs/${job.id}/tasks/${job.tasks[0]!.id}`);
  await expect(text(page, 'Pending')).toBeVisible();

  await goOnline(page);
  await expect(text(page, 'Uploaded')).toBeVisible();
  await expect(button(page, 'Synced')).toBeVisible();
  expect((await onServer(crew, job)).tasks).toMatchObject([
    { status: 'done', photos: [{ uploadState: 'uploaded' }] },
  ]);
});

test('three jobs worked offline, with reloads between them, reach the server once', async ({
  phone,
  crew,
}) => {
  const tasks = [TASKS.checklist, TASKS.note, TASKS.photo];
  const jobs = [await crew.addJob({ tasks }), await crew.addJob({ tasks }), await crew.addJob({ tasks })];
  const page = await phone(crew.installer, { installed: true });
  await goOffline(page);
  for (const job of jobs) {
    await openFirstTask(page, job);
    for (const name of TASKS.checklist.config.items) await page.getByRole('checkbox', { name }).click();
    await button(page, 'Done').click();
    await writeNote(page, `Fitted in ${job.unitLabel}`);
    await expect(page).toHaveURL(new RegExp(job.tasks[1]!.id));
    await reload(page);
    await button(page, 'Done').click();
    await queuePhoto(page);
    await finishWithQueuedPhotos(page);
    await button(page, 'Submit for QA').click();
    await expect(text(page, 'Waiting to send')).toBeVisible();
    await visit(page, '/');
  }
  await expect(button(page, /^\d+ waiting$/)).toBeVisible();

  await goOnline(page);
  await expect(button(page, 'Synced')).toBeVisible();
  for (const job of jobs) {
    expect(await onServer(crew, job)).toMatchObject({
      status: 'submitted',
      tasks: [
        { result: { checked: [true, true] } },
        { result: { text: `Fitted in ${job.unitLabel}` } },
        { photos: [{ uploadState: 'uploaded' }] },
      ],
    });
  }
});

test('with no server and an expired token the app opens on Today, and recovers by itself', async ({
  phone,
  crew,
  server,
  restartServer,
}) => {
  const job = await crew.addJob();
  const page = await phone(crew.installer, { installed: true });
  await restartServer(async () => {
    server.clock.advance(20 * 60_000);
    await reload(page);
    await expect(unitRow(page, job)).toBeVisible();
    await expect(text(page, /You’re offline/)).toBeVisible();
  });
  await expect(text(page, /You’re offline/)).toBeHidden();
  await expect(unitRow(page, job)).toBeVisible();
});

test('an upload that fails after Done asks to be acknowledged, and goes through later', async ({
  phone,
  crew,
}) => {
  const job = await crew.addJob({ tasks: [TASKS.photo, TASKS.note] });
  const page = await phone(crew.installer);
  await page.route('**/api/photos/*/file', (route) => route.abort('timedout'));
  await openFirstTask(page, job);
  await queuePhoto(page);
  await button(page, 'Done').click();
  await expect(text(page, /have not uploaded yet/)).toBeVisible();
  await button(page, 'Got it').click();
  await expect(text(page, /have not uploaded yet/)).toBeHidden();

  await page.unrouteAll();
  await expect(button(page, 'Synced')).toBeVisible();
  expect((await onServer(crew, job)).tasksDone).toBe(1);
});
