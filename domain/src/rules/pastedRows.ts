import Papa from 'papaparse';

/** Drops invisible marks, and folds every kind of space into a plain one. */
export function tidy(text: string): string {
  return text
    .replace(/\p{Cf}/gu, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

export interface Row {
  /** By column, so some are empty. A cell of several lines keeps them. */
  cells: string[];
  filled: string[];
  /** The row as one piece of text. */
  line: string;
}

export interface Pasted {
  rows: Row[];
  delimiter: string;
  /** The row on which a quote opens and is never closed. */
  brokenRow?: number;
}

export const isWide = ({ filled }: Row): boolean => filled.length > 1;

/** The surest first: commas also turn up inside labels and amounts. */
const DELIMITERS = ['\t', ';', '|', ',', '  '];

// A spreadsheet keeps the zero of 0103 by writing '0103 or ="0103". A cell of dashes is a ruled line.
function cleanCell(cell: string): string {
  const lines = cell.split('\n').map((line) => tidy(line).replace(/^'(?=\d)|^="(.*)"$/, '$1'));
  return lines.filter((line) => !/^[-=_*:,;|+` ]*$/.test(line)).join('\n');
}

function parse(text: string, delimiter: string): Pasted {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
  const rows = data.map((raw): Row => {
    const cells = raw.map(cleanCell);
    const line = raw.filter((_, index) => cells[index]).join(delimiter === ',' ? ',' : ', ');
    return { cells, filled: cells.filter(Boolean), line: tidy(line) };
  });
  const [error] = errors;
  return {
    rows: rows.filter(({ filled }) => filled.length > 0),
    delimiter,
    brokenRow: error && (error.row ?? 0) + 1,
  };
}

/**
 * The rows of pasted text, without the blank ones. The parser's own guess at the delimiter needs rows of one
 * width, which title rows and typed lists do not have.
 */
export function readRows(pasted: string): Pasted {
  const text = pasted
    .replace(/\p{Cf}/gu, '')
    .replace(/\r\n?|[\v\f\u0085\u2028\u2029]/g, '\n')
    .replace(/^sep=.\n/, '')
    // The parser knows a quote only as a cell's first character.
    .replace(/(^|[\n\t,;|])[^\S\n\t]*=?"/g, '$1"');
  const readings = DELIMITERS.filter((delimiter) => text.includes(delimiter)).map((delimiter) =>
    parse(delimiter === '  ' ? text.replace(/ {2,}/g, delimiter) : text, delimiter),
  );
  const sound = readings.filter(({ brokenRow }) => brokenRow === undefined);
  const widths = sound.map(({ rows }) => rows.filter(isWide).length);
  const most = Math.max(...widths);
  return sound[widths.findIndex((wide) => wide * 2 >= most)] ?? readings[0] ?? parse(text, ',');
}
