import { declinedRedo } from '@smart-home/domain/rules/redo';
import type { Task } from '@smart-home/domain/schemas/task';
import { taskLook } from '@/constants/statuses';
import type { Tone } from '@/constants/theme';
import type { TaskProps } from './runner';

export interface Remark {
  title: string;
  words: string;
  tone: Tone;
}

/** What someone has said about a task's present state. QA's comment is shown apart. */
export function remarksOn({ job, task }: TaskProps): Remark[] {
  const { blockReason, waiver, redoRequest } = task;
  const { tone } = taskLook(task);
  const declined = declinedRedo(job, task);
  const remarks: (Remark | '' | null | undefined)[] = [
    blockReason && { title: 'Why it is blocked', words: blockReason, tone },
    waiver && { title: 'Why it is waived', words: waiver, tone },
    redoRequest && { title: 'Asked to redo', words: redoRequest.reason, tone: 'pending' },
    declined && {
      title: `${declined.memberName} declined the redo`,
      words: declined.reason,
      tone: 'progress',
    },
    pairingEnd(task),
  ];
  return remarks.flatMap((remark) => remark || []);
}

/** Why a task has no device from its last pairing, where that is no failure. */
function pairingEnd({ pairings, status }: Task): Remark | undefined {
  const { cause, serial, message } = pairings.at(-1) ?? {};
  if (!cause || !message) return undefined;
  if (cause === 'cancelled') {
    const isOpen = status === 'todo' || status === 'rejected';
    return isOpen ? { title: `Not paired: ${serial}`, words: message, tone: 'progress' } : undefined;
  }
  const title = cause === 'removed' ? 'Its device was taken off' : 'Its device was moved away';
  return { title, words: message, tone: 'pending' };
}
