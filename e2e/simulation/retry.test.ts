import { expect, test } from 'vitest';
import { workReplacedBy } from '../../mobile/services/sync/recovery';
import { editTask } from '../../server/src/client/actions';
import { TASKS } from '../../server/src/testing/crew';
import { NO_SIGNAL, type Phone } from './phone';
import { kinds, useField } from './setUp';

const field = useField();
const typed = (text: string) => ({ result: { text } });
const assign = ({ id }: { id: string }, to: { id: string }) =>
  field.crew.manager.call('PATCH /jobs/:id', { id, body: { assigneeId: to.id } });
const shown = (phone: Phone, { id }: { id: string }) =>
  workReplacedBy(
    phone.state.jobs[id]!,
    phone.state.queue.filter(({ setAside }) => setAside),
  );

test('Retry goes by task, and replaces a colleague’s note only as the installer was shown it', async () => {
  const { crew } = field;
  const { job, taskId, phone } = await field.working(TASKS.note, TASKS.checklist);
  phone.member.editTask(job.id, taskId, { ...typed('Mine'), status: 'done' });
  phone.member.editTask(job.id, job.tasks[1]!.id, { result: { checked: [true, true] }, status: 'done' });
  phone.member.submitJob(job.id);
  await assign(job, crew.admin);
  await phone.runSync();
  await editTask(crew.admin, job.tasks[0]!, typed('Theirs'));
  await assign(job, crew.installer);

  expect(await phone.member.retry(job.id)).toBe(1);
  await phone.runSync();
  expect((await field.onServer(job)).tasks).toMatchObject([typed('Theirs'), { status: 'done' }]);
  const replacing = shown(phone, job);
  expect(replacing).toEqual({ texts: ['Theirs'] });

  await editTask(crew.admin, job.tasks[0]!, typed('Theirs, corrected'));
  expect(await phone.member.retry(job.id, { part: taskId, replacing })).toBe(0);
  expect(await phone.member.retry(job.id, { part: taskId, replacing: shown(phone, job) })).toBe(1);
  await phone.member.retry(job.id);
  await phone.runSync();
  expect(await field.onServer(job)).toMatchObject({ status: 'submitted', tasks: [typed('Mine'), {}] });
});

test('Retry leaves the installer’s own newer note and ticks alone, even while those are unsent', async () => {
  const { job, taskId, phone } = await field.working(TASKS.note, TASKS.checklist);
  const work = (text: string, checked: boolean[]) => {
    phone.member.editTask(job.id, taskId, typed(text));
    phone.member.editTask(job.id, job.tasks[1]!.id, { result: { checked } });
  };
  work('Old', [true, false]);
  await assign(job, field.crew.admin);
  await phone.runSync();
  await assign(job, field.crew.installer);
  await phone.runSync();
  work('New', [false, true]);

  expect(await phone.member.retry(job.id)).toBe(0);
  phone.member.discard(job.id, taskId);
  expect(shown(phone, job)!.items).toEqual([
    { label: 'Power is on', ticked: false },
    { label: 'Door closes', ticked: true },
  ]);
});

test('a Retry that submits the job succeeds, though work on a deleted task stays set aside', async () => {
  const { job, taskId, phone } = await field.working(TASKS.note, TASKS.note);
  for (const { id } of job.tasks) phone.member.editTask(job.id, id, { ...typed('Fitted'), status: 'done' });
  phone.member.submitJob(job.id);
  await field.crew.manager.call('PATCH /jobs/:id', {
    id: job.id,
    body: { tasks: [{ ...TASKS.note, id: taskId }] },
  });
  await phone.runSync();

  expect(await phone.member.retry(job.id)).toBe(1);
  await phone.runSync();
  expect((await field.onServer(job)).status).toBe('submitted');
  expect(kinds(phone)).toEqual(['task: not_found']);
});

test('photos whose task is gone go to another photo task, as far as it has room', async () => {
  const { job, taskId, phone } = await field.working(TASKS.photo);
  for (let taken = 0; taken < 3; taken += 1) await phone.member.addPhoto(job.id, taskId, 'camera');
  phone.network = (packet) => (packet.method === 'PUT' ? NO_SIGNAL(packet) : phone.direct(packet));
  await phone.runSync();
  const tasks = [{ ...TASKS.photo, config: { minPhotos: 1, maxPhotos: 2 } }];
  const edited = await field.crew.manager.call('PATCH /jobs/:id', {
    id: job.id,
    body: { tasks, confirmed: true },
  });
  phone.network = phone.direct;
  await phone.runSync();

  await expect(phone.member.movePhotos(job.id, taskId, edited.tasks[0]!.id)).rejects.toThrow(
    'at most 2 photos',
  );
  await phone.runSync();
  const uploaded = { uploadState: 'uploaded' };
  expect((await field.onServer(job)).tasks[0]!.photos).toMatchObject([uploaded, uploaded]);
  expect([kinds(phone), phone.files.size]).toEqual([['addPhoto: not_found'], 1]);
});

test('a photo that never arrived leaves the next installer no empty tile', async () => {
  const { job, taskId, phone } = await field.working(TASKS.photo);
  await phone.member.addPhoto(job.id, taskId, 'camera');
  phone.network = (packet) => (packet.method === 'PUT' ? NO_SIGNAL(packet) : phone.direct(packet));
  await phone.runSync();
  expect((await field.onServer(job)).tasks[0]!.photos).toHaveLength(1);
  expect((await assign(job, field.crew.admin)).tasks[0]!.photos).toEqual([]);

  phone.network = phone.direct;
  await phone.runSync();
  await assign(job, field.crew.installer);
  await phone.member.retry(job.id);
  await phone.runSync();
  expect((await field.onServer(job)).tasks[0]!.photos).toMatchObject([{ uploadState: 'uploaded' }]);
});

test('Retry does not bring back a block or a tick that the installer had taken back', async () => {
  const { job, taskId, phone } = await field.working(TASKS.checklist);
  await editTask(field.crew.installer, job.tasks[0]!, { result: { checked: [false, false] } });
  await phone.runSync();
  phone.member.editTask(job.id, taskId, { result: { checked: [true, false] } });
  phone.member.editTask(job.id, taskId, { status: 'blocked', blockReason: 'No power' });
  phone.member.editTask(job.id, taskId, { result: { checked: [false, false] } });
  phone.member.editTask(job.id, taskId, { status: 'todo' });
  for (const member of [field.crew.admin, field.crew.installer]) {
    await assign(job, member);
    await phone.runSync();
  }

  await phone.member.retry(job.id);
  await phone.runSync();
  expect(kinds(phone)).toEqual([]);
  expect((await field.onServer(job)).tasks).toMatchObject([
    { status: 'todo', result: { checked: [false, false] } },
  ]);
});
