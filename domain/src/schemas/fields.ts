import * as z from 'zod';
import { DEFAULT_PAGE_SIZE, LIMITS } from '../rules/limits';

// For the schemas of edits, which are handed this module.
export { z };

export const id = z.uuid('Not a valid id').toLowerCase();

export const calendarDate = z.iso.date('Choose a date');

/** Any ISO time, kept in UTC to the millisecond so that stamps compare as text. */
export const stamp = z.iso
  .datetime({ offset: true, abort: true, error: 'Not a valid time' })
  .overwrite((value) => new Date(value).toISOString());

export const round = z.int().min(0).max(1_000_000);

/** Free text, kept as typed. NUL goes because PostgreSQL cannot store it. */
export function text(max: number): z.ZodString {
  return z
    .string()
    .max(max, { error: `Use at most ${max} characters`, abort: true })
    .overwrite((value) => value.replaceAll('\0', ''));
}

/** One required line, with stray spaces and line breaks folded away. */
export function line(missing: string, max: number = LIMITS.name): z.ZodString {
  return z
    .string(missing)
    .overwrite((value) => value.replace(/[\s\p{Cc}\u200b]+/gu, ' ').trim())
    .min(1, missing)
    .max(max, `Use at most ${max} characters`);
}

export const email = z
  .string('Enter an email address')
  .trim()
  .toLowerCase()
  .max(254, { error: 'Use at most 254 characters', abort: true })
  .regex(z.regexes.html5Email, { error: 'Enter an email address like name@example.com', abort: true })
  .regex(/@.+\./, 'Enter an email address like name@example.com');

export const blockReason = text(LIMITS.comment).trim().min(1, 'Say why the task is blocked');

export const guideSteps = z
  .array(line('Write the step', 300))
  .max(LIMITS.guideSteps, `Use at most ${LIMITS.guideSteps} steps`);

export const pageQuery = z.object({
  page: z.coerce.number().int().min(1).max(1_000_000).default(1),
  size: z.coerce.number().int().min(1).max(LIMITS.pageSize).default(DEFAULT_PAGE_SIZE),
});
export type PageQuery = z.infer<typeof pageQuery>;

export interface List<Item> {
  items: Item[];
  total: number;
}

export function listOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; total: z.ZodInt }> {
  return z.object({ items: z.array(item), total: z.int() });
}
