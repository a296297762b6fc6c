import fc from 'fast-check';
import { expect, test } from 'vitest';
import { compareUnits, unitKey } from './unitLabels';

test('numbers in labels sort by value', () => {
  fc.assert(
    fc.property(fc.constantFrom('', 'B-', 'Apt '), fc.nat(), fc.nat(), (prefix, a, b) => {
      expect(compareUnits(`${prefix}${a}`, `${prefix}${b}`)).toBe(Math.sign(a - b));
    }),
    { seed: 7 },
  );
  expect(['B-10', '23b', '23', '10', 'b-2', '23A', '2'].sort(compareUnits)).toEqual([
    '2',
    '10',
    '23',
    '23A',
    '23b',
    'b-2',
    'B-10',
  ]);
});

test('letter case and spaces do not make another unit, but leading zeros do', () => {
  expect(unitKey(' Apt  4b\u00a0')).toBe(unitKey('APT 4B'));
  expect(unitKey('0103')).not.toBe(unitKey('103'));
});
