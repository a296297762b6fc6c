import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addJobsInput } from '../schemas/job';
import { unitKey } from './unitLabels';
import { previewUnits, readUnit, readUnitList, readUnitRange } from './unitLists';

const SEEDED = { seed: 7 };
const label = fc.stringMatching(/^(B-|1-|0|É)?\d{1,3}[A-C]?$/);
const padding = fc.constantFrom('', ' ', '\u00a0', '\u200b', '\u202f ');
const quoting = fc.constantFrom(['', ''], ['"', '"'], ['="', '"']);
const lineEnd = fc.constantFrom('\n', '\r\n', '\r', '\u2028', '\n\u00a0\n');

test('a list gives the same units however it is separated, padded and quoted', () => {
  const separator = fc.oneof(lineEnd, fc.constantFrom(', ', ';', '\t', ',,\r\n,,\r\n'));
  const cells = fc.array(fc.tuple(label, padding, quoting));
  fc.assert(
    fc.property(fc.constantFrom('', '\ufeff'), separator, cells, (mark, end, units) => {
      const text = units.map(([unit, pad, [open, close]]) => pad + open + unit + close + pad + end);
      expect(readUnitList(mark + text.join('')).labels).toEqual(units.map(([unit]) => unit));
    }),
    SEEDED,
  );
});

test('a table gives its Unit column, wherever that is and whatever surrounds it', () => {
  const titles = fc.subarray(['Maple Court, Springfield', 'Rent roll as of 03/14/2027', 'Report 7', '']);
  const ends = fc.subarray(['', 'Total', 'Printed by the leasing office']);
  const units = fc.array(label, { minLength: 3 });
  const delimiter = fc.constantFrom('\t', ',', ';');
  fc.assert(
    fc.property(
      titles,
      units,
      ends,
      fc.nat(3),
      delimiter,
      lineEnd,
      (above, labels, below, at, between, end) => {
        const row = (unit: string, cells: string[]) => cells.toSpliced(at, 0, unit).join(between);
        const rows = labels.map((unit) => row(unit, ['Apartment', '"Lin, Mei"', '"1,450.00"']));
        const text = [...above, row('Unit #', ['Unit type', 'Resident', 'Rent']), ...rows, ...below].join(
          end,
        );
        expect(readUnitList(text)).toMatchObject({ labels, source: at });
      },
    ),
    SEEDED,
  );
});

test.each([
  ['Unit\tPlan\tSq Ft\tRent\n101\tA1\t640\t1,450.00\n102\tB2\t910\t1,875.00\n', ['101', '102']],
  ['101\r\n102\u00a0\r\n0103\t104\r\n102\r\n', ['101', '102', '0103', '104', '102']],
  ['Bldg A, Apt 1', ['Bldg A, Apt 1']],
  ['Bldg 1, Apt 1\nBldg 1, Apt 2', ['Bldg 1, Apt 1', 'Bldg 1, Apt 2']],
  ['1\n2\nLeasing office, second floor', ['1', '2', 'Leasing office, second floor']],
  ['1-101, 0103; 7', ['1-101', '0103', '7']],
  ['Apt 1, Apt\u00a02', ['Apt 1', 'Apt 2']],
  ['"4, rear"\n"The ""Loft"""', ['4, rear', 'The "Loft"']],
  ['"101\n102"\n103', ['101', '102', '103']],
  ['Oak\nElm', ['Oak', 'Elm']],
  ['Unit\nOffice\n101\nUnit\n201', ['Office', '101', '201']],
  ['101\n102\nUnit\n201', ['101', '102', '201']],
  ['Unit,Plan\nBuilding 1\n101,A\n102,B\nBuilding 2\n201,A', ['101', '102', '201']],
  ['Unit\tNotes\nApt 1\t\nApt 2\tDog\nOffice\t', ['Apt 1', 'Apt 2', 'Office']],
  ['```\n| Unit | Plan |\n|---|---|\n| 101 | A1 |\n```', ['101']],
  ['Unit,Rent\n101.0,900.0\n1203.0,950.0', ['101', '1203']],
  ['Unit\tRent\n101\t900\n1,203\t1,450', ['101', '1203']],
  ['Unit;Rent\n101,00;900\n1 203,00;1 450', ['101', '1203']],
  ['1.203\n1.204\n2.101', ['1.203', '1.204', '2.101']],
  ['1.00\n1.01\n100', ['1.00', '1.01', '100']],
  [' ,;\r\n', []],
])('the list %j holds %j', (text, labels) => {
  expect(readUnitList(text).labels).toEqual(labels);
});

test('what is passed over is named: titles, headings, totals and rows with no unit', () => {
  expect(readUnitList('Maple Court 2027\nUnit\n101\n102\nTotal: 2')).toMatchObject({
    labels: ['101', '102'],
    skipped: ['Maple Court 2027', 'Unit', 'Total: 2'],
  });
  expect(readUnitList('Unit,Plan,Rent\n,A1,900\n102,B2,950').blankRows).toBe(1);
  expect(readUnitList('Unit,Plan\n').problem).toMatch(/only titles and headings/);
});

test.each([
  ['101\tA1\t640\n102\tB2\t910', 0, ['101', '102']],
  ['101\tA1\t640\t1,450.00', 0, ['101']],
  ['Resident,Home\nMei Lin,101\nAl Roy,102', 1, ['101', '102']],
  ['101, Mei Lin\n102, Al Roy', 0, ['101', '102']],
  ['101, 102\n201, 202', 'cells', ['101', '102', '201', '202']],
  ['101, 102, Office', 'cells', ['101', '102', 'Office']],
  ['A\t1\nB\t1', 'lines', ['A, 1', 'B, 1']],
  ['998\n999\n1,000', 'lines', ['998', '999', '1000']],
])('%j gives no units until it is told where they are', (text, source, labels) => {
  const { labels: unasked, choices } = readUnitList(text);
  expect(unasked).toEqual([]);
  expect(choices).toContainEqual(expect.objectContaining({ source, sample: labels.slice(0, 3) }));
  expect(readUnitList(text, source).labels).toEqual(labels);
});

test('a quote that is never closed is refused, with its row', () => {
  expect(readUnitList('101\n"102\n103')).toEqual({ labels: [], problem: expect.stringMatching(/^Row 2 /) });
});

test('a preview names labels that a spreadsheet has written as amounts', () => {
  const amounts = ['101.0', '1,203', '1 204'];
  expect(previewUnits([...amounts, '1.05', '2-314'], []).formatted).toEqual(amounts);
  expect(previewUnits(['1.20E+03'], []).problem).toMatch(/^1.20E\+03 may have lost digits/);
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
    formatted: [],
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
  expect(readUnitList('1,'.repeat(110_000)).problem).toMatch(/too long/);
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
