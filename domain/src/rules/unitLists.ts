import { LIMITS } from './limits';
import { unitKey } from './unitLabels';

const TOO_MANY = `Add at most ${LIMITS.bulkJobs} units at once`;

/** Far more text than the most units that can be added need, so anything longer is refused unread. */
const LONGEST_LIST = 100_000;

/** The labels that a field holds, or why it gives none. */
export interface UnitReading {
  labels: string[];
  problem?: string;
}

const refused = (problem: string): UnitReading => ({ labels: [], problem });

/** Drops invisible marks, and folds every kind of space into a plain one. */
function tidy(text: string): string {
  return text
    .replace(/\p{Cf}/gu, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

export function readUnit(text: string): UnitReading {
  return { labels: [tidy(text)].filter(Boolean) };
}

const TAB_OR_LINE_END = /[\t-\r\u0085\u2028\u2029]/;
// A cell in spreadsheet quotes (="0103" keeps the zero there), or all up to the next comma or semicolon.
const CELL = / ?=?"((?:[^"]|"")*)" ?(?=[,;]|$)|[^,;]+/g;

/** A pasted list. Every cell is one label as written: `0103` keeps its zero and `1-101` is no range. */
export function readUnitList(text: string): UnitReading {
  if (text.length > LONGEST_LIST) return refused(`This list is too long. ${TOO_MANY}.`);
  const cells = text.split(TAB_OR_LINE_END).flatMap((row) => [...tidy(row).matchAll(CELL)]);
  // A quote that has no partner on its line wrapped a cell of several lines.
  const labels = cells.map(([cell, quoted]) => quoted?.replace(/""/g, '"') ?? cell.replace(/^ ?"|" ?$/g, ''));
  return { labels: labels.map(tidy).filter(Boolean) };
}

/** Counts up the one number in which two labels differ: B-08 to B-10 is B-08, B-09 and B-10. */
export function readUnitRange(from: string, to: string): UnitReading {
  // Split this way, the numbers are at the odd indexes.
  const first = tidy(from).split(/(\d+)/);
  const last = tidy(to).split(/(\d+)/);
  if (first.length === 1 || last.length === 1) return refused('Give both ends a number, such as 101 and 120');

  const differing = first.flatMap((part, index) =>
    unitKey(part) === unitKey(last[index] ?? '') ? [] : index,
  );
  const [at = 1] = differing;
  if (first.length !== last.length || differing.length > 1 || at % 2 === 0) {
    return refused('The two ends may differ in one number only, such as B-1 and B-20');
  }

  const digits = first[at] ?? '';
  const start = BigInt(digits);
  const count = Number(BigInt(last[at] ?? '') - start) + 1;
  if (count < 1) return refused('The last unit cannot come before the first');
  if (count > LIMITS.bulkJobs) return refused(`${TOO_MANY}: this range has ${count}`);
  const labelAt = (step: number): string =>
    first
      .map((part, index) => (index === at ? String(start + BigInt(step)).padStart(digits.length, '0') : part))
      .join('');
  return { labels: Array.from({ length: count }, (_, step) => labelAt(step)) };
}

export interface UnitPreview {
  /** What would be added, in the order given. */
  fresh: string[];
  repeated: string[];
  existing: string[];
  /** Those of `fresh` that have no number while others do: likely a heading, or a column of names. */
  doubtful: string[];
  /** Why `fresh` cannot be added as it stands. */
  problem?: string;
}

export function previewUnits(labels: string[], inProject: string[]): UnitPreview {
  const taken = new Set(inProject.map(unitKey));
  const seen = new Map<string, string>();
  const repeated = new Set<string>();
  for (const label of labels) {
    const earlier = seen.get(unitKey(label));
    if (earlier === undefined) seen.set(unitKey(label), label);
    else repeated.add(earlier);
  }
  const distinct = [...seen.values()];
  const fresh = distinct.filter((label) => !taken.has(unitKey(label)));
  const existing = distinct.filter((label) => taken.has(unitKey(label)));
  const hasNumber = (label: string): boolean => /\p{N}/u.test(label);
  const doubtful = distinct.some(hasNumber) ? fresh.filter((label) => !hasNumber(label)) : [];
  return { fresh, repeated: [...repeated], existing, doubtful, problem: additionProblem(fresh) };
}

function additionProblem(labels: string[]): string | undefined {
  if (labels.length > LIMITS.bulkJobs) return `${TOO_MANY}: this list has ${labels.length}`;
  const long = labels.find((label) => label.length > LIMITS.unitLabel);
  return long && `“${long.slice(0, 20)}…” reads as one unit, and is over ${LIMITS.unitLabel} characters`;
}
