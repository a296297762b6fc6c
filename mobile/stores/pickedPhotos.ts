import { withTasks } from '@smart-home/domain/rules/jobs';
import type { JobDetail } from '@smart-home/domain/schemas/job';
import type { Task } from '@smart-home/domain/schemas/task';
import { create } from 'zustand';
import { sync } from '@/services/device';

/** One task's photos between the picker and the queue, which takes a second or so for each. */
export interface Picked {
  task: Pick<Task, 'id' | 'jobId' | 'title'>;
  saving: number;
  /** Done was tapped meanwhile, and follows the last of them into the queue. */
  doneWaits: boolean;
  /** A reason for each photo that was not added. */
  refusals: string[];
}

/** By task id. */
export type PickedByTask = Partial<Record<string, Picked>>;

export const usePicked = create<PickedByTask>(() => ({}));

export function changePicked(task: Picked['task'], change: (before: Picked) => Partial<Picked>): Picked {
  const before = usePicked.getState()[task.id] ?? { task, saving: 0, doneWaits: false, refusals: [] };
  const after = { ...before, ...change(before) };
  usePicked.setState({ [task.id]: after });
  return after;
}

/** The job as it will be when no Done waits any longer, for choosing the next step. */
export function withWaitingDones(job: JobDetail, picked: PickedByTask = usePicked.getState()): JobDetail {
  const waits = ({ id }: Task): boolean => picked[id]?.doneWaits === true;
  if (!job.tasks.some(waits)) return job;
  return withTasks(
    job,
    job.tasks.map((task) => (waits(task) ? { ...task, status: 'done' } : task)),
  );
}

sync.session.subscribe(({ member }, before) => {
  if (member?.id !== before.member?.id) usePicked.setState({}, true);
});
