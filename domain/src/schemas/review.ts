import * as z from 'zod';
import { LIMITS } from '../rules/limits';
import { id, round, text } from './fields';

const verdict = z.enum(['approved', 'rejected']);

const verdictSchema = z.object({
  taskId: z.string(),
  title: z.string(),
  verdict,
  comment: z.string().nullable(),
  /** The photos of a rejected task that were marked wrong. */
  photoIds: z.array(z.string()).optional(),
});
export type Verdict = z.infer<typeof verdictSchema>;

export const reviewSchema = z.object({
  /** The job's `reviewRound` after this decision, so 1 for the first. */
  round: z.int(),
  outcome: verdict,
  reviewerId: z.string(),
  reviewerName: z.string(),
  /** The reviewer was also the job's installer. */
  ownJob: z.boolean(),
  decidedAt: z.string(),
  verdicts: z.array(verdictSchema),
});
export type Review = z.infer<typeof reviewSchema>;

const verdictInput = z.object({
  taskId: id,
  verdict,
  comment: text(LIMITS.comment).trim().nullish(),
  photoIds: z.array(id).max(LIMITS.photosPerTask).optional(),
  /** The flags that an approval was given in sight of. Left out, it covers any. */
  flagsSeen: z.array(text(64)).max(20).optional(),
});
export type VerdictInput = z.infer<typeof verdictInput>;

export const reviewInput = z.object({
  reviewRound: round,
  verdicts: z.array(verdictInput).max(LIMITS.tasksPerJob),
  /** Who does the rework, where the decision sends a task back. */
  assigneeId: id.optional(),
});
export type ReviewInput = z.infer<typeof reviewInput>;
