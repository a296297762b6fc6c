import { expect, test, vi } from 'vitest';
import { TASKS } from '../../server/src/testing/crew';
import { NO_SIGNAL } from './phone';
import { kinds, record, useField } from './setUp';

const field = useField();
const HOUR_MS = 3_600_000;

test('a token refresh that times out, then gets 503, keeps the session and the edits', async () => {
  const { job, taskId, phone } = await field.working(TASKS.note);
  phone.member.startJob(job.id);
  phone.member.editTask(job.id, taskId, { status: 'done', result: { text: 'Fitted' } });
  phone.member.submitJob(job.id);
  field.server.clock.advance(HOUR_MS);

  const hanging = record(
    phone,
    ({ signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject)),
  );
  const sending = phone.member.sendAll();
  await vi.waitFor(() => expect(hanging.map(({ path }) => path)).toEqual(['/auth/refresh']));
  phone.fireTimers((delayMs) => delayMs === 15_000);
  await sending;
  phone.network = async () => ({ status: 503, body: '{"code":"unavailable","message":"Try again soon"}' });
  await phone.runSync();

  expect(phone.sync.session.getState().state).toBe('signedIn');
  expect(phone.sync.device.getState().online).toBe(false);
  expect(kinds(phone)).toEqual(['start', 'task', 'submit']);
  phone.network = phone.direct;
  await phone.runSync();
  expect((await field.onServer(job)).status).toBe('submitted');
});

test('a refresh whose reply is lost leaves the old token working', async () => {
  const phone = await field.phoneOf();
  await phone.restart();
  phone.network = (packet) => phone.direct(packet).then(() => NO_SIGNAL(packet));
  await phone.runSync();
  phone.network = phone.direct;
  await expect(phone.sync.api('GET /jobs')).resolves.toMatchObject({ total: 0 });
});

test('five calls refused at once cause one refresh', async () => {
  const phone = await field.phoneOf();
  // The phone's clock stands still, so it takes its token for a valid one.
  field.server.clock.advance(HOUR_MS);
  phone.skewMs = -HOUR_MS;
  const packets = record(phone);
  await Promise.all(Array.from({ length: 5 }, () => phone.sync.api('GET /jobs')));
  expect(packets.filter(({ path }) => path === '/auth/refresh')).toHaveLength(1);
  expect(packets).toHaveLength(11);
});

test('a refused refresh token signs the member out, and their work is sent when they are back', async () => {
  const { job, taskId, phone } = await field.working(TASKS.note);
  phone.member.editTask(job.id, taskId, { result: { text: 'Half written' } });
  await phone.sync.flush();
  await field.server.api.call('POST /auth/logout', { body: { refreshToken: phone.keychain.token } });
  await phone.restart();
  await phone.runSync();
  expect(phone.sync.session.getState().state).toBe('signedOut');

  await phone.signIn(field.crew.installer);
  await phone.runSync();
  expect((await field.onServer(job)).tasks[0]!.result).toEqual({ text: 'Half written' });
});

test('on a shared phone the next member sees and sends none of the queued photos', async () => {
  const { job, taskId, phone } = await field.working(TASKS.photo);
  await phone.member.addPhoto(job.id, taskId, 'camera');
  await phone.sync.signOut();

  const packets = record(phone);
  await phone.signIn(field.crew.manager);
  await phone.runSync();
  expect(phone.state).toMatchObject({ queue: [], jobs: {} });
  expect(packets.filter(({ path }) => path.startsWith('/photos'))).toEqual([]);

  await phone.sync.signOut();
  await phone.signIn(field.crew.installer);
  await phone.runSync();
  expect((await field.onServer(job)).tasks[0]!.photos).toMatchObject([{ uploadState: 'uploaded' }]);
});

test('an upload under way at sign-out does not go on under the next member’s token', async () => {
  const { job, taskId, phone } = await field.working(TASKS.photo);
  await phone.member.addPhoto(job.id, taskId, 'camera');
  const packets = record(phone, async (packet) => {
    const answer = await phone.direct(packet);
    if (packet.path === '/photos') await phone.sync.signOut().then(() => phone.signIn(field.crew.manager));
    return answer;
  });
  await phone.member.sendAll();

  expect(packets.map(({ path }) => path)).toEqual(['/photos', '/auth/logout', '/auth/login']);
  expect(phone.state).toMatchObject({ queue: [], jobs: {}, stalled: {} });
  expect(phone.files.size).toBe(1);
});

