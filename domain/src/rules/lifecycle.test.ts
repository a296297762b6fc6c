import fc from 'fast-check';
import { expect, test } from 'vitest';
import { applyEdit } from '../edits/edit';
import { aJob, aTask, CREATED, installer, manager } from '../testing/builders';
import { assigned } from './assigning';
import { deleteRefusal } from './deleting';
import { assertCanWork, installTasks, openTasks, withTask } from './jobs';
import { completeMoveIn } from './moveIn';
import { nextStep } from './nextStep';
import { completePairing } from './pairing';
import { Refusal } from './refusal';
import { reviewJob } from './review';
import { declineRedo, sendBack } from './sendBack';
import { withTaskList } from './taskList';
import { waive } from './waive';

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

// A manager's send-back is the only way back.
const SEND_BACKS = { submitted: ['rejected'], approved: ['rejected'], completed: ['rejected', 'approved'] };

const MANAGERS_ACTIONS = ['approve', 'reject', 'sendBack', 'waive', 'decline', 'deleteTask'];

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
    hold: 1,
    askRedo: 1,
    decline: 1,
    sendBack: 1,
    waive: 1,
    deleteTask: 1,
  }),
  task: fc.nat(3),
  stale: fc.nat(11).map((roll) => [undefined, 'round', 'stamp'][roll]),
});

const jobs = fc.array(fc.constantFrom(...TYPES), { minLength: 1, maxLength: 4 }).map((types) =>
  aJob(
    types.map((type, index) => aTask(type, { id: `${type}-${index}` })),
    { status: 'unassigned', assigneeId: null },
  ),
);

function act(job, { name, task: index, stale }, step) {
  const now = new Date(Date.parse(CREATED) + step * 1000).toISOString();
  const actor = { ...installer, now };
  const boss = { ...manager, now };
  const task = job.tasks[index % job.tasks.length] ?? aTask('note', { id: 'deleted' });
  const reviewRound = job.reviewRound - Number(stale === 'round');
  const edit = (kind, rest = {}) => applyEdit(job, { kind, taskId: task.id, reviewRound, ...rest }, actor);
  const patch = (changes) => edit('task', { updatedAt: stale === 'stamp' ? CREATED : now, ...changes });
  const assign = (assigneeId) => assigned(job, { assigneeId, scheduledDate: '2027-03-14' });
  const review = (verdicts) => reviewJob(job, { reviewRound, verdicts }, boss);
  const notice = { id: `notice-${step}`, updatedAt: now, reason: 'Why', scheduledDate: job.scheduledDate };
  const pair = () => {
    assertCanWork(job, task);
    return completePairing(
      withTask(job, { ...task, pairings: [{ state: 'paired', deviceCategory: 'lock' }] }),
      task.id,
      actor,
    );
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
    approve: () => review(installTasks(job).map(({ id }) => ({ taskId: id, verdict: 'approved' }))),
    reject: () =>
      review(
        installTasks(job).map(({ id }) => ({
          taskId: id,
          verdict: id === task.id ? 'rejected' : 'approved',
          comment: 'Again',
        })),
      ),
    moveIn: () => ({ ...completeMoveIn(job, actor), moveIn: { state: 'done' } }),
    hold: () => edit('hold', notice),
    askRedo: () => edit('askRedo', notice),
    decline: () => declineRedo(job, task.id, { comment: 'Fine', reviewRound }, boss),
    sendBack: () => sendBack(job, task.id, { comment: 'Again', reviewRound }, boss),
    waive: () => waive(job, task.id, { reason: 'Not here', reviewRound }, boss),
    deleteTask: () =>
      withTaskList(job, { tasks: job.tasks.filter((other) => other !== task), confirmed: true }, boss),
  }[name]();
}

function expectLegal(before, job, { name }) {
  const moves = name === 'sendBack' ? (SEND_BACKS[before.status] ?? []) : MOVES[before.status];
  expect([before.status, ...moves]).toContain(job.status);
  if (['approved', 'completed'].includes(job.status)) {
    expect(job.reviews.at(-1).outcome).toBe('approved');
    expect(installTasks(job).every(({ verdict }) => verdict === 'approved')).toBe(true);
  }
  expect(job.history.slice(0, before.history.length)).toEqual(before.history);
  const judged = installTasks(job);
  if (['submitted', 'approved', 'completed'].includes(job.status)) {
    expect(judged.every(({ status }) => status === 'done')).toBe(true);
  }
  if (job.status === 'completed') expect(job.tasksDone).toBe(job.tasksTotal);
  if (job.status === 'approved') expect(nextStep(job).kind).toBe('move_in');
  expect(job.reviews.length + job.history.filter(({ kind }) => kind === 'sent_back').length).toBe(
    job.reviewRound,
  );
  job.tasks.forEach((task) => {
    const was = before.tasks.find(({ id }) => id === task.id);
    expect(task.updatedAt >= was.updatedAt).toBe(true);
    expect(task.photos.length).toBeLessThanOrEqual(2);
    expect(task.blockReason !== null).toBe(task.status === 'blocked');
    if (task.status === 'rejected') expect(task.qaComment).toBe('Again');
    if (was.status === 'done' && !MANAGERS_ACTIONS.includes(name)) {
      expect(name === 'askRedo' ? { ...task, redoRequest: was.redoRequest } : task).toEqual(was);
    }
    if (task.waiver !== was.waiver) expect(MANAGERS_ACTIONS).toContain(name);
    if (task.status !== 'done' || task.waiver !== null) return;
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

/** Plays random actions, and shows `check` each one that the rules accepted. */
function explore(check) {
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
        check(before, job, next);
      });
    }),
    { seed: 20270314, numRuns: 300 },
  );
}

test('no sequence of actions changes a done task, skips QA or reaches a state that the spec forbids', () => {
  const reached = new Set();
  explore((before, job, next) => {
    expectLegal(before, job, next);
    reached.add(job.status).add(next.name);
  });
  expect([...reached]).toEqual(expect.arrayContaining([...Object.keys(MOVES), ...MANAGERS_ACTIONS, 'hold']));
});

/** What a manager can do about any job. It ticks nothing and deletes no task. */
function wayForward(job) {
  if (job.status === 'unassigned') return { name: 'assign', task: 0 };
  if (job.status === 'submitted') return { name: 'approve', task: 0 };
  const open =
    job.status === 'approved' ? job.tasks.find(({ status }) => status !== 'done') : openTasks(job)[0];
  return open ? { name: 'waive', task: job.tasks.indexOf(open) } : { name: 'submit', task: 0 };
}

test('every job that can be reached can be completed, or else removed, with no false tick', () => {
  explore((_before, stuck) => {
    if (stuck.tasks.length === 0) return expect(deleteRefusal(stuck)).toBeNull();
    let job = stuck;
    for (let step = 0; step < stuck.tasks.length + 3 && job.status !== 'completed'; step++) {
      job = act(job, wayForward(job), 200 + step);
    }
    expect(job.status).toBe('completed');
    expect(job.tasks.map(({ result }) => result)).toEqual(stuck.tasks.map(({ result }) => result));
  });
});
