import { expect, test } from 'vitest';
import { aJob, aTask } from '../testing/builders';
import { isOnlyMoveInLeft, nextUnit, todayJobs } from './today';

const DATE = '2027-03-14';
const hold = { reason: 'No key', at: `${DATE}T09:00:00.000Z` };
const unit = (id: string, changes = {}, tasks = [aTask('note')]) =>
  aJob(tasks, { id, unitLabel: id, ...changes });
const ids = (jobs) => jobs.map(({ id }) => id).join(' ');

test('sent-back units come first and submitted ones last, each kind as units are counted', () => {
  const jobs = [
    unit('1', { status: 'submitted' }),
    unit('2', { hold }),
    unit('3', { status: 'approved' }),
    unit('10'),
    unit('4', { status: 'in_progress' }),
    unit('20', { status: 'rejected' }),
    unit('19', { status: 'in_progress' }, [aTask('note', { status: 'rejected' })]),
  ];
  expect(ids(todayJobs(jobs, DATE, []).today)).toBe('19 20 4 10 3 2 1');
});

test('a unit stays past midnight for as long as its work waits to be sent', () => {
  const jobs = [unit('1', { status: 'submitted' }), unit('2', { status: 'submitted' }), unit('3')];
  expect(ids(todayJobs(jobs, '2027-03-15', ['1', '3']).attention)).toBe('3 1');
  expect(ids(todayJobs(jobs, '2027-03-15', []).attention)).toBe('3');
  expect(todayJobs(jobs, DATE, ['1']).attention).toEqual([]);
});

test('the next unit is one that can be worked today', () => {
  const passedOver = [
    unit('1'),
    unit('2', { hold }),
    unit('3', { status: 'in_progress' }, [aTask('note', { status: 'blocked' })]),
    unit('4', { status: 'approved' }, [aTask('move_in')]),
    unit('5', { scheduledDate: '2027-03-15' }),
  ];
  const leftBehind = unit('6', { scheduledDate: '2027-03-13' });
  expect(nextUnit(passedOver, DATE, '1')).toBeUndefined();
  expect(nextUnit([...passedOver, leftBehind], DATE, '1')?.id).toBe('6');
  expect(nextUnit([...passedOver, leftBehind, unit('7')], DATE, '1')?.id).toBe('7');
});

test('only the move-in is left once the install is done, in a list without tasks too', () => {
  const done = aTask('note', { status: 'done' });
  expect(isOnlyMoveInLeft(unit('1', { status: 'in_progress' }, [done, aTask('move_in')]))).toBe(true);
  expect(isOnlyMoveInLeft(unit('1', { status: 'in_progress' }, [done, aTask('photo')]))).toBe(false);
  expect(isOnlyMoveInLeft(unit('1', { status: 'submitted' }, [done]))).toBe(false);
  const listed = { ...unit('1', { status: 'approved' }, [done, aTask('move_in')]), tasks: undefined };
  expect(isOnlyMoveInLeft(listed)).toBe(true);
  expect(isOnlyMoveInLeft({ ...listed, status: 'rejected' })).toBe(false);
});
