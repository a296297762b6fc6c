import { signIn, text } from '../support/app';
import { expect, test } from '../support/fixtures';
import { openFirstTask, unitRow } from './steps';

test('a new assignment and a rejection appear without a refresh', async ({ phone, crew }) => {
  const page = await phone();
  const connected = page
    .waitForEvent('websocket')
    .then((socket) =>
      socket.waitForEvent('framereceived', ({ payload }) => String(payload).startsWith('40')),
    );
  await signIn(page, crew.installer.email);
  await connected;
  const job = await crew.addJob();
  await openFirstTask(page, job);
  await crew.submit(job);
  await crew.review(job, { [job.tasks[0]!.id]: 'Say where the spare key is' });
  await expect(text(page, /Say where the spare key is/).first()).toBeVisible();
});

test('with the socket down, polling and focus bring changes in', async ({ phone, crew }) => {
  const page = await phone();
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await page.clock.install();
  await page.reload();
  const first = await crew.addJob();
  await signIn(page, crew.installer.email);
  await expect(unitRow(page, first)).toBeVisible();

  const seenOnFocus = await crew.addJob();
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(unitRow(page, seenOnFocus)).toBeVisible();

  const seenByPolling = await crew.addJob();
  await page.clock.runFor(15_000);
  await expect(unitRow(page, seenByPolling)).toBeVisible();
});
