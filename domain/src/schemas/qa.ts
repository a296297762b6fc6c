import * as z from 'zod';
import { id, listOf, pageQuery } from './fields';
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

const evidence = z.array(taskSchema);

/** Each decision and each send-back, with its tasks as they were at that moment. */
export const evidenceLogSchema = listOf(reviewSchema.extend({ evidence })).extend({
  sentBack: z.array(z.object({ round: z.int(), evidence })),
});
export type EvidenceLog = z.infer<typeof evidenceLogSchema>;
