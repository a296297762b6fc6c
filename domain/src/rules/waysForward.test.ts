import { describe, expect, test } from 'vitest';
import { applyEdit } from '../edits/edit';
import { aJob, aTask, installer, manager } from '../testing/builders';
import { assigned } from './assigning';
import { reviewJob } from './review';
import { declineRedo, sendBack } from './sendBack';
import { withTaskList } from './taskList';
import { waive } from './waive';

const updatedAt = installer.now;
const done = (type, changes = {}) => aTask(type, { status: 'done', ...changes });
const edit = (job, change) => applyEdit(job, { reviewRound: 0, updatedAt, ...change }, installer);
const back = (job, taskId, reviewRound = job.reviewRound) =>
  sendBack(job, taskId, { comment: 'Again', reviewRound }, manager);
const waived = (job, taskId) =>
  waive(job, taskId, { reason: 'Vacant', reviewRound: job.reviewRound }, manager);
const refused = (code) => expect.objectContaining({ code });
const kinds = (job) => job.history.map(({ kind }) => kind);

describe('sending back', () => {
  test.each([
    ['in_progress', 'in_progress'],
    ['submitted', 'rejected'],
    ['approved', 'rejected'],
    ['completed', 'rejected'],
  ])('turns a job that is %s into %s', (status, after) => {
    const job = back(aJob([done('note')], { status, completedAt: updatedAt }), 'note');
    expect(job).toMatchObject({ status: after, completedAt: null, tasksDone: 0 });
    expect(job.tasks[0]).toMatchObject({ status: 'rejected', qaComment: 'Again' });
    expect(job.history).toMatchObject([{ kind: 'sent_back', reason: 'Again', memberName: 'Max Adler' }]);
  });

  test('outdates that task’s queued edits and a Submit, and no others', () => {
    const job = back(aJob([done('checklist'), aTask('note')], { status: 'in_progress' }), 'checklist');
    const note = { kind: 'task', taskId: 'note', status: 'done', result: { text: 'Fine' } };
    expect(edit(job, note).tasks[1].status).toBe('done');
    const ticks = { kind: 'task', taskId: 'checklist', result: { checked: [true, true] } };
    expect(() => edit(job, ticks)).toThrow('Max Adler sent “The checklist task” back');
    expect(() => edit(job, { kind: 'submit' })).toThrow(refused('stale_round'));
    expect(() => back(job, 'checklist', 0)).toThrow(refused('stale_round'));
  });

  test.each(['pending', 'done'])('is refused once a move-in is %s', (state) => {
    const job = aJob([done('note')], { status: 'approved', moveIn: { state } });
    expect(() => back(job, 'note')).toThrow(refused('wrong_state'));
    expect(() => edit(job, { kind: 'askRedo', id: 'a', taskId: 'note', reason: 'Dead' })).toThrow(
      refused('wrong_state'),
    );
  });
});

describe('waiving', () => {
  test('finishes a blocked task and keeps its evidence', () => {
    const blocked = aTask('note', {
      status: 'blocked',
      blockReason: 'No heater',
      result: { text: 'Looked' },
    });
    const job = waived(aJob([blocked], { status: 'in_progress' }), 'note');
    expect(job.tasks[0]).toMatchObject({ status: 'done', waiver: 'Vacant', result: { text: 'Looked' } });
    expect(() => waived(job, 'note')).toThrow('Max Adler already waived');
  });

  test('the move-in completes an approved job, and sending it back returns the job to approved', () => {
    const tasks = [done('note'), aTask('move_in'), aTask('move_in', { id: 'second' })];
    const vacant = waived(aJob(tasks, { status: 'approved' }), 'move_in');
    expect(vacant).toMatchObject({ status: 'completed', tasksDone: 3 });
    expect(back(vacant, 'second')).toMatchObject({ status: 'approved', tasksDone: 1, completedAt: null });
  });

  test('a review may reject a waiver', () => {
    const job = edit(waived(aJob([aTask('note')]), 'note'), { kind: 'submit' });
    const verdicts = [{ taskId: 'note', verdict: 'rejected', comment: 'There is one' }];
    expect(reviewJob(job, { reviewRound: 0, verdicts }, manager).tasks[0]).toMatchObject({
      status: 'rejected',
      waiver: null,
    });
  });
});

