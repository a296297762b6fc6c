import { isWide, type Pasted, type Row, tidy } from './pastedRows';

// Which parts of pasted rows are units.

const PLACE =
  /\b(?:units?|apt|apartment|suite|ste|flat|room|door|bldg|building|block|tower|floor|wing|penthouse|lot)\b/i;
const UNIT_HEADING =
  /^(?:(?:bldg|building) )?(?:unit|apt|apartment|suite|flat|room|door)s? ?(?:no|nr|num|numbers?|id|name|label|code)?$/;
const TOTAL = /^(?:grand |sub-? ?)?totals?\b/i;

const wordsIn = (cell: string): string[] => cell.toLowerCase().match(/\p{L}{3,}/gu) ?? [];

/** Equal for labels of one series: 101 and B-2, or Apt 4 and Apt 12. */
const shapeOf = (cell: string): string => [/\d/.test(cell), /\d[./]\d/.test(cell), ...wordsIn(cell)].join();

const isSeries = (cells: string[]): boolean => new Set(cells.map(shapeOf)).size === 1;

/** Has a number, and no words but those of an address. */
const isNumbered = (cell: string): boolean =>
  /\d/.test(cell) && wordsIn(cell).every((word) => PLACE.test(word));

const namesUnits = (cell: string): boolean =>
  UNIT_HEADING.test(tidy(cell.toLowerCase().replace(/\(.*\)|[^\p{L}\d]/gu, ' ')));

const isHeadingRow = ({ filled }: Row): boolean => filled.some(namesUnits) && !filled.some(isNumbered);

const leadShape = ({ filled: [first = ''] }: Row): string => shapeOf(first);
const leadsWithWord = ({ filled: [first = ''] }: Row): boolean => wordsIn(first).length > 0;

export interface Table {
  heading?: Row;
  body: Row[];
  /** Titles, headings, totals and footnotes. */
  others: Row[];
}

export function readTable(rows: Row[]): Table {
  const headingAt = rows.findIndex(isHeadingRow);
  const firstNumbered = rows.findIndex(({ filled }) => filled.some(isNumbered));
  const start = headingAt >= 0 ? headingAt + 1 : Math.max(0, firstNumbered);
  const [above, below] = [rows.slice(0, start), rows.slice(start)];
  const heading = rows[headingAt] ?? above.filter(isWide).at(-1);

  const shapes = new Map<string, number>();
  for (const shape of rows.map(leadShape)) shapes.set(shape, (shapes.get(shape) ?? 0) + 1);
  const isTitle = (row: Row): boolean => leadsWithWord(row) && shapes.get(leadShape(row)) === 1;

  // Among full rows, a few words on their own name a section or are a footnote.
  const wide = below.filter(isWide);
  const wideShapes = new Set(wide.map(leadShape));
  const isTable = heading !== undefined && wide.length * 2 >= below.length;
  const isAside = (row: Row): boolean =>
    isTable && !isWide(row) && leadsWithWord(row) && !wideShapes.has(leadShape(row));

  const others = new Set([
    ...above.filter((row) => isTitle(row) || isAside(row)),
    ...below.filter((row) => isAside(row) || TOTAL.test(row.line)),
    ...rows.filter((row) => isHeadingRow(row) || row.line === heading?.line),
  ]);
  return {
    heading,
    body: rows.filter((row) => !others.has(row)),
    others: rows.filter((row) => others.has(row)),
  };
}

/** Where the units are: in one column (from 0), one on each line, or in every cell. */
export type UnitSource = number | 'lines' | 'cells';

export function unitsIn(rows: Row[], source: UnitSource): string[] {
  const cells = rows.flatMap((row) => {
    if (source === 'cells') return row.filled.flatMap((cell) => seriesIn(cell, /[,;\t]/));
    if (source === 'lines') return isWide(row) ? row.line : row.filled;
    return row.cells[source] || [];
  });
  return withoutNumberFormat(cells.flatMap((cell) => seriesIn(cell, /\n/)));
}

const WHOLE_NUMBER = /^(\d+|\d{1,3}(?:[,. ]\d{3})+)(?:[.,]00?)?$/;

/**
 * A spreadsheet writes a column of numbers its own way: 101.0, or 1,203 after 999. With no plain hundreds beside
 * it, 1.203 may be a floor and a room, so it stays.
 */
function withoutNumberFormat(labels: string[]): string[] {
  const numbers = labels.flatMap((label) => WHOLE_NUMBER.exec(label)?.[1] ?? []);
  const isFormatted = numbers.length === labels.length && numbers.some((each) => /^\d{3,}$/.test(each));
  return isFormatted ? numbers.map((each) => each.replace(/\D/g, '')) : labels;
}

/** 1,450 is more likely one number than two units. */
const isAmount = (text: string): boolean => /^\d{1,2}(?:,\d{3})+$/.test(text);

function seriesIn(cell: string, separator: RegExp): string[] {
  const parts = cell.split(separator).map(tidy).filter(Boolean);
  return isSeries(parts) && !isAmount(cell) ? parts : [tidy(cell)];
}

export interface Sources {
  /** Empty when there is nothing to ask. */
  choices: UnitSource[];
  /** Left out when only the person can tell. */
  likely?: UnitSource;
}

export function sourcesOf({ heading, body }: Table, { delimiter }: Pasted): Sources {
  const wide = body.filter(isWide);
  const hasHeadings = heading !== undefined && isWide(heading);
  if (wide.length === 0 && !hasHeadings) return { choices: [], likely: 'lines' };

  const split = body.filter(({ cells }) => cells.length > 1);
  const isGrid = hasHeadings || (split.length > 1 && split.length * 2 > body.length);
  const isList = ({ filled, line }: Row): boolean => isSeries(filled) && !isAmount(line);
  if (!isGrid && wide.every(isList)) return { choices: [], likely: 'cells' };

  const columns = new Set(body.flatMap(({ cells }) => cells.flatMap((cell, index) => (cell ? index : []))));
  const choices: UnitSource[] = [...[...columns].sort((a, b) => a - b), 'lines', 'cells'];
  if (hasHeadings) {
    const named = [...columns].filter((index) => namesUnits(heading.cells[index] ?? ''));
    return { choices, likely: named.length === 1 ? named[0] : undefined };
  }
  // "Bldg A, Apt 1" is one address, and so is a line with a comma among lines that have none.
  const isOneLabel = (row: Row): boolean =>
    !isList(row) &&
    (row.filled.every((cell) => PLACE.test(cell)) || (wide.length * 2 <= body.length && /, /.test(row.line)));
  return { choices, likely: delimiter === ',' && wide.every(isOneLabel) ? 'lines' : undefined };
}
