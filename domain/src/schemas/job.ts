import * as z from 'zod';
import { JOB_STATUSES } from '../rules/jobs';
import { LIMITS } from '../rules/limits';
import { JOB_VIEWS } from '../rules/views';
import { calendarDate, id, line, pageQuery, text } from './fields';
import { historyEntrySchema, noticeSchema } from './history';
import { moveInStatusSchema } from './moveIn';
import { deviceAlertSchema } from './pairing';
import { reviewSchema } from './review';
import { taskSchema } from './task';
import { taskListInput } from './taskDefinition';

const jobStatus = z.enum(JOB_STATUSES);
export type JobStatus = z.infer<typeof jobStatus>;

/** A job as lists show it. */
export const jobSchema = z.object({
  id: z.string(),
  projectId: z.string(),
  propertyId: z.string(),
  propertyName: z.string(),
  unitLabel: z.string(),
  platformUnitId: z.string().nullable(),
  assigneeId: z.string().nullable(),
  assigneeName: z.string().nullable(),
  /** Unfinished, and its installer has left: a manager has to hand it on. */
  needsReassigning: z.boolean(),
  scheduledDate: z.string().nullable(),
  status: jobStatus,
  notes: z.string(),
  reviewRound: z.int(),
  tasksDone: z.int(),
  tasksTotal: z.int(),
  tasksBlocked: z.int(),
  /** "Can't do this unit", until it has a new date or is worked. */
  hold: noticeSchema.nullable(),
  submittedAt: z.string().nullable(),
  completedAt: z.string().nullable(),
  updatedAt: z.string(),
  /** Rises with every change to the job or anything in it, so a late reply never replaces a newer one. */
  version: z.int(),
});
export type Job = z.infer<typeof jobSchema>;

export const jobDetailSchema = jobSchema.extend({
  addressLine: z.string(),
  city: z.string(),
  tasks: z.array(taskSchema),
  reviews: z.array(reviewSchema),
  /** Oldest first. */
  history: z.array(historyEntrySchema),
  deviceAlerts: z.array(deviceAlertSchema),
  moveIn: moveInStatusSchema.nullable(),
});
export type JobDetail = z.infer<typeof jobDetailSchema>;

/** What an edit's reply holds beside its own record. */
export const withJob = z.object({ job: jobDetailSchema });

export const jobsQuery = pageQuery.extend({
  view: z.enum(JOB_VIEWS).optional(),
  projectId: id.optional(),
  propertyId: id.optional(),
  status: jobStatus.optional(),
  scheduledDate: calendarDate.optional(),
  /** Part of a unit's label or of an installer's name, a date, or one of those and a date. */
  search: text(LIMITS.search).optional(),
});
export type JobsQuery = z.infer<typeof jobsQuery>;

export const unitLabel = line('Enter the unit', LIMITS.unitLabel);

export const addJobsInput = z.object({
  unitLabels: z
    .array(unitLabel)
    .min(1, 'Add at least one unit')
    .max(LIMITS.bulkJobs, `Add at most ${LIMITS.bulkJobs} units at once`),
});

export const selectedJobsInput = z.object({
  jobIds: z
    .array(id)
    .min(1, 'Select at least one job')
    .max(LIMITS.selectedJobs, `Select at most ${LIMITS.selectedJobs} jobs at once`),
});

export const assignInput = selectedJobsInput.extend({ assigneeId: id, scheduledDate: calendarDate });

export const rescheduleInput = selectedJobsInput.extend({ scheduledDate: calendarDate.nullable() });

/** How many jobs of a selection an action reached, and how many it left alone. */
export const bulkOutcomeSchema = z.object({ applied: z.int(), skipped: z.int() });
export type BulkOutcome = z.infer<typeof bulkOutcomeSchema>;

export const jobFieldsInput = z.object({
  unitLabel,
  assigneeId: id.nullable(),
  scheduledDate: calendarDate.nullable(),
  notes: text(LIMITS.note),
  tasks: taskListInput,
});

/** The Job Editor's save. A field that is left out stays as it is. */
export const jobInput = jobFieldsInput
  .extend({
    /** Allows replacing or deleting tasks that have work on them. */
    confirmed: z.boolean(),
    /** Why those tasks go, for the job's history. */
    reason: text(LIMITS.comment).trim(),
    /** The changed fields as they were when the editor opened: see `rules/merging.ts`. */
    base: jobFieldsInput.partial(),
  })
  .partial();
export type JobInput = z.infer<typeof jobInput>;

/** A job that has started is deleted only with `confirmed`. */
export const deleteJobQuery = z.object({ confirmed: z.stringbool().optional() });
