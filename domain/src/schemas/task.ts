import * as z from 'zod';
import { noticeSchema } from './history';
import { pairingSchema } from './pairing';
import { photoSchema } from './photo';
import { ofEachType, type TaskType } from './taskDefinition';
import { troubleshootLogSchema } from './troubleshoot';

export const taskFields = {
  id: z.string(),
  jobId: z.string(),
  position: z.int(),
  title: z.string(),
  instructions: z.string(),
  status: z.enum(['todo', 'done', 'blocked', 'rejected']),
  result: z.object({ checked: z.array(z.boolean()).optional(), text: z.string().optional() }).nullable(),
  blockReason: z.string().nullable(),
  /** The latest QA verdict. A reworked task is `done` and still `rejected` here until it is judged again. */
  verdict: z.enum(['approved', 'rejected']).nullable(),
  /** Stays through the rework, until QA approves the task. */
  qaComment: z.string().nullable(),
  /** Why a manager counted it as done without its work. */
  waiver: z.string().nullable(),
  redoRequest: noticeSchema.nullable(),
  completedBy: z.string().nullable(),
  completedByName: z.string().nullable(),
  completedAt: z.string().nullable(),
  updatedAt: z.string(),
  /** Each of these is oldest first. */
  photos: z.array(photoSchema),
  pairings: z.array(pairingSchema),
  troubleshootLogs: z.array(troubleshootLogSchema),
};
export const taskSchema = ofEachType(taskFields);
export type Task = z.infer<typeof taskSchema>;
export type TaskOf<Type extends TaskType> = Extract<Task, { type: Type }>;
export type TaskStatus = Task['status'];
export type TaskResult = NonNullable<Task['result']>;
