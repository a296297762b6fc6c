import type { Recording } from '../../server/src/upgrades/recording';
import { upgrade } from '../../server/src/upgrades/upgrade';
import { TASKS } from '../../server/src/testing/crew';
import type { TestServer } from '../../server/src/testing/server';
import { button, field, jobCard, openSection, taskRow, text } from '../support/app';
import { expect, FAILED_REQUESTS, test } from '../support/fixtures';
import { visit } from '../support/network';
import { reviewed, verdict } from '../support/qa';
import { loadStored, readStored } from './storage';

const asManager =
  (server: TestServer, { members }: Recording) =>
  (name, input) =>
    server.api.call(name, { ...input, headers: { authorization: `Bearer ${members.manager.accessToken}` } });

test.describe(() => {
  test.use({ expectedErrors: FAILED_REQUESTS });

  test('work left unsent on 0.1.0 shows with no connection, and then reaches the server', async ({
    server,
    phone,
    restartServer,
  }) => {
    const was = await upgrade(server, 'sqlite');
    const call = asManager(server, was);
    const onServer = (name: string) => call('GET /jobs/:id', { id: was.jobs[name] });
    const stored = readStored('installer');
    const page = await phone(undefined, { installed: true });
    await loadStored(page, stored);

    await test.step('the app opens signed in, with the edits on top of its jobs', () =>
      restartServer(async () => {
        await visit(page, '/');
        await jobCard(page, '202').click();
        await expect(taskRow(page, TASKS.pairing.title)).toContainText('The keypad stays dark');
        await taskRow(page, TASKS.photo.title).click();
        await expect(text(page, 'Pending')).toBeVisible();
        await expect(button(page, /^Remove photo \d/)).toHaveCount(1);
      }));

    await test.step('every kind of edit arrives, and one whose reply was lost is not refused', async () => {
      await visit(page, '/');
      await expect
        .poll(() => onServer('workedOffline'))
        .toMatchObject({
          status: 'submitted',
          tasks: [
            { status: 'done', result: { checked: [true, true] }, completedBy: was.members.phoneOwner.id },
            { status: 'done', result: { text: 'Hub is behind the “TV” 📺' } },
            { status: 'done', photos: [{ uploadState: 'uploaded' }] },
          ],
        });
      await expect
        .poll(() => onServer('blockedOffline'))
        .toMatchObject({
          tasks: [
            {
              status: 'blocked',
              blockReason: 'The keypad stays dark\nTried:\n• Reset the lock to factory settings',
              troubleshootLogs: [{ outcome: 'unresolved', note: 'The keypad stays dark' }],
            },
            {
              photos: [
                { id: expect.stringMatching(Object.keys(stored.photos).join('|')), uploadState: 'uploaded' },
              ],
            },
          ],
        });
    });

    await test.step('set-aside work waits for Retry, and then arrives too', async () => {
      await button(page, 'Needs a look').click();
      await expect(text(page, 'The strike plate needed filing')).toBeVisible();
      await expect(button(page, `View photo 1 of ${TASKS.photo.title}`)).toBeVisible();
      expect((await onServer('setAside')).tasks).toMatchObject([{ result: null }, { photos: [] }]);
      await call('PATCH /jobs/:id', {
        id: was.jobs.setAside,
        body: { assigneeId: was.members.phoneOwner.id },
      });
      await button(page, 'Retry all in Unit 203').click();
      await expect(text(page, /The server has all your work/)).toBeVisible();
      expect((await onServer('setAside')).tasks).toMatchObject([
        { result: { text: 'The strike plate needed filing' } },
        { photos: [{ uploadState: 'uploaded' }] },
      ]);
    });

    expect(await onServer('replyLost')).toMatchObject(was.replies[`/jobs/${was.jobs.replyLost}`]);
    for (const [id, base64] of Object.entries(stored.photos)) {
      expect((await call('GET /photos/:id/file', { id })).toString('base64')).toBe(base64);
    }
  });
});

test('a review begun on 0.1.0 keeps its verdicts, and is finished', async ({ server, phone }) => {
  const was = await upgrade(server, 'sqlite');
  const page = await phone();
  await loadStored(page, readStored('manager'));
  await visit(page, '/');
  await openSection(page, 'QA Queue');
  await jobCard(page, '103').click();
  await expect(verdict(page, TASKS.note.title, 'Reject')).toBeChecked();
  await expect(field(reviewed(page, TASKS.note.title), 'Comment')).toHaveValue('Say which closet');
  await button(page, 'Approve 1, send back 1').click();

  await expect
    .poll(() => asManager(server, was)('GET /jobs/:id', { id: was.jobs.submitted }))
    .toMatchObject({
      status: 'rejected',
      tasks: [{ verdict: 'approved' }, { verdict: 'rejected', qaComment: 'Say which closet' }],
    });
});
