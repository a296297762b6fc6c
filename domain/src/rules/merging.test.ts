import fc from 'fast-check';
import { expect, test } from 'vitest';
import { changesOf, conflictsOf, merge, mergeOrRefuse } from './merging';

const SEEDED = { seed: 7 };
const note = (title: string, id?: string) => ({ id, title, instructions: '', type: 'note', config: {} });
const photo = (minPhotos: number, maxPhotos: number) => ({ type: 'photo', config: { minPhotos, maxPhotos } });
const [a, b, c] = ['a', 'b', 'c'].map((id) => note(id, id));
const titles = ({ tasks }) => tasks.map(({ title }) => title);
const base = { name: 'Standard', tasks: [a, b, c] };

/** The list as the server stores it: every task has an id, and another type gives a new one. */
const stored = (tasks, owner: string) =>
  tasks.map((task, index) => (task.id && task.type === 'note' ? task : { ...task, id: `${owner} ${index}` }));
const withoutIds = ({ tasks }) => tasks.map((task) => ({ ...task, id: undefined }));

const listBy = (owner: string) =>
  fc
    .tuple(
      fc.shuffledSubarray([a, b, c, note(`${owner} one`), note(`${owner} two`)]),
      fc.array(fc.constantFrom({}, {}, { title: owner }, { instructions: owner }, photo(1, 2)), {
        minLength: 5,
      }),
    )
    .map(([tasks, edits]) =>
      tasks.map((task, index) => ({
        ...task,
        ...edits[index],
        ...(edits[index].title && { title: `${owner} ${task.title}` }),
      })),
    );

test('alone, a save gives exactly what was typed, and saving it again changes nothing', () => {
  fc.assert(
    fc.property(listBy('mine'), (tasks) => {
      const changes = changesOf(base, { ...base, tasks });
      expect(mergeOrRefuse(base, changes).tasks).toEqual(tasks);
      const saved = { ...base, tasks: stored(tasks, 'mine') };
      expect(mergeOrRefuse(saved, changes)).toEqual(saved);
    }),
    SEEDED,
  );
});

test('a save that leaves the tasks alone leaves a colleague’s list as it is', () => {
  fc.assert(
    fc.property(listBy('theirs'), (tasks) => {
      const current = { ...base, tasks: stored(tasks, 'theirs') };
      const changes = { name: 'Renamed', tasks: base.tasks, base };
      expect(mergeOrRefuse(current, changes)).toEqual({ ...current, name: 'Renamed' });
    }),
    SEEDED,
  );
});

test('with no conflict, everything that either one wrote is in the merged list, once', () => {
  const written = (tasks, owner: string) =>
    tasks
      .flatMap(({ title, instructions }) => [title, instructions])
      .filter((words) => words.startsWith(owner));
  fc.assert(
    fc.property(listBy('mine'), listBy('theirs'), (mine, theirs) => {
      const current = { ...base, tasks: stored(theirs, 'theirs') };
      const changes = changesOf(base, { ...base, tasks: mine });
      fc.pre(conflictsOf(current, changes).length === 0);
      const { tasks } = mergeOrRefuse(current, changes);
      expect(written(tasks, 'mine').sort()).toEqual(written(mine, 'mine').sort());
      expect(written(tasks, 'theirs').sort()).toEqual(written(theirs, 'theirs').sort());
    }),
    { ...SEEDED, numRuns: 300 },
  );
});

test.each([
  [
    'both add',
    [a, b, c, note('m')],
    [a, note('t', 't'), b, c, note('u', 'u')],
    ['a', 't', 'b', 'c', 'u', 'm'],
  ],
  ['one reorders and one adds', [c, b, a], [a, b, c, note('t', 't')], ['c', 'b', 'a', 't']],
  ['each deletes another', [b, c], [a, b], ['b']],
  ['both add the same', [a, b, c, note('d')], [a, b, c, note('d', 'd')], ['a', 'b', 'c', 'd']],
])('lists merge when %s', (_what, mine, theirs, merged) => {
  expect(titles(mergeOrRefuse({ ...base, tasks: theirs }, { tasks: mine, base }))).toEqual(merged);
});

test.each([
  ['Title of “a”', [{ ...a, title: 'Mine' }, b, c], [{ ...a, title: 'Theirs' }, b, c]],
  ['Settings of “a”', [{ ...a, ...photo(5, 10) }, b, c], [{ ...a, ...photo(1, 3) }, b, c]],
  ['Task “a”', [{ ...a, title: 'Mine' }, b, c], [b, c]],
  ['Task “a”', [b, c], [{ ...a, instructions: 'Theirs' }, b, c]],
  ['Order of the tasks', [b, a, c], [a, c, b]],
])('%s is a conflict, which either side can settle', (subject, mine, theirs) => {
  const [current, changes] = [
    { ...base, tasks: theirs },
    { tasks: mine, base },
  ];
  expect(() => mergeOrRefuse(current, changes)).toThrow(`Someone else changed this meanwhile: ${subject}`);
  expect(merge(current, changes, () => 'theirs')).toEqual(current);
  expect(withoutIds(merge(current, changes, () => 'mine'))).toEqual(withoutIds({ tasks: mine }));
});

test('a field conflicts only when both changed it, to different values', () => {
  const opened = { notes: '', scheduledDate: '2027-03-14', assigneeId: null };
  const changes = changesOf(opened, { ...opened, scheduledDate: null });
  expect(changes).toEqual({ scheduledDate: null, base: { scheduledDate: '2027-03-14' } });
  expect(conflictsOf({ ...opened, notes: 'Dog', scheduledDate: null }, changes)).toEqual([]);
  expect(conflictsOf({ ...opened, scheduledDate: '2027-03-15' }, changes)).toEqual([
    { key: 'scheduledDate', subject: 'Date', mine: null, theirs: '2027-03-15' },
  ]);
});
