import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { aJob, aTask, manager } from '../testing/builders';
import { holdsDecision, wasSentBackWith } from './decided';
import { assertFlagsAnswered, flagsOf } from './flags';
import { commentProblem, reviewJob } from './review';
import { reviewItems } from './reviewOrder';
import { beforeRework } from './rework';
import { sendBack } from './sendBack';

const zone = { timeZone: 'America/Chicago' };
const NO_LOG = { items: [], total: 0, sentBack: [] };
const NOON = '2027-03-14T18:00:00.000Z';

const photo = (id, changes = {}) => ({ id, takenAt: NOON, addedAt: NOON, ...changes });
const paired = (serial, platformDeviceId = serial) => ({
  id: serial,
  state: 'paired',
  serial,
  platformDeviceId,
  requestedAt: NOON,
});
const EVIDENCE = {
  checklist: { result: { checked: [true, true] } },
  photo: { photos: [photo('one')] },
  pairing: { pairings: [paired('LK-1')] },
  note: { result: { text: 'Fitted' } },
};
const done = (type, changes = {}) =>
  aTask(type, { status: 'done', completedAt: NOON, ...EVIDENCE[type], ...changes });
const submitted = (tasks, changes = {}) => aJob(tasks, { status: 'submitted', ...changes });
const labels = (task, { before, ...changes } = {}) =>
  flagsOf(submitted([task], changes), task, before, zone).map(({ label }) => label);

const ODDITIES = {
  Waived: done('pairing', { pairings: [], waiver: 'No lock here' }),
  'Redo asked': done('note', { redoRequest: { reason: 'Wrong unit', at: NOON } }),
  Unresolved: done('checklist', { troubleshootLogs: [{ outcome: 'resolved' }, { outcome: 'unresolved' }] }),
  'Device replaced': done('pairing', { pairings: [paired('LK-1'), paired('LK-2')] }),
  'No device': done('pairing', { pairings: [] }),
  'Old photo': done('photo', { photos: [photo('june', { takenAt: '2026-06-10T15:00:00.000Z' })] }),
  'Reused photo': done('photo', { photos: [photo('twin', { alsoIn: { unitLabel: '7', title: 'Lock' } })] }),
};

test.each(Object.entries(ODDITIES))('flags: %s', (label, task) => expect(labels(task)).toEqual([label]));

test('ordinary work has no flag, nor has a fault that was resolved or a device paired twice', () => {
  const tasks = [
    ...Object.keys(EVIDENCE).map((type) => done(type)),
    done('checklist', { troubleshootLogs: [{ outcome: 'unresolved' }, { outcome: 'resolved' }] }),
    done('pairing', { pairings: [paired('LK-1', 'device'), paired('lk 1', 'device')] }),
  ];
  expect(tasks.flatMap((task) => labels(task))).toEqual([]);
});

test('a task approved earlier is flagged only by a request to redo it', () => {
  const approved = Object.values(ODDITIES).map((task) => ({ ...task, verdict: 'approved' }));
  expect(approved.flatMap((task) => labels(task))).toEqual(['Redo asked']);
});

test('the start day is the organization’s, and a later date for the job does not move it', () => {
  const takenAt = (stamp) => done('photo', { photos: [photo('one', { takenAt: stamp })] });
  expect(labels(takenAt('2027-03-14T05:59:00.000Z'))).toEqual(['Old photo']);
  expect(labels(takenAt('2027-03-14T06:01:00.000Z'))).toEqual([]);
  expect(labels(done('photo'), { scheduledDate: '2027-03-20' })).toEqual([]);
  expect(labels(takenAt('2027-03-13T18:00:00.000Z'), { scheduledDate: '2027-03-13' })).toEqual([]);
});

