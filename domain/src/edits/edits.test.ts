import { expect, test } from 'vitest';
import { nextOpenTask, nextStep } from '../rules/nextStep';
import { aJob, aTask, CREATED, installer } from '../testing/builders';
import { applyEdit } from './edit';
import { nextStamp } from './task';

const at = (time) => `2027-03-14T${time}:00.000Z`;
const patch = (job, changes) =>
  applyEdit(
    job,
    { kind: 'task', taskId: job.tasks[0].id, reviewRound: 0, updatedAt: at('09:00'), ...changes },
    installer,
  );
const refused = (code) => expect.objectContaining({ code });

test('the first edit starts the job, and the last write wins', () => {
  const job = patch(aJob([aTask('note')]), { result: { text: 'First' } });
  expect(job.status).toBe('in_progress');
  expect(() => patch(job, { updatedAt: at('08:59'), result: { text: 'Older' } })).toThrow(
    refused('stale_write'),
  );
  expect(patch(job, { updatedAt: at('09:01'), result: { text: 'Later' } }).tasks[0].result.text).toBe(
    'Later',
  );
});

test('a stamp from the future counts as now, and a new stamp follows the version that it changes', () => {
  const [task] = patch(aJob([aTask('note')]), { updatedAt: at('23:00'), result: { text: 'Hi' } }).tasks;
  expect(task.updatedAt).toBe(installer.now);
  expect(nextStamp(task, Date.parse(CREATED)) > task.updatedAt).toBe(true);
});

test('an edit from before the latest QA decision loses, whatever its stamp', () => {
  const job = aJob([aTask('note')], { status: 'rejected', reviewRound: 1 });
  expect(() => patch(job, { updatedAt: at('23:00'), result: { text: 'Hi' } })).toThrow(
    refused('stale_round'),
  );
});

test('a rejected task stays rejected through edits, blocking and resuming, until its own Done', () => {
  let job = aJob([aTask('note', { status: 'rejected', qaComment: 'More' })], { status: 'rejected' });
  const statuses = [
    { result: { text: 'More' } },
    { status: 'blocked', blockReason: 'No key' },
    { status: 'todo' },
    { status: 'done' },
  ].map((changes) => {
    job = patch(job, changes);
    return job.tasks[0].status;
  });
  expect(statuses).toEqual(['rejected', 'blocked', 'rejected', 'done']);
  expect(job.status).toBe('rejected');
});

test('a photo that was announced but never arrived is no evidence', () => {
  const job = applyEdit(
    aJob([aTask('photo')]),
    { kind: 'addPhoto', id: 'p', taskId: 'photo', reviewRound: 0 },
    installer,
  );
  expect(() => patch(job, { status: 'done' })).toThrow('Add at least 1 photo');
});

test('a rejected pairing is finished with a note only while its device is paired', () => {
  const task = (state) =>
    aTask('pairing', {
      status: 'rejected',
      qaComment: 'Loose',
      pairings: [{ state, deviceCategory: 'lock' }],
    });
  const done = { status: 'done', result: { text: 'Tightened' } };
  expect(patch(aJob([task('paired')]), done).tasks[0].status).toBe('done');
  expect(() => patch(aJob([task('paired')]), { status: 'done' })).toThrow(refused('task_incomplete'));
  expect(() => patch(aJob([task('failed')]), done)).toThrow('Pair the device first');
});

test('the next task goes round the list, past blocked ones, and an empty job has no next step', () => {
  const job = aJob([
    aTask('note'),
    aTask('photo'),
    aTask('pairing', { status: 'blocked' }),
    aTask('move_in'),
  ]);
  expect(nextOpenTask(job, 'photo').id).toBe('note');
  expect(nextStep(aJob([]))).toEqual({ kind: 'wait', reason: 'This job has no tasks yet. Ask a manager.' });
});

test('with no connection, pairing is left for last', () => {
  const job = aJob([aTask('pairing'), aTask('note')]);
  expect(nextStep(job, true).task.id).toBe('pairing');
  expect(nextStep(job, false).task.id).toBe('note');
  expect(nextOpenTask(job, 'note', false).id).toBe('pairing');
});
