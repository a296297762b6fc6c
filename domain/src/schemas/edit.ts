import * as z from 'zod';
import { LIMITS } from '../rules/limits';
import { id, round, stamp, text } from './fields';
import type { TroubleshootLogInput } from './troubleshoot';

export const roundInput = z.object({ reviewRound: round });
export type RoundInput = z.infer<typeof roundInput>;

export const blockReason = text(LIMITS.comment).trim().min(1, 'Say why the task is blocked');

export const taskEditInput = roundInput.extend({
  updatedAt: stamp,
  /** `todo` resumes a blocked task. Only QA sets `rejected`. */
  status: z.enum(['todo', 'done', 'blocked']).optional(),
  result: z
    .object({ checked: z.array(z.boolean()).max(LIMITS.checklistItems), text: text(LIMITS.note) })
    .partial()
    .optional(),
  blockReason: blockReason.nullish(),
});
export type TaskEditInput = z.infer<typeof taskEditInput>;

export const photoInput = roundInput.extend({ id, taskId: id, takenAt: stamp });
export type PhotoInput = z.infer<typeof photoInput>;

export type TaskEdit = { kind: 'task'; taskId: string } & TaskEditInput;

/** Everything that an installer can do to a job with no connection. */
export type Edit =
  | ({ kind: 'start' } & RoundInput)
  | ({ kind: 'submit' } & RoundInput)
  | TaskEdit
  | ({ kind: 'addPhoto'; localUri?: string } & PhotoInput)
  | ({ kind: 'removePhoto'; id: string; taskId: string } & RoundInput)
  | ({ kind: 'troubleshoot' } & TroubleshootLogInput);
