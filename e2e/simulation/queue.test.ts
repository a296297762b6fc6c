import { expect, test } from 'vitest';
import { TASKS } from '../../server/src/testing/crew';
import { NO_SIGNAL } from './phone';
import { kinds, record, useField } from './setUp';

const field = useField();
const typed = (text: string) => ({ result: { text } });

test('keystrokes merge into one edit, but never into one that may have reached the server', async () => {
  const { job, taskId, phone } = await field.working(TASKS.note);
  for (const text of ['H', 'Ha', 'Half']) phone.member.editTask(job.id, taskId, typed(text));
  phone.network = NO_SIGNAL;
  await phone.runSync();
  for (const text of ['Half w', 'Half written']) phone.member.editTask(job.id, taskId, typed(text));
  await phone.sync.flush();
  await phone.restart();

  expect(phone.state.queue.map(({ edit }) => edit)).toMatchObject([typed('Half'), typed('Half written')]);
  expect(phone.state.jobs[job.id]!.tasks[0]).toMatchObject(typed('Half written'));
});

test('a refetch never undoes a tap, and an older copy never replaces a newer one', async () => {
  const { job, taskId, phone } = await field.working(TASKS.note);
  phone.member.editTask(job.id, taskId, typed('Mine'));
  await field.crew.manager.call('PATCH /jobs/:id', { id: job.id, body: { notes: 'Gate code 12' } });
  await phone.member.pull();
  phone.member.storeJob(job);
  expect(phone.state.jobs[job.id]).toMatchObject({ notes: 'Gate code 12', tasks: [typed('Mine')] });
});

test('a tick and its reply leave other tasks and jobs the same objects', async () => {
  const other = await field.crew.addJob();
  const { job, taskId, phone } = await field.working(TASKS.checklist, TASKS.note);
  const before = phone.state;
  phone.member.editTask(job.id, taskId, { result: { checked: [true, false] } });
  await phone.runSync();
  expect(phone.state.jobs[other.id]).toBe(before.jobs[other.id]);
  expect(phone.state.jobs[job.id]!.tasks[1]).toBe(before.jobs[job.id]!.tasks[1]);
  expect(phone.state.guides).toBe(before.guides);
});

test('a job that the server fails on keeps its work and holds up no other', async () => {
  const other = await field.crew.addJob();
  const { job, phone } = await field.working(TASKS.note);
  const failure = { status: 500, body: '{"code":"internal","message":"Something went wrong"}' };
  phone.network = async (packet) => (packet.path.includes(job.id) ? failure : phone.direct(packet));
  phone.member.startJob(job.id);
  phone.member.startJob(other.id);
  await phone.runSync();
  expect(phone.state).toMatchObject({
    queue: [{ jobId: job.id }],
    stalled: { [job.id]: 'Something went wrong' },
  });
  expect((await field.onServer(other)).status).toBe('in_progress');
});

test('an edit counts as saved only once it is on disk, and a full disk is reported until it has room', async () => {
  const { job, taskId, phone } = await field.working(TASKS.note, TASKS.photo);
  const saveState = () => phone.sync.device.getState().saveState;
  phone.diskFull = true;
  phone.member.editTask(job.id, taskId, typed('Kept in memory'));
  expect(saveState()).toBe('saving');
  await phone.sync.flush();
  expect(saveState()).toBe('failed');
  await expect(phone.member.addPhoto(job.id, job.tasks[1]!.id, 'camera')).rejects.toThrow('out of storage');

  phone.diskFull = false;
  await phone.sync.flush();
  expect(saveState()).toBe('saved');
  await phone.restart();
  expect(phone.state.jobs[job.id]!.tasks[0]).toMatchObject(typed('Kept in memory'));
});

test('two tabs of one member keep each other’s edits', async () => {
  const { job, taskId, phone } = await field.working(TASKS.note, TASKS.checklist);
  const tab = await field.phoneOf();
  tab.stored = phone.stored;
  phone.member.editTask(job.id, taskId, typed('First tab'));
  tab.member.editTask(job.id, job.tasks[1]!.id, { result: { checked: [true, false] } });
  await Promise.all([phone.sync.flush(), tab.sync.flush()]);
  for (const [key, text] of phone.stored) tab.sync.notice(key, text);
  await phone.restart();
  expect(tab.state.jobs).toEqual(phone.state.jobs);

  await Promise.all([phone.runSync(), tab.runSync()]);
  expect([...kinds(phone), ...kinds(tab)]).toEqual([]);
  expect((await field.onServer(job)).tasks).toMatchObject([
    typed('First tab'),
    { result: { checked: [true, false] } },
  ]);
});

test('the phone starts from disk with no call, past damaged records and those of another format', async () => {
  await field.crew.manager.call('POST /templates', { body: { name: 'Standard', tasks: [TASKS.note] } });
  const job = await field.crew.addJob({ assignee: field.crew.manager, scheduledDate: field.crew.date(3) });
  const phone = await field.phoneOf(field.crew.manager);
  const folder = `member/${field.crew.manager.id}`;
  phone.stored.set(`v1/${folder}/job/damaged`, '{"id":').set(`v2/${folder}/entry/next`, '{}');
  const packets = record(phone);
  await phone.restart();

  expect(packets).toEqual([]);
  expect(phone.state).toMatchObject({ queue: [], firstSync: 'done', templates: [{ name: 'Standard' }] });
  expect(phone.state.jobs).toEqual({ [job.id]: job });
  expect(phone.state.guides).not.toEqual([]);
});

test('a finished job of an earlier day is pruned, unless it is open on screen', async () => {
  const job = await field.crew.addJob({ scheduledDate: field.crew.date(-1) });
  const phone = await field.phoneOf();
  const close = phone.member.watch(job.id);
  await field.crew.submit(job);
  await field.crew.review(job);
  await phone.runSync();
  expect(phone.state.jobs[job.id]!.status).toBe('completed');
  close();
  await phone.runSync();
  expect(phone.state.jobs).toEqual({});
  expect([...phone.stored.keys()].join()).not.toContain(job.id);
});
