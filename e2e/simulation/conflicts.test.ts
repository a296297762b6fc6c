import { expect, test } from 'vitest';
import { editTask } from '../../server/src/client/actions';
import { TASKS } from '../../server/src/testing/crew';
import { kinds, useField } from './setUp';

const field = useField();
const MINUTE_MS = 60_000;
const done = (text: string) => ({ status: 'done', result: { text } }) as const;

test('work on a reassigned unit is set aside while the next unit syncs, and can be retried once it is back', async () => {
  const { crew } = field;
  const next = await crew.addJob();
  const { job, taskId, phone } = await field.working(TASKS.note, TASKS.photo);
  phone.member.editTask(job.id, taskId, done('First unit'));
  await phone.member.addPhoto(job.id, job.tasks[1]!.id, 'camera');
  phone.member.editTask(next.id, next.tasks[0]!.id, done('Second unit'));
  await crew.manager.call('PATCH /jobs/:id', { id: job.id, body: { assigneeId: crew.admin.id } });
  await phone.runSync();
  await phone.restart();

  expect((await field.onServer(next)).tasksDone).toBe(1);
  expect(Object.keys(phone.state.jobs)).toEqual([next.id]);
  expect(kinds(phone)).toEqual(['task: job_reassigned', 'addPhoto: job_reassigned']);
  expect(phone.state.queue[0]!.setAside!.message).toContain('Not allowed');
  await expect(phone.member.retry(job.id)).rejects.toThrow('Ask a manager for this job back');

  await crew.manager.call('PATCH /jobs/:id', { id: job.id, body: { assigneeId: crew.installer.id } });
  await phone.member.retry(job.id);
  await phone.runSync();
  expect((await field.onServer(job)).tasks).toMatchObject([
    done('First unit'),
    { photos: [{ uploadState: 'uploaded' }] },
  ]);
});

test('rework counts on a phone whose clock is an hour behind the rejection', async () => {
  const { job, taskId, phone } = await field.working(TASKS.note);
  await field.crew.submit(job);
  await field.crew.review(job, { [taskId]: 'Say more' });
  await phone.runSync();
  field.server.clock.advance(5 * MINUTE_MS);
  phone.skewMs = -60 * MINUTE_MS;
  phone.member.editTask(job.id, taskId, done('Reworked'));
  await phone.runSync();
  expect((await field.onServer(job)).tasks[0]).toMatchObject(done('Reworked'));
});

test('an edit made before seeing a rejection loses, however late its stamp, and withdraws the Submit', async () => {
  const { job, taskId, phone } = await field.working(TASKS.note);
  await field.crew.submit(job);
  await field.crew.review(job, { [taskId]: 'Say more' });
  field.server.clock.advance(5 * MINUTE_MS);
  phone.member.editTask(job.id, taskId, done('Made blind'));
  phone.member.submitJob(job.id);
  await phone.runSync();

  expect(kinds(phone)).toEqual(['task: stale_round', 'submit: stale_round']);
  expect(phone.state.jobs[job.id]).toEqual(await field.onServer(job));
  expect(phone.state.jobs[job.id]!.tasks[0]).toMatchObject({ status: 'rejected', qaComment: 'Say more' });

  await phone.member.retry(job.id, {
    part: taskId,
    replacing: { texts: ['All in order'], items: undefined },
  });
  await phone.member.retry(job.id);
  await phone.runSync();
  expect(await field.onServer(job)).toMatchObject({ status: 'submitted', tasks: [done('Made blind')] });
});

test('the later of two phones’ edits wins, even from the phone with the slower clock', async () => {
  const { job, taskId, phone } = await field.working(TASKS.note);
  const slow = await field.phoneOf();
  slow.skewMs = -60 * MINUTE_MS;
  await slow.runSync();
  await slow.restart();
  field.server.clock.advance(MINUTE_MS);
  phone.member.editTask(job.id, taskId, { result: { text: 'Earlier' } });
  field.server.clock.advance(MINUTE_MS);
  slow.member.editTask(job.id, taskId, { result: { text: 'Later' } });
  await slow.runSync();
  await phone.runSync();

  expect(phone.state.jobs[job.id]!.tasks[0]!.result).toEqual({ text: 'Later' });
  expect(phone.state.queue).toMatchObject([
    { edit: { result: { text: 'Earlier' } }, setAside: { code: 'stale_write' } },
  ]);
  phone.member.discard(job.id);
  expect(kinds(phone)).toEqual([]);
});

test('a Resume that a successful pairing overtook, and a Submit made elsewhere, bother nobody', async () => {
  await field.crew.link();
  const { job, taskId, phone } = await field.working(TASKS.pairing);
  phone.member.editTask(job.id, taskId, { status: 'blocked', blockReason: 'No power' });
  await phone.runSync();
  phone.member.editTask(job.id, taskId, { status: 'todo' });
  await field.crew.finishTasks(job);
  await phone.member.pull();
  phone.member.submitJob(job.id);
  await field.crew.submit(job);
  await phone.runSync();
  expect(kinds(phone)).toEqual([]);
  expect(phone.state.jobs[job.id]).toEqual(await field.onServer(job));
});

test('work on a task that a manager deleted is set aside with its text', async () => {
  const { job, taskId, phone } = await field.working(TASKS.note);
  phone.member.editTask(job.id, taskId, { result: { text: 'Worth keeping' } });
  await field.crew.manager.call('PATCH /jobs/:id', { id: job.id, body: { tasks: [TASKS.checklist] } });
  await phone.runSync();
  expect(phone.state.queue).toMatchObject([
    {
      taskTitle: TASKS.note.title,
      edit: { result: { text: 'Worth keeping' } },
      setAside: { code: 'not_found' },
    },
  ]);
});

test('a pairing never supersedes typed text: a note on the rework and a blocker are set aside', async () => {
  const { crew } = field;
  await crew.link();
  const { job, taskId, phone } = await field.working(TASKS.pairing, TASKS.pairing);
  await crew.submit(job);
  await crew.review(job, { [taskId]: 'It is loose', [job.tasks[1]!.id]: 'It is crooked' });
  await phone.runSync();
  phone.member.editTask(job.id, taskId, done('Tightened both screws'));
  phone.member.editTask(job.id, job.tasks[1]!.id, { status: 'blocked', blockReason: 'No level' });
  field.server.clock.advance(MINUTE_MS);
  for (const task of job.tasks)
    await editTask(crew.manager, task, { ...done('Looks fine now'), reviewRound: 1 });
  await phone.runSync();
  await phone.restart();

  expect(phone.state.queue).toMatchObject([
    { edit: done('Tightened both screws'), setAside: { code: 'stale_write' } },
    { edit: { blockReason: 'No level' }, setAside: { code: 'stale_write' } },
  ]);
});

test('a Resume made before a block reason was changed does not erase the new reason', async () => {
  const { job, taskId, phone } = await field.working(TASKS.note);
  phone.member.editTask(job.id, taskId, { status: 'blocked', blockReason: 'No power' });
  await phone.runSync();
  field.server.clock.advance(2 * MINUTE_MS);
  phone.member.editTask(job.id, taskId, { status: 'todo' });
  field.server.clock.advance(3 * MINUTE_MS);
  await editTask(field.crew.manager, job.tasks[0]!, { status: 'blocked', blockReason: 'Gas smell' });
  await phone.runSync();

  expect(kinds(phone)).toEqual(['task: stale_write']);
  expect(await phone.member.retry(job.id)).toBe(0);
  expect((await field.onServer(job)).tasks[0]).toMatchObject({ status: 'blocked', blockReason: 'Gas smell' });
});
