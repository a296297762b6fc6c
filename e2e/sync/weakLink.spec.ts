import { addPhoto as uploadPhoto } from '../../server/src/client/actions';
import { TASKS, testJpeg } from '../../server/src/testing/crew';
import { button, text } from '../support/app';
import { expectAccessible } from '../support/axe';
import { expect, FAILED_REQUESTS, test } from '../support/fixtures';
import { goOffline, reload, stopClock } from '../support/network';
import { expectPicture, onServer, openFirstTask, queuePhoto } from './steps';

test.use({ expectedErrors: FAILED_REQUESTS });

test('a slow photo shows its progress, and uploaded ones still show after a restart with no signal', async ({
  phone,
  crew,
}) => {
  const job = await crew.addJob({ tasks: [TASKS.photo] });
  const colleagues = await uploadPhoto(crew.manager, job.tasks[0]!, await testJpeg(64, 48, 'orange'));
  const page = await phone(crew.installer, { installed: true });
  let arrive;
  const arrival = new Promise((resolve) => (arrive = resolve));
  await page.route('**/api/photos/*/file', (route) => arrival.then(() => route.continue()));
  await openFirstTask(page, job);
  await queuePhoto(page);
  await expect(
    page.getByRole('status').filter({ hasText: /^Keep the app open until Synced$/ }),
  ).toBeVisible();
  await expectAccessible(page, 'keep-open');
  await button(page, '1 waiting').click();
  await expect(text(page, /Sending a photo: \d+%/)).toBeVisible();
  await expectAccessible(page, 'sync-progress');
  arrive();
  await expect(text(page, /The server has all your work/)).toBeVisible();

  const thumbnails = () =>
    page.evaluate(async () => {
      const settled = (request) =>
        new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
      if (!(await indexedDB.databases()).some(({ name }) => name === 'thumbnails')) return [];
      const database = await settled(indexedDB.open('thumbnails'));
      return settled(database.transaction('files').objectStore('files').getAllKeys());
    });
  await expect.poll(thumbnails).toContain(colleagues);
  await goOffline(page);
  await reload(page);
  for (const number of [1, 2])
    await expectPicture(button(page, new RegExp(`^View photo ${number} `)).locator('img'));
});

test('a Done that Undo still holds is sent when the phone is pocketed', async ({ phone, crew }) => {
  const job = await crew.addJob({ tasks: [TASKS.note, TASKS.checklist] });
  const page = await phone(crew.installer, { movableClock: true });
  await openFirstTask(page, job);
  await page.getByRole('textbox').fill('Fitted');
  await expect.poll(async () => (await onServer(crew, job)).status).toBe('in_progress');
  await stopClock(page);
  await button(page, 'Done').click();
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await expect.poll(async () => (await onServer(crew, job)).tasksDone).toBe(1);
});
