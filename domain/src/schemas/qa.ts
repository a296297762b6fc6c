import * as z from 'zod';
import { id, pageQuery } from './fields';
import { jobSchema } from './job';
import { reviewSchema } from './review';
import { taskSchema } from './task';

export const qaQuery = pageQuery.extend({ propertyId: id.optional() });
export type QaQuery = z.infer<typeof qaQuery>;

export const blockedTaskSchema = z.object({
  taskId: z.string(),
  title: z.string(),
  blockReason: z.string().nullable(),
  updatedAt: z.string(),
  job: jobSchema,
});
export type BlockedTask = z.infer<typeof blockedTaskSchema>;

/** A decision, with the tasks as they were when it was made. */
export const judgedReviewSchema = reviewSchema.extend({ evidence: z.array(taskSchema) });
export type JudgedReview = z.infer<typeof judgedReviewSchema>;
