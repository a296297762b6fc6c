import type { Job } from '../schemas/job';
import { shiftDate } from './dates';
import { unitKey } from './unitLabels';

/**
 * What was typed in a search field. The whole text may be part of a unit's label or an installer's name. Or it
 * holds a date, and what is left of it narrows that day's jobs: "ivy tomorrow".
 */
export interface Search {
  words: string;
  dated?: { isOn: (date: string) => boolean; words: string };
}

const MONTHS =
  'jan(?:uary)? feb(?:ruary)? mar(?:ch)? apr(?:il)? may june? july? aug(?:ust)? sep(?:t|tember)? oct(?:ober)? nov(?:ember)? dec(?:ember)?'.split(
    ' ',
  );
const WEEKDAYS =
  'sun(?:day)? mon(?:day)? tue(?:s|sday)? wed(?:nesday)? thu(?:rs?|rsday)? fri(?:day)? sat(?:urday)?'.split(
    ' ',
  );
const NEAR_DAYS = ['yesterday', 'today', 'tomorrow'];

const MONTH = `(${MONTHS.join('|')})\\.?`;
const WEEKDAY = `(?:${WEEKDAYS.join('|')})`;
const DAY = '(\\d{1,2})(?:st|nd|rd|th)?';
const YEAR = '(?:,? (20\\d\\d))?';

type Part = 'year' | 'month' | 'day' | 'weekday' | 'near';

/** Fullest first, each with what its groups hold. The app writes the month before the day, so 3/4 is in March. */
const DATE_FORMS = (
  [
    ['(\\d{4})-(\\d\\d)-(\\d\\d)', ['year', 'month', 'day']],
    ['(\\d{1,2})/(\\d{1,2})(?:/(\\d\\d|\\d{4}))?', ['month', 'day', 'year']],
    [`(?:${WEEKDAY},? )?${MONTH} ${DAY}${YEAR}`, ['month', 'day', 'year']],
    [`(?:${WEEKDAY},? )?${DAY} ${MONTH}${YEAR}`, ['day', 'month', 'year']],
    [`(${NEAR_DAYS.join('|')})`, ['near']],
    [`${MONTH}${YEAR}`, ['month', 'year']],
    [`(${WEEKDAY})`, ['weekday']],
  ] satisfies [string, Part[]][]
).map(([form, parts]) => ({ pattern: new RegExp(`(?:^|,? )${form}(?:,? |$)`), parts }));

const placeIn = (names: string[], word: string): number =>
  names.findIndex((name) => new RegExp(`^${name}$`).test(word));

function dayTest(part: Part, word: string, today: string): (date: string) => boolean {
  switch (part) {
    case 'year':
      return (date) => date.slice(0, 4).endsWith(word);
    case 'month': {
      const month = Number(word) || placeIn(MONTHS, word) + 1;
      return (date) => Number(date.slice(5, 7)) === month;
    }
    case 'day':
      return (date) => Number(date.slice(8)) === Number(word);
    case 'weekday': {
      const weekday = placeIn(WEEKDAYS, word);
      return (date) => new Date(date).getUTCDay() === weekday;
    }
    case 'near': {
      const day = shiftDate(today, NEAR_DAYS.indexOf(word) - 1);
      return (date) => date === day;
    }
  }
}

/** Rows read "Unit 101", though the label is only 101. */
const wordsOf = (text: string): string => text.trim().replace(/^unit(?: |$)/, '');

export function readSearch(typed: string, today: string): Search {
  const text = unitKey(typed.replace(/\p{Cc}/gu, ' '));
  for (const { pattern, parts } of DATE_FORMS) {
    const found = pattern.exec(text);
    if (!found) continue;
    const tests = parts.flatMap((part, index) => {
      const word = found[index + 1];
      return word ? [dayTest(part, word, today)] : [];
    });
    const isOn = (date: string): boolean => tests.every((test) => test(date));
    return { words: wordsOf(text), dated: { isOn, words: wordsOf(text.replace(pattern, ' ')) } };
  }
  return { words: wordsOf(text) };
}

const unaccented = (text: string): string => text.normalize('NFD').replace(/[\u0300-\u036f]/g, '');

/** From the start of any of its words, so that "ian" does not find Brian. */
export function matchesName(name: string, words: string): boolean {
  const spaced = (text: string): string => ` ${unaccented(unitKey(text)).replaceAll('-', ' ')}`;
  return spaced(name).includes(spaced(words));
}

/** The server's query is tested against this. */
export function matchesSearch(
  job: Pick<Job, 'unitLabel' | 'assigneeName' | 'scheduledDate'>,
  { words, dated }: Search,
): boolean {
  const has = (some: string): boolean =>
    unitKey(job.unitLabel).includes(some) ||
    (job.assigneeName !== null && matchesName(job.assigneeName, some));
  if (has(words)) return true;
  return (
    dated !== undefined && job.scheduledDate !== null && dated.isOn(job.scheduledDate) && has(dated.words)
  );
}
