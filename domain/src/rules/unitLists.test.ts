import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addJobsInput } from '../schemas/job';
import { unitKey } from './unitLabels';
import { previewUnits, readUnit, readUnitList, readUnitRange } from './unitLists';

const SEEDED = { seed: 7 };
const label = fc.stringMatching(/^(Apt |B-|1-|0|É)?\d{1,3}[A-C]?$/);
const separator = fc.constantFrom(',', ';', '\t', '\n', '\r\n', '\r', '\u2028', ',,\r\n,,\r\n', '\n\u00a0\n');
const padding = fc.constantFrom('', ' ', '\u00a0', '\u200b', '\u202f ');
const quoting = fc.constantFrom(['', ''], ['"', '"'], ['="', '"']);

test('a list gives the same units however it is separated, padded and quoted', () => {
  const cell = fc.tuple(label, padding, quoting, separator);
  fc.assert(
    fc.property(fc.constantFrom('', '\ufeff'), fc.array(cell), (mark, cells) => {
      const text = cells.map(([unit, pad, [open, close], end]) => pad + open + unit + close + pad + end);
      expect(readUnitList(mark + text.join(''))).toEqual({ labels: cells.map(([unit]) => unit) });
    }),
    SEEDED,
  );
});

test.each([
  ['1-101, 0103', ['1-101', '0103']],
  ['"4, rear";"The ""Loft"""', ['4, rear', 'The "Loft"']],
  ['"101\n102"\n103', ['101', '102', '103']],
  ['Apt\u00a04', ['Apt 4']],
  [' ,;""\r\n', []],
])('the list %j holds %j', (text, labels) => {
  expect(readUnitList(text).labels).toEqual(labels);
});

test('a single unit is never split', () => {
  expect(readUnit(' 4, rear\u00a0').labels).toEqual(['4, rear']);
  expect(readUnit(' ').labels).toEqual([]);
});

test('the server takes, unchanged, whatever a preview offers', () => {
  const text = fc.string({ unit: fc.oneof(fc.constantFrom(...'",;\n aA1='), fc.string({ unit: 'binary' })) });
  fc.assert(
    fc.property(text, (pasted) => {
      const { fresh, problem } = previewUnits(readUnitList(pasted).labels, []);
      fc.pre(fresh.length > 0 && !problem);
      expect(addJobsInput.parse({ unitLabels: fresh }).unitLabels).toEqual(fresh);
      expect(new Set(fresh.map(unitKey)).size).toBe(fresh.length);
    }),
    SEEDED,
  );
});

test('a preview names repeats and existing units, whatever their letter case', () => {
  expect(previewUnits(['1a', '2', '1A', '02', '3b', '1a'], ['3B'])).toEqual({
    fresh: ['1a', '2', '02'],
    repeated: ['1a'],
    existing: ['3b'],
    doubtful: [],
  });
});

test('among numbered units, a preview doubts the labels that have no number', () => {
  expect(previewUnits(['Unit', 'Resident', '101', 'Mei Lin'], []).doubtful).toEqual([
    'Unit',
    'Resident',
    'Mei Lin',
  ]);
  expect(previewUnits(['A', 'B'], []).doubtful).toEqual([]);
});

test('too many units, or a label that is too long, is refused with the cause', () => {
  const units = Array.from({ length: 501 }, (_, index) => String(index));
  expect(previewUnits(units, []).problem).toBe('Add at most 500 units at once: this list has 501');
  expect(previewUnits(units, ['7']).problem).toBeUndefined();
  expect(previewUnits([units.join(' ')], []).problem).toMatch(/reads as one unit/);
  expect(readUnitList('1,'.repeat(60_000)).problem).toMatch(/too long/);
});

test('a range counts from its first label to its last, keeping zeros and what surrounds the number', () => {
  const around = fc.constantFrom(['', ''], ['B-', ''], ['1-', ''], ['Apt ', 'A'], ['', '-2']);
  fc.assert(
    fc.property(around, fc.nat(2000), fc.nat(499), fc.nat(5), ([before, after], start, steps, width) => {
      const unit = (step: number) => before + String(start + step).padStart(width, '0') + after;
      const labels = Array.from({ length: steps + 1 }, (_, step) => unit(step));
      expect(readUnitRange(unit(0), unit(steps))).toEqual({ labels });
    }),
    SEEDED,
  );
});

test.each([
  ['', '5', /both ends a number/],
  ['A', 'F', /both ends a number/],
  ['A1', 'B1', /one number only/],
  ['1-101', '2-110', /one number only/],
  ['1', '1-5', /one number only/],
  ['20', '10', /cannot come before/],
  ['1', '501', /at most 500 units at once: this range has 501/],
  ['1', '9'.repeat(30), /at most 500/],
])('the range %j to %j is refused', (from, to, cause) => {
  expect(readUnitRange(from, to)).toEqual({ labels: [], problem: expect.stringMatching(cause) });
});
