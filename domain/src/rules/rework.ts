import type { EvidenceLog } from '../schemas/qa';
import type { Task } from '../schemas/task';
import { reopen } from './tasks';

/** A done task, returned to its installer by a review or a send-back. */
export function forRework(task: Task, qaComment: string | null, now: string): Task {
  // A pairing's text says what was fixed last time, so the next rework starts without it.
  const result = task.type === 'pairing' ? null : task.result;
  return reopen({ ...task, result, qaComment }, now);
}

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
