import { LIMITS } from './limits';
import { readRows, tidy } from './pastedRows';
import { unitKey } from './unitLabels';
import { readTable, sourcesOf, type UnitSource, unitsIn } from './unitTables';

const TOO_MANY = `Add at most ${LIMITS.bulkJobs} units at once`;

/** Room for a wide table of the most units that can be added. Anything longer is refused unread. */
const LONGEST_LIST = 200_000;
const MOST_COLUMNS = 100;

/** The labels that a field holds, or why it gives none. */
export interface UnitReading {
  labels: string[];
  problem?: string;
}

const refused = (problem: string): UnitReading => ({ labels: [], problem });

export function readUnit(text: string): UnitReading {
  return { labels: [tidy(text)].filter(Boolean) };
}

export interface UnitChoice {
  source: UnitSource;
  heading?: string;
  /** The first few units that it gives. */
  sample: string[];
}

export interface ListReading extends UnitReading {
  /** The ways to read text that has several columns. With none taken, there are no labels yet. */
  choices?: UnitChoice[];
  source?: UnitSource;
  /** What the titles, headings and totals would have added. */
  skipped?: string[];
  /** How many rows have nothing in the chosen column. */
  blankRows?: number;
}

/** A pasted list or table. A label stays as written: `0103` keeps its zero and `1-101` is no range. */
export function readUnitList(text: string, chosen?: UnitSource): ListReading {
  if (text.length > LONGEST_LIST) return refused(`This list is too long. ${TOO_MANY}.`);
  const pasted = readRows(text);
  if (pasted.brokenRow)
    return refused(`Row ${pasted.brokenRow} has a quote (") that does not close its cell`);
  const table = readTable(pasted.rows);
  if (table.body.length === 0 && table.others.length > 0)
    return refused('This has only titles and headings, and no units');
  const { choices, likely } = sourcesOf(table, pasted);
  const source = chosen !== undefined && choices.includes(chosen) ? chosen : likely;
  return {
    labels: source === undefined ? [] : unitsIn(table.body, source),
    skipped: source === undefined ? [] : unitsIn(table.others, source),
    blankRows: typeof source === 'number' ? table.body.filter(({ cells }) => !cells[source]).length : 0,
    source,
    choices: choices
      .filter((each) => typeof each !== 'number' || each < MOST_COLUMNS)
      .map((each) => ({
        source: each,
        heading: typeof each === 'number' ? tidy(table.heading?.cells[each] ?? '') : undefined,
        sample: unitsIn(table.body.slice(0, 10), each).slice(0, 3),
      })),
  };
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

const AMOUNT = /^\d+(?:\.0+|(?:[, ]\d{3})+(?:\.\d+)?)$/;

export interface UnitPreview {
  /** What would be added, in the order given. */
  fresh: string[];
  repeated: string[];
  existing: string[];
  /** Those of `fresh` that have no number while others do: likely a heading, or a column of names. */
  doubtful: string[];
  /** Those of `fresh` that a spreadsheet seems to have written as amounts: 101.0 or 1,203. */
  formatted: string[];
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
  const formatted = fresh.filter((label) => AMOUNT.test(label));
  return { fresh, repeated: [...repeated], existing, doubtful, formatted, problem: additionProblem(fresh) };
}

function additionProblem(labels: string[]): string | undefined {
  if (labels.length > LIMITS.bulkJobs) return `${TOO_MANY}: this list has ${labels.length}`;
  const rounded = labels.find((label) => /^\d[.,]\d+e\+\d+$/i.test(label));
  if (rounded) return `${rounded} may have lost digits. Format the column as text and paste again.`;
  const long = labels.find((label) => label.length > LIMITS.unitLabel);
  return long && `“${long.slice(0, 20)}…” reads as one unit, and is over ${LIMITS.unitLabel} characters`;
}