test('signing out leaves no job on the phone that has no unsent work', async () => {
  const { phone } = await field.working(TASKS.note);
  await phone.sync.signOut();
  expect([...phone.stored.keys()].filter((key) => key.includes('member'))).toEqual([]);
  expect(phone.keychain.token).toBeNull();
});

test('what a proxy or a Wi-Fi sign-in page says neither accepts nor refuses an edit, nor signs anyone out', async () => {
  const { job, taskId, phone } = await field.working(TASKS.photo);
  const other = await field.crew.addJob();
  await phone.member.addPhoto(job.id, taskId, 'camera');
  const bodies = [
    '<html>Accept our terms</html>',
    '{"login":"required"}',
    '{"message":"Blocked"}',
    '{"job":null}',
    '',
  ];
  for (const status of [200, 204, 401, 403, 404]) {
    for (const body of bodies) {
      phone.network = async () => ({ status, body });
      await phone.runSync();
      expect(phone.sync.device.getState().online).toBe(false);
      phone.network = async (packet) => (packet.method === 'PUT' ? { status, body } : phone.direct(packet));
      await phone.runSync();
      expect([kinds(phone), phone.files.size]).toEqual([['addPhoto'], 1]);
    }
  }
  phone.network = async () => ({
    status: 200,
    body: JSON.stringify({ job: other }),
    serverTime: String(field.server.clock.now()),
  });
  await phone.member.sendAll();
  expect(kinds(phone)).toEqual(['addPhoto']);
});

test('a member who leaves is named on no teammate’s phone', async () => {
  const { crew } = field;
  const colleague = await crew.addMember('installer', 'Cleo Colleague');
  const [finished, reviewed] = [await crew.addJob({ assignee: colleague }), await crew.addJob()];
  await crew.finishTasks(finished, colleague);
  await crew.manager.call('PATCH /jobs/:id', { id: finished.id, body: { assigneeId: crew.installer.id } });
  await crew.submit(reviewed);
  await crew.review(reviewed);
  const phone = await field.phoneOf();
  const held = () => JSON.stringify([phone.state.jobs, ...phone.stored.values()]);
  expect(held()).toMatch(/Cleo Colleague.*Mia Manager/);

  await crew.admin.call('DELETE /members/:id', { id: colleague.id });
  await crew.manager.call('POST /me/deletion-requests');
  await phone.runSync();
  expect(held()).not.toMatch(/Cleo Colleague|Mia Manager/);
});

test.each([false, true])(
  'a deleted account leaves nothing on its phone (signed out first: %s)',
  async (first) => {
    const { job, taskId, phone } = await field.working(TASKS.photo, TASKS.note);
    phone.member.editTask(job.id, job.tasks[1]!.id, { result: { text: 'Sent' } });
    await phone.runSync();
    await phone.member.addPhoto(job.id, taskId, 'camera');
    await phone.sync.api('POST /me/deletion-requests');
    if (first) await phone.runSync();
    await phone.sync.erase(field.crew.installer.id);

    expect([...phone.stored.keys()].filter((key) => !key.endsWith('clockOffset'))).toEqual([]);
    expect([phone.files.size, phone.keychain.token]).toEqual([0, null]);
  },
);

test('a removed member’s phone says why, and keeps nothing', async () => {
  const { job, taskId, phone } = await field.working(TASKS.photo);
  await phone.member.addPhoto(job.id, taskId, 'camera');
  await field.crew.admin.call('DELETE /members/:id', { id: field.crew.installer.id });
  await phone.runSync();
  expect(phone.sync.session.getState()).toMatchObject({
    state: 'signedOut',
    reason: expect.stringContaining('removed'),
  });
  await expect.poll(() => [...phone.stored.keys()].filter((key) => key.includes('member'))).toEqual([]);
  expect(phone.files.size).toBe(0);
});
