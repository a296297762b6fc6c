export const FORMER_MEMBER = 'Former member';

export function countOf(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** "Unit 101", without doubling the word when the label already has one like it. */
export function unitName(unitLabel: string): string {
  return /^(unit|apt|apartment|suite|flat)\b/i.test(unitLabel) ? unitLabel : `Unit ${unitLabel}`;
}
