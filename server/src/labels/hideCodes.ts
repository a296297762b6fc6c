import { MASK } from './label';

const CODE_SHAPES = [
  /(?:MT(?::|%3A)|X-HM)\S+/gi,
  // JSON, and whatever is named as a secret.
  /\{.*\}/g,
  /(?<=\b(?:pin|pop|pwd?|key|code|token|secret|pass\w*)"? ?[:=] ?)\S+/gi,
  // Hex in groups, as install codes are printed.
  /\b(?:[\da-f]{2}){1,2}(?:[ :-](?:[\da-f]{2}){1,2}){3,}\b/gi,
  // A long word with a digit in it.
  /(?=[\w.$|%:-]*\d)[\w$|%][\w.$|%:-]{6,}\w/g,
  /\d(?:[ -]?\d){4,}/g,
  /[A-Z.-]{19,}/g,
];

/**
 * Masks whatever could be a setup code in the platform's words. It goes by shape, because the code
 * itself is kept nowhere, and a platform may quote only its PIN, or write it another way.
 */
export function hideCodes(text: string): string {
  return CODE_SHAPES.reduce((hidden, shape) => hidden.replace(shape, MASK), text);
}
