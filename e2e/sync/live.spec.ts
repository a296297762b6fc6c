import { signIn, text } from '../support/app';
import { expect, test } from '../support/fixtures';
import { reload, settle, skipAhead, socketConnected, stopClock, visit } from '../support/network';
import { openFirstTask, unitRow } from './steps';

test('a new assignment and a rejection appear without a refresh', async ({ phone, crew }) => {
  const page = await phone();
  const connected = socketConnected(page);
  await signIn(page, crew.installer.email);
  await connected;
  const job = await crew.addJob();
  await openFirstTask(page, job);
  await crew.submit(job);
  await crew.review(job, { [job.tasks[0]!.id]: 'Say where the spare key is' });
  await expect(text(page, /Say where the spare key is/).first()).toBeVisible();
});

test('with the socket down, polling and focus bring changes in', async ({ phone, crew }) => {
  const page = await phone(undefined, { movableClock: true });
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await reload(page);
  const first = await crew.addJob();
  await signIn(page, crew.installer.email);
  await expect(unitRow(page, first)).toBeVisible();

  // With the clock stopped, no poll can bring the next job in.
  await stopClock(page);
  const seenOnFocus = await crew.addJob();
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(unitRow(page, seenOnFocus)).toBeVisible();

  const seenByPolling = await crew.addJob();
  await skipAhead(page, 15_000);
  await expect(unitRow(page, seenByPolling)).toBeVisible();
});

test('an open project follows its jobs without reading its list again', async ({ phone, crew }) => {
  const [started, deleted] = [await crew.addJob(), await crew.addJob()];
  const page = await phone(crew.manager);
  const connected = socketConnected(page);
  await visit(page, `/projects/${crew.project.id}`);
  await expect(text(page, 'Scheduled (2)')).toBeVisible();
  await connected;
  await settle(page);
  const reads = [];
  page.on('request', (request) => request.url().includes('/jobs?projectId') && reads.push(request.url()));
  await crew.installer.call('POST /jobs/:id/start', { id: started.id, body: { reviewRound: 0 } });
  await crew.manager.call('DELETE /jobs/:id', { id: deleted.id });
  await expect(text(page, 'In progress (1)')).toBeVisible();
  await expect(text(page, /^Scheduled \(/)).toBeHidden();
  expect(reads).toEqual([]);
});
