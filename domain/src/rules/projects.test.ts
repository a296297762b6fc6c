import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isOverdue, percentComplete, projectStatus } from './projects';

test('a project is completed exactly when it reads 100%', () => {
  fc.assert(
    fc.property(
      fc.nat(500),
      fc.nat(3),
      fc.constantFrom('active', 'completed'),
      (jobsCompleted, open, was) => {
        const counts = { jobsCompleted, jobsTotal: jobsCompleted + open };
        const completed = projectStatus(was, counts) === 'completed';
        expect(completed).toBe(open === 0 && jobsCompleted > 0);
        expect(completed).toBe(percentComplete(counts) === 100);
      },
    ),
    { seed: 7 },
  );
});

test('only an active project is overdue, from the day after its deadline', () => {
  const deadline = '2027-03-14';
  expect(isOverdue({ status: 'active', deadline }, deadline)).toBe(false);
  expect(isOverdue({ status: 'active', deadline }, '2027-03-15')).toBe(true);
  expect(isOverdue({ status: 'completed', deadline }, '2027-03-15')).toBe(false);
});
