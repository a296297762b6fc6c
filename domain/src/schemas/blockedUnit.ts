import * as z from 'zod';
import { jobSchema } from './job';
import { moveInStatusSchema } from './moveIn';
import { deviceAlertSchema } from './pairing';
import { taskFields } from './task';

/** A unit that waits for a manager: a hold, a blocked task, a request to redo, or a difference from the platform. */
export const blockedUnitSchema = z.object({
  job: jobSchema,
  projectName: z.string(),
  since: z.string(),
  deviceAlerts: z.array(deviceAlertSchema),
  moveIn: moveInStatusSchema.nullable(),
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