describe('asking to redo', () => {
  const ask = { kind: 'askRedo', id: 'ask', taskId: 'note', reason: 'Wrong lock' };
  const start = aJob([done('note')], { status: 'submitted' });

  test('marks the task once, until a manager answers', () => {
    const job = edit(edit(start, ask), ask);
    expect(job).toMatchObject({ status: 'submitted', tasks: [{ status: 'done', redoRequest: {} }] });
    const declined = declineRedo(job, 'note', { comment: 'It is right', reviewRound: 0 }, manager);
    expect(kinds(declined)).toEqual(['redo_asked', 'redo_declined']);
    expect(edit(declined, ask).tasks[0].redoRequest).toBeNull();
    expect(back(job, 'note').tasks[0].redoRequest).toBeNull();
  });

  test('keeps the reason of one that a send-back overtook', () => {
    const job = edit(back(start, 'note'), ask);
    expect(job.tasks[0].redoRequest).toBeNull();
    expect(job.history.at(-1).reason).toBe('Wrong lock');
  });
});

describe('a hold', () => {
  const start = aJob([aTask('note')]);
  const hold = { kind: 'hold', id: 'hold', reason: 'Nobody home', scheduledDate: start.scheduledDate };
  const tomorrow = { assigneeId: start.assigneeId, scheduledDate: '2027-03-15' };

  test('does not start the job, and ends with a new date or a task action', () => {
    const job = edit(start, hold);
    expect(job).toMatchObject({ status: 'scheduled', hold: { reason: 'Nobody home' } });
    expect(assigned(job, { assigneeId: 'other', scheduledDate: job.scheduledDate }).hold).not.toBeNull();
    expect(assigned(job, tomorrow).hold).toBeNull();
    expect(edit(job, { kind: 'task', taskId: 'note', result: { text: 'In' } }).hold).toBeNull();
  });

  test('that arrives after the new date goes to the history alone', () => {
    const job = edit(assigned(start, tomorrow), hold);
    expect([job.hold, kinds(job)]).toEqual([null, ['held']]);
  });
});

describe('a changed task list', () => {
  const maker = { ...manager, newId: () => 'new' };
  const withConfig = (job, config) => withTaskList(job, { tasks: [{ ...job.tasks[0], config }] }, maker);

  test('keeps photos when the maximum rises', () => {
    const job = withConfig(aJob([aTask('photo')]), { minPhotos: 1, maxPhotos: 8 });
    const added = edit(job, { kind: 'addPhoto', id: 'queued', taskId: 'photo', takenAt: updatedAt });
    expect(added.tasks[0].photos).toHaveLength(1);
  });

  test('keeps each tick with its item’s text, sent or still queued', () => {
    const start = aJob([aTask('checklist', { result: { checked: [false, true] } })]);
    const job = withConfig(start, { items: ['Bolt throws', 'Battery in', 'Door closes'] });
    expect(job.tasks[0].result.checked).toEqual([true, false, false]);
    const queued = { kind: 'task', taskId: 'checklist', result: { checked: [true, false] } };
    const sent = edit(job, { ...queued, items: start.tasks[0].config.items });
    expect(sent.tasks[0].result.checked).toEqual([false, false, true]);
  });

  test('reopens a done task that no longer has what it asks for', () => {
    const start = aJob([done('checklist', { result: { checked: [true, true] } })], { status: 'in_progress' });
    expect(withConfig(start, { items: ['Bolt throws'] }).tasks[0].status).toBe('done');
    expect(withConfig(start, { items: ['Bolt throws', 'Battery in'] }).tasks[0].status).toBe('todo');
  });

  test('keeps a deleted task’s blocker in the history', () => {
    const block = { kind: 'task', taskId: 'pairing', status: 'blocked', blockReason: 'Wrong lock' };
    const job = withTaskList(edit(aJob([aTask('pairing')]), block), { tasks: [], confirmed: true }, maker);
    expect(job.history).toMatchObject([
      { kind: 'blocked', title: 'The pairing task', memberName: 'Ivy Chen' },
      { kind: 'task_deleted', title: 'The pairing task', reason: 'Wrong lock', memberName: 'Max Adler' },
    ]);
  });
});