describe('rework', () => {
  const again = (type, changes = {}) => done(type, { verdict: 'rejected', ...changes });

  test.each(Object.keys(EVIDENCE))('of a %s task that changed nothing is flagged', (type) => {
    expect(labels(again(type), { before: done(type) })).toEqual(['Nothing changed']);
  });

  test('that changed something is not, unless a photo marked wrong was kept', () => {
    const more = again('photo', { photos: [photo('one'), photo('two')] });
    const reviews = [{ verdicts: [{ taskId: 'photo', photoIds: ['one'] }] }];
    expect(labels(again('pairing', { result: { text: 'Filed it' } }), { before: done('pairing') })).toEqual(
      [],
    );
    expect(labels(more, { before: done('photo') })).toEqual([]);
    expect(labels(more, { before: done('photo'), reviews })).toEqual(['Not replaced']);
  });

  test('is compared with the last time that it went back, by a review or a send-back', () => {
    const kept = (round) => ({ round, evidence: [done('note', { result: { text: `Round ${round}` } })] });
    const log = { items: [kept(1), kept(4)], sentBack: [kept(2), { round: 5, evidence: [done('photo')] }] };
    const before = (until) => beforeRework(again('note'), log, until)?.result.text;
    expect([1, 2, 4, undefined].map(before)).toEqual([undefined, 'Round 1', 'Round 2', 'Round 4']);
  });
});

test('a review is in the order flagged, photos, notes, other rework, and then the rest', () => {
  const tasks = [
    done('pairing'),
    done('note'),
    done('checklist'),
    done('photo'),
    done('checklist', { id: 'reworked', verdict: 'rejected' }),
    done('checklist', { id: 'waived', waiver: 'Not here' }),
    aTask('move_in'),
  ];
  expect(reviewItems(submitted(tasks), NO_LOG, zone).map(({ task }) => task.id)).toEqual([
    'waived',
    'photo',
    'note',
    'reworked',
    'pairing',
    'checklist',
  ]);
});

test('a decision passes exactly when each flagged task is rejected, or approved in sight of its flags', () => {
  const choice = fc.record({
    task: fc.constantFrom(...Object.values(ODDITIES), done('note'), done('photo')),
    given: fc.constantFrom('none', 'rejected', 'approved', 'approved before the flag'),
  });
  fc.assert(
    fc.property(fc.array(choice, { minLength: 1, maxLength: 4 }), (choices) => {
      const job = submitted(choices.map(({ task }, index) => ({ ...task, id: `task-${index}` })));
      const verdicts = choices.flatMap(({ given }, index) => {
        const task = job.tasks[index];
        const flagsSeen = given === 'approved' ? flagsOf(job, task, undefined, zone).map(({ id }) => id) : [];
        return given === 'none' ? [] : { taskId: task.id, verdict: given.split(' ')[0], flagsSeen };
      });
      const check = () => assertFlagsAnswered(job, { reviewRound: 0, verdicts }, NO_LOG, zone);
      const passedOver = choices.some(
        ({ task, given }) =>
          Object.values(ODDITIES).includes(task) && !['rejected', 'approved'].includes(given),
      );
      if (passedOver) expect(check).toThrow('is flagged');
      else expect(check).not.toThrow();
    }),
    { seed: 20270314 },
  );
});

test('a comment past its limit is named by its task', () => {
  const verdicts = [{ taskId: 'note', verdict: 'rejected', comment: 'x'.repeat(1001) }];
  expect(commentProblem(submitted([done('note')]), verdicts)).toBe(
    'Shorten the comment on “The note task” to 1000 characters',
  );
});

test('a job tells whose decision it holds, and which words reached the installer', () => {
  const input = { reviewRound: 0, verdicts: [{ taskId: 'note', verdict: 'rejected', comment: 'Say more' }] };
  const reviewed = reviewJob(submitted([done('note'), done('photo')]), input, manager);
  const job = sendBack(reviewed, 'photo', { comment: 'Blurred', reviewRound: 1 }, manager);
  expect(holdsDecision(job, input, manager.memberId)).toBe(true);
  expect(holdsDecision(job, input, 'another')).toBe(false);
  expect(holdsDecision(job, { reviewRound: 0, verdicts: [] }, manager.memberId)).toBe(false);
  expect(wasSentBackWith(job, 'note', 'Say more ', 0)).toBe(true);
  expect(wasSentBackWith(job, 'photo', 'Blurred', 0)).toBe(true);
  expect(wasSentBackWith(job, 'note', 'Say more', 1)).toBe(false);
  expect(wasSentBackWith(job, 'note', 'Gas smell', 0)).toBe(false);
});
