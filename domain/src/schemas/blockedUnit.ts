import * as z from 'zod';
import { jobSchema } from './job';
import { taskFields } from './task';

/** A unit that waits for a manager: it is on hold, or has a blocked task or a request to redo one. */
export const blockedUnitSchema = z.object({
  job: jobSchema,
  projectName: z.string(),
  since: z.string(),
  /** How many tasks keep it from QA. */
  tasksOpen: z.int(),
  /** Those that are blocked or done. */
  tasks: z.array(
    z
      .object(taskFields)
      .pick({ id: true, title: true, status: true, blockReason: true, redoRequest: true })
      .extend({ isMoveIn: z.boolean(), stepsTried: z.array(z.string()), notes: z.array(z.string()) }),
  ),
});
export type BlockedUnit = z.infer<typeof blockedUnitSchema>;
