import type { Job, JobDetail } from '../schemas/job';
import { hasStarted, isWorkable, openTasks } from './jobs';
import { nextStep } from './nextStep';
import { jobsInView } from './views';

/** Lists from the server have no tasks; the phone's own jobs do. */
export type ListedJob = Job & Partial<Pick<JobDetail, 'tasks'>>;

export interface TodayJobs {
  today: JobDetail[];
  attention: JobDetail[];
}

/** By a review, or by a manager in the middle of the job. */
export function isSentBack({ status, tasks = [] }: ListedJob): boolean {
  return (
    status === 'rejected' || (status === 'in_progress' && tasks.some((task) => task.status === 'rejected'))
  );
}

export function isOnlyMoveInLeft(job: ListedJob): boolean {
  const { tasks, tasksDone, tasksTotal } = job;
  if (!hasStarted(job) || tasksDone === tasksTotal) return false;
  return tasks ? openTasks({ tasks }).length === 0 : !isWorkable(job);
}

function rankOf(job: ListedJob): number {
  if (isSentBack(job)) return 0;
  if (job.status === 'completed') return 5;
  if (job.status === 'submitted') return 4;
  if (job.hold) return 3;
  return job.status === 'approved' ? 2 : 1;
}

/** What needs doing comes first, and what is out of the installer's hands last. Like units keep their order. */
export function byNeed<Item extends ListedJob>(jobs: Item[]): Item[] {
  return [...jobs].sort((a, b) => rankOf(a) - rankOf(b));
}

/** A member's Today. A unit whose work is still on the phone stays in view, whatever its date. */
export function todayJobs(jobs: JobDetail[], date: string, waitingIds: string[]): TodayJobs {
  const today = jobsInView(jobs, 'today', date);
  const attention = jobsInView(jobs, 'attention', date);
  const listed = new Set([...today, ...attention]);
  const isUnfinished = (job: JobDetail): boolean => waitingIds.includes(job.id) || isSentBack(job);
  const unfinished = jobs.filter((job) => !listed.has(job) && isUnfinished(job));
  return { today: byNeed(today), attention: byNeed([...attention, ...unfinished]) };
}

/** The unit to go to from this one: the first on Today with work that can be done. */
export function nextUnit(jobs: JobDetail[], date: string, fromId: string): JobDetail | undefined {
  const { today, attention } = todayJobs(jobs, date, []);
  return [...today, ...attention].find(
    (job) => job.id !== fromId && isWorkable(job) && !job.hold && nextStep(job).kind !== 'wait',
  );
}
