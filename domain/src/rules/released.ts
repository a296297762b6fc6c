import type { JobDetail } from '../schemas/job';
import type { Task } from '../schemas/task';
import { withTasks } from './jobs';

// Phones' caches and reviews' evidence hold whole records, which 0.1.0 wrote without these fields.
const TASK_DEFAULTS = { instructions: '', waiver: null, redoRequest: null };
const JOB_DEFAULTS = { hold: null, history: [], deviceAlerts: [] };

export function upgradedTask(stored: Task): Task {
  return { ...TASK_DEFAULTS, ...stored };
}

export function upgradedJob(stored: JobDetail): JobDetail {
  return withTasks({ ...JOB_DEFAULTS, ...stored }, stored.tasks.map(upgradedTask));
}
