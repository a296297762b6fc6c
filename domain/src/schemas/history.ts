import * as z from 'zod';
import { LIMITS } from '../rules/limits';
import { id, round, text } from './fields';

/** One exception in a job's life. Reviews have their own record. */
export const historyEntrySchema = z.object({
  id: z.string(),
  kind: z.enum([
    'blocked',
    'held',
    'redo_asked',
    'redo_declined',
    'sent_back',
    'waived',
    'task_deleted',
    'device_moved',
    'device_removed',
    'move_in_corrected',
    'move_in_withdrawn',
    'resident_erased',
  ]),
  /** Null for what concerns the whole job. The title outlives its task. */
  taskId: z.string().nullable(),
  title: z.string().nullable(),
  reason: z.string(),
  memberId: z.string(),
  memberName: z.string(),
  at: z.string(),
  /** The job's `reviewRound` once this had happened. */
  round: z.int(),
});
export type HistoryEntry = z.infer<typeof historyEntrySchema>;

/** An installer's word that waits for a manager: a hold, or a request to redo a task. */
export const noticeSchema = z.object({ reason: z.string(), at: z.string() });

const words = (missing: string): z.ZodString => text(LIMITS.comment).trim().min(1, missing);

export const sendBackInput = z.object({
  comment: words('Say what to redo'),
  reviewRound: round,
  /** Who does the rework, if not the job's own installer. */
  assigneeId: id.optional(),
});
export const declineRedoInput = z.object({ comment: words('Say why it stays as it is'), reviewRound: round });
export const waiveInput = z.object({ reason: words('Say why it is waived'), reviewRound: round });
export const waiveMoveInsInput = waiveInput.pick({ reason: true }).extend({
  jobIds: z
    .array(id)
    .min(1, 'Select at least one job')
    .max(LIMITS.selectedJobs, `Select at most ${LIMITS.selectedJobs} jobs at once`),
});
