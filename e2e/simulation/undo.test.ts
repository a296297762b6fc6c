import { expect, test } from 'vitest';
import { UNDO_MS } from '../../mobile/services/sync/undo';
import { TASKS } from '../../server/src/testing/crew';
import { kinds, record, useField } from './setUp';

const field = useField();
const done = { status: 'done', result: { text: 'Fitted' } } as const;

test('a held Done stays on the phone, and Undo takes its Submit along but keeps its text', async () => {
  const { job, taskId, phone } = await field.working(TASKS.note);
  const packets = record(phone);
  phone.member.editTask(job.id, taskId, done);
  phone.member.submitJob(job.id);
  phone.fireTimers((delayMs) => delayMs < UNDO_MS);
  await phone.sync.run();
  expect(packets.map(({ path }) => path)).toEqual(['/sync']);

  expect(phone.member.undo(phone.state.undoable[0]!)).toBe(true);
  expect(phone.state.undoable).toEqual([]);
  await phone.runSync();
  expect(await field.onServer(job)).toMatchObject({
    status: 'in_progress',
    tasks: [{ status: 'todo', result: done.result }],
  });
});

test('undoing a Done that brought no text of its own leaves nothing to send', async () => {
  const { job, taskId, phone } = await field.working(TASKS.note);
  phone.member.editTask(job.id, taskId, { result: done.result });
  await phone.runSync();
  phone.member.editTask(job.id, taskId, { status: 'done' });
  phone.member.undo(phone.state.undoable[0]!);
  expect(kinds(phone)).toEqual([]);
});

test('after five seconds it is too late, and the Done goes', async () => {
  const { job, taskId, phone } = await field.working(TASKS.note);
  phone.member.editTask(job.id, taskId, done);
  const [id] = phone.state.undoable;
  phone.fireTimers((delayMs) => delayMs === UNDO_MS);
  expect(phone.member.undo(id!)).toBe(false);
  phone.fireTimers(() => true);
  await expect.poll(() => kinds(phone)).toEqual([]);
  expect((await field.onServer(job)).tasksDone).toBe(1);
});

test('a held Done is on disk already', async () => {
  const { job, taskId, phone } = await field.working(TASKS.note);
  phone.member.editTask(job.id, taskId, done);
  await phone.sync.flush();
  await phone.restart();
  expect([kinds(phone), phone.state.undoable]).toEqual([['task'], []]);
});

test('a pocketed phone sends at once, with no timer: what was held, and what is added later', async () => {
  const { job, taskId, phone } = await field.working(TASKS.note, TASKS.photo);
  phone.member.editTask(job.id, taskId, done);
  phone.sync.setInBackground(true);
  await expect.poll(() => kinds(phone)).toEqual([]);
  await phone.member.addPhoto(job.id, job.tasks[1]!.id, 'camera');
  phone.member.editTask(job.id, job.tasks[1]!.id, { status: 'done' });
  await expect.poll(() => kinds(phone)).toEqual([]);
  expect((await field.onServer(job)).tasksDone).toBe(2);
});

test('a hold and a request to redo wait in the queue like any edit', async () => {
  const { job, taskId, phone } = await field.working(TASKS.note, TASKS.note);
  phone.member.editTask(job.id, taskId, done);
  phone.member.askRedo(job.id, taskId, 'Wrong unit ');
  phone.member.holdJob(job.id, 'Nobody home');
  const expected = {
    hold: { reason: 'Nobody home' },
    tasks: [{ redoRequest: { reason: 'Wrong unit' } }, {}],
  };
  expect(phone.state.jobs[job.id]).toMatchObject(expected);
  await phone.runSync();
  expect(await field.onServer(job)).toMatchObject(expected);
});
