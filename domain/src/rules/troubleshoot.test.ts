import fc from 'fast-check';
import { expect, test } from 'vitest';
import { blockReason } from '../schemas/fields';
import { blockerNote, guidesFor } from './troubleshoot';

test('a task’s own device comes first, then the general guide', () => {
  const guides = ['hub', null, 'lock'].map((deviceCategory) => ({ deviceCategory }));
  const order = (config) =>
    guidesFor({ type: config.deviceCategory ? 'pairing' : 'note', config }, guides).map(
      ({ deviceCategory }) => deviceCategory,
    );
  expect(order({ deviceCategory: 'lock' })).toEqual(['lock', null, 'hub']);
  expect(order({})).toEqual([null, 'hub', 'lock']);
});

test('a blocker note leads with the installer’s words and quotes each step’s first sentence', () => {
  expect(blockerNote(['Fit batteries. Keep the door open.', 'Reset the lock.'], ' Motor is dead ')).toBe(
    'Motor is dead\nTried:\n• Fit batteries\n• Reset the lock',
  );
});

test('a blocker note is always a valid reason', () => {
  const steps = fc.array(fc.string({ maxLength: 300, size: 'max' }), { maxLength: 30 });
  fc.assert(
    fc.property(steps, fc.string(), (tried, note) => {
      expect(blockReason.safeParse(blockerNote(tried, note)).success).toBe(true);
    }),
    { seed: 1 },
  );
});
