import type { Option } from './Chips';

export interface Searchable<Value> extends Option<Value> {
  /** More text that a search finds it by. */
  keywords?: string;
}

const wordsOf = (text: string): string[] =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .split(/[\s/_,:()-]+/)
    .filter(Boolean);

/** The options that hold every word typed. Whole words come first, so "India" is above "Indiana". */
export function findOptions<Found extends Searchable<unknown>>(options: Found[], search: string): Found[] {
  const wanted = wordsOf(search);
  if (wanted.length === 0) return options;
  const wholeIn = (words: string[]): number => wanted.filter((word) => words.includes(word)).length;
  return options
    .map((option) => ({ option, label: wordsOf(option.label), more: wordsOf(option.keywords ?? '') }))
    .filter(({ label, more }) =>
      wanted.every((part) => [...label, ...more].some((word) => word.includes(part))),
    )
    .map(({ option, label, more }) => ({ option, score: wholeIn(label) + wholeIn(more) }))
    .sort((a, b) => b.score - a.score)
    .map(({ option }) => option);
}
