import type { EvidenceLog } from '../schemas/qa';
import type { Task } from '../schemas/task';

export function isReworked(task: Pick<Task, 'verdict'>): boolean {
  return task.verdict === 'rejected';
}

/** A reworked task as it was when it last went back. With `until`, the last time before that round. */
export function beforeRework(task: Task, log: EvidenceLog, until = Infinity): Task | undefined {
  if (!isReworked(task)) return undefined;
  return [...log.items, ...log.sentBack]
    .filter(({ round }) => round < until)
    .sort((a, b) => b.round - a.round)
    .flatMap(({ evidence }) => evidence)
    .find(({ id }) => id === task.id);
}
