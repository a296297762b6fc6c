import { expect, test } from 'vitest';
import { TASKS } from '../../server/src/testing/crew';
import { NO_SIGNAL } from './phone';
import { kinds, record, useField } from './setUp';

const field = useField();
const photos = (minPhotos: number) => ({ ...TASKS.photo, config: { minPhotos, maxPhotos: 10 } });

test('a photo and a log whose replies are lost three times are each saved once', async () => {
  const { job, taskId, phone } = await field.working(TASKS.photo);
  await phone.member.addPhoto(job.id, taskId, 'camera');
  phone.member.logTroubleshooting(job.id, {
    taskId,
    guideId: 'general',
    stepsTried: [],
    outcome: 'resolved',
    note: '',
  });
  const packets = record(phone, async (packet) => {
    const answer = await phone.direct(packet);
    const tries = packets.filter(({ path }) => path === packet.path).length;
    return tries > 3 ? answer : NO_SIGNAL(packet);
  });
  for (let round = 0; round < 10; round += 1) await phone.member.sendAll();

  expect(kinds(phone)).toEqual([]);
  expect(packets.filter(({ path }) => path === '/troubleshoot-logs')).toHaveLength(4);
  const [task] = (await field.onServer(job)).tasks;
  expect(task).toMatchObject({ photos: [{ uploadState: 'uploaded' }], troubleshootLogs: [{ taskId }] });
});

test('after the link drops on photo 7 of 10 and the app restarts, only 7 to 10 are sent', async () => {
  const { job, taskId, phone } = await field.working(photos(10));
  for (let taken = 0; taken < 10; taken += 1) await phone.member.addPhoto(job.id, taskId, 'camera');
  const ids = [...phone.files.keys()];
  phone.network = (packet) => (packet.path.includes(ids[6]!) ? NO_SIGNAL(packet) : phone.direct(packet));
  await phone.runSync();
  await phone.restart();

  const packets = record(phone);
  await phone.runSync();
  const uploads = packets.filter(({ method }) => method === 'PUT').map(({ path }) => path);
  expect(uploads).toEqual(ids.slice(6).map((id) => `/photos/${id}/file`));
  expect((await field.onServer(job)).tasks[0]!.photos).toHaveLength(10);
  expect(phone.files.size).toBe(0);
});

test('a failing upload stays pending, backs off, holds back Done and asks to be acknowledged', async () => {
  const { job, taskId, phone } = await field.working(TASKS.photo);
  phone.network = (packet) => (packet.method === 'PUT' ? NO_SIGNAL(packet) : phone.direct(packet));
  await phone.member.addPhoto(job.id, taskId, 'camera');
  phone.member.editTask(job.id, taskId, { status: 'done' });
  const delays = [];
  for (let attempt = 0; attempt < 8; attempt += 1) {
    await phone.member.sendAll();
    delays.push(...[...phone.timers].map(({ delayMs }) => delayMs / 1000));
  }

  expect(delays).toEqual([1, 2, 4, 8, 16, 32, 60, 60]);
  expect(phone.state.jobs[job.id]!.tasks[0]!.photos).toMatchObject([{ uploadState: 'pending' }]);
  expect((await field.onServer(job)).tasks[0]!.status).toBe('todo');
  expect(phone.state.queue[1]!.expectsUploads).toBe(true);
  phone.member.acknowledgeUploads();
  expect(phone.state.queue[1]!.expectsUploads).toBe(false);
});

test('an announced photo whose file never arrives does not count, and the job is not submitted', async () => {
  const { job, taskId, phone } = await field.working(photos(2));
  await phone.member.addPhoto(job.id, taskId, 'camera');
  await phone.member.addPhoto(job.id, taskId, 'camera');
  phone.member.editTask(job.id, taskId, { status: 'done' });
  phone.member.submitJob(job.id);
  const [, second] = phone.files.keys();
  phone.network = (packet) => (packet.path.includes(second!) ? NO_SIGNAL(packet) : phone.direct(packet));
  await phone.runSync();
  phone.files.delete(second!);
  await phone.runSync();

  expect(await field.onServer(job)).toMatchObject({ status: 'in_progress', tasks: [{ status: 'todo' }] });
  expect(phone.state.jobs[job.id]).toMatchObject({
    status: 'in_progress',
    tasks: [{ status: 'todo', photos: [{ uploadState: 'uploaded' }, { uploadState: 'failed' }] }],
  });
  expect(() => phone.member.editTask(job.id, taskId, { status: 'done' })).toThrow('1 more needed');
});

test('a photo that is gone asks for a retake, blocks nothing else, and is forgotten once retaken', async () => {
  const { job, taskId, phone } = await field.working(TASKS.photo, TASKS.note);
  await phone.member.addPhoto(job.id, taskId, 'camera');
  phone.member.editTask(job.id, taskId, { status: 'done' });
  phone.member.editTask(job.id, job.tasks[1]!.id, { status: 'done', result: { text: 'Fitted' } });
  phone.member.submitJob(job.id);
  phone.files.clear();
  await phone.runSync();

  expect(kinds(phone)).toEqual(['addPhoto: photo_lost', 'task: photo_lost', 'submit: photo_lost']);
  expect(phone.state.queue[0]!.setAside!.message).toContain('Take it again');
  expect((await field.onServer(job)).tasks.map(({ status }) => status)).toEqual(['todo', 'done']);

  await phone.member.addPhoto(job.id, taskId, 'camera');
  phone.member.editTask(job.id, taskId, { status: 'done' });
  phone.member.submitJob(job.id);
  await phone.runSync();
  expect(kinds(phone)).toEqual([]);
  expect((await field.onServer(job)).status).toBe('submitted');
});

test('a photo removed before it was sent is never uploaded', async () => {
  const { job, taskId, phone } = await field.working(TASKS.photo);
  await phone.member.addPhoto(job.id, taskId, 'camera');
  phone.member.removePhoto(job.id, taskId, [...phone.files.keys()][0]!);
  await phone.runSync();
  expect((await field.onServer(job)).tasks[0]!.photos).toEqual([]);
  expect([kinds(phone), phone.files.size]).toEqual([[], 0]);
});

test('photos taken offline arrive after a manager has raised the task’s maximum', async () => {
  const { job, taskId, phone } = await field.working({ ...TASKS.photo, config: { maxPhotos: 6 } });
  await phone.member.addPhoto(job.id, taskId, 'camera');
  phone.member.editTask(job.id, taskId, { status: 'done' });
  const tasks = [{ ...TASKS.photo, id: taskId, config: { maxPhotos: 8 } }];
  await field.crew.manager.call('PATCH /jobs/:id', { id: job.id, body: { tasks } });
  await phone.runSync();
  expect((await field.onServer(job)).tasks).toMatchObject([
    { id: taskId, status: 'done', config: { maxPhotos: 8 }, photos: [{ uploadState: 'uploaded' }] },
  ]);
});
