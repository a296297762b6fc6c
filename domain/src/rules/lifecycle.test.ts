import fc from 'fast-check';
import { expect, test } from 'vitest';
import { applyEdit } from '../edits/edit';
import { aJob, aTask, CREATED, installer, manager } from '../testing/builders';
import { assigned } from './assigning';
import { assertCanWork, installTasks, withTask } from './jobs';
import { completeMoveIn } from './moveIn';
import { nextStep } from './nextStep';
import { completePairing } from './pairing';
import { Refusal } from './refusal';
import { reviewJob } from './review';

const TYPES = ['checklist', 'photo', 'pairing', 'note', 'move_in'];

// The moves that the spec allows, written out apart from the rules under test.
const MOVES = {
  unassigned: ['scheduled'],
  scheduled: ['unassigned', 'in_progress', 'submitted'],
  in_progress: ['submitted'],
  submitted: ['rejected', 'approved', 'completed'],
  rejected: ['submitted'],
  approved: ['completed'],
  completed: [],
};

const weighted = (weights) =>
  fc.oneof(...Object.entries(weights).map(([name, weight]) => ({ arbitrary: fc.constant(name), weight })));

const action = fc.record({
  name: weighted({
    assign: 2,
    unassign: 1,
    start: 1,
    fill: 8,
    clear: 1,
    done: 8,
    block: 1,
    resume: 1,
    submit: 5,
    approve: 2,
    reject: 2,
    moveIn: 2,
  }),
  task: fc.nat(3),
  stale: fc.nat(11).map((roll) => [undefined, 'round', 'stamp'][roll]),
});

const jobs = fc.array(fc.constantFrom(...TYPES), { minLength: 1, maxLength: 4 }).map((types) =>
  aJob(
    types.map((type, index) => aTask(type, { id: `${type}-${index}` })),
    { status: 'unassigned' },
  ),
);

function act(job, { name, task: index, stale }, step) {
  const now = new Date(Date.parse(CREATED) + step * 1000).toISOString();
  const actor = { ...installer, now };
  const task = job.tasks[index % job.tasks.length];
  const reviewRound = job.reviewRound - Number(stale === 'round');
  const edit = (kind, rest = {}) => applyEdit(job, { kind, taskId: task.id, reviewRound, ...rest }, actor);
  const patch = (changes) => edit('task', { updatedAt: stale === 'stamp' ? CREATED : now, ...changes });
  const assign = (assigneeId) => assigned(job, { assigneeId, scheduledDate: '2027-03-14' });
  const review = (verdicts) => reviewJob(job, { reviewRound, verdicts }, { ...manager, now });
  const pair = () => {
    assertCanWork(job, task);
    return completePairing(withTask(job, { ...task, pairings: [{ state: 'paired' }] }), task.id, actor);
  };
  const fill = {
    photo: () => edit('addPhoto', { id: `photo-${step}`, takenAt: now, localUri: 'file' }),
    pairing: pair,
  };
  return {
    assign: () => assign('installer'),
    unassign: () => assign(null),
    start: () => edit('start'),
    fill: fill[task.type] ?? (() => patch({ result: { checked: [true, true], text: 'Fine' } })),
    clear: () =>
      task.photos[0]
        ? edit('removePhoto', task.photos[0])
        : patch({ result: { checked: [true, false], text: ' ' } }),
    done: () => patch({ status: 'done' }),
    block: () => patch({ status: 'blocked', blockReason: 'No key' }),
    resume: () => patch({ status: 'todo' }),
    submit: () => edit('submit'),
    approve: () => review([]),
    reject: () => review([{ taskId: task.id, verdict: 'rejected', comment: 'Again' }]),
    moveIn: () => completeMoveIn(job, actor),
  }[name]();
}

function expectLegal(before, job, { name }) {
  expect([before.status, ...MOVES[before.status]]).toContain(job.status);
  const judged = installTasks(job);
  if (['submitted', 'approved', 'completed'].includes(job.status)) {
    expect(judged.every(({ status }) => status === 'done')).toBe(true);
  }
  if (job.status === 'completed') expect(job.tasksDone).toBe(job.tasksTotal);
  if (job.status === 'approved') expect(nextStep(job).kind).toBe('move_in');
  expect(job.reviews).toHaveLength(job.reviewRound);
  job.tasks.forEach((task, index) => {
    const was = before.tasks[index];
    expect(task.updatedAt >= was.updatedAt).toBe(true);
    expect(task.photos.length).toBeLessThanOrEqual(2);
    expect(task.blockReason !== null).toBe(task.status === 'blocked');
    if (task.status === 'rejected') expect(task.qaComment).toBe('Again');
    if (was.status === 'done' && name !== 'approve' && name !== 'reject') expect(task).toBe(was);
    if (task.status !== 'done') return;
    const earned = {
      checklist: () => task.result.checked.every(Boolean),
      photo: () => task.photos.length >= 1,
      pairing: () => task.pairings.length > 0,
      note: () => task.result.text.trim() !== '',
      move_in: () => job.status === 'completed',
    };
    expect(earned[task.type]()).toBe(true);
  });
}

test('no sequence of actions reaches a state that the spec forbids', () => {
  const reached = new Set();
  fc.assert(
    fc.property(jobs, fc.array(action, { minLength: 60, maxLength: 120 }), (first, actions) => {
      let job = first;
      actions.forEach((next, index) => {
        const before = job;
        try {
          job = act(before, next, index + 1);
        } catch (error) {
          if (error instanceof Refusal) return;
          throw error;
        }
        expectLegal(before, job, next);
        reached.add(job.status);
      });
    }),
    { seed: 20270314, numRuns: 300 },
  );
  expect([...reached].sort()).toEqual(Object.keys(MOVES).sort());
});
