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

test('a Wi-Fi sign-in page is no answer', async () => {
  const { job, phone } = await field.working(TASKS.note);
  phone.member.startJob(job.id);
  for (const status of [200, 401, 403]) {
    phone.network = async () => ({ status, body: '<html>Accept our terms</html>' });
    await phone.runSync();
    expect(kinds(phone)).toEqual(['start']);
    expect(phone.sync.device.getState().online).toBe(false);
  }
});
