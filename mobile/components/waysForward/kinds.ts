import { isWorkable } from '@smart-home/domain/rules/jobs';
import { unitName } from '@smart-home/domain/rules/wording';
import type { Job, JobDetail } from '@smart-home/domain/schemas/job';
import type { Task } from '@smart-home/domain/schemas/task';
import { NO_MOVE_IN } from '@/components/tasks/reasons';
import { declineRedo, sendBack, waive } from '@/queries/waysForward';

export type RuledTask = Pick<Task, 'id' | 'title' | 'blockReason' | 'redoRequest'>;

/** What a manager is about to do, as it stood when they chose to. */
export interface Ruling {
  kind: 'waive' | 'waiveMoveIn' | 'sendBack' | 'reopenMoveIn' | 'decline';
  job: Job;
  /** With several, the sheet asks which. */
  tasks: RuledTask[];
  /** Nothing else keeps the unit from QA. */
  isLastOpen?: boolean;
}

interface Kind {
  verb: string;
  field: string;
  missing: string;
  effect: (job: Job) => string;
  /** The words that the field starts with. */
  draft?: (task: RuledTask) => string | null | undefined;
  usual?: string[];
  done: string;
  /** It makes work, so the unit must have an installer. */
  reopens?: boolean;
  send: (
    task: { id: string; jobId: string },
    words: string,
    rest: { reviewRound: number; assigneeId?: string },
    key: string,
  ) => Promise<JobDetail>;
}

const WAIVE: Kind = {
  verb: 'Waive',
  field: 'Reason',
  missing: 'Say why it is waived',
  effect: () => 'It counts as done and reads “Waived”. Its work so far is kept, and the review shows it.',
  draft: ({ blockReason }) => blockReason,
  usual: ['Does not apply here', 'Done by others', 'Left for a later visit'],
  done: 'Waived',
  send: (task, reason, rest, key) => waive(task, { reason, ...rest }, key),
};

const SEND_BACK: Kind = {
  verb: 'Send back',
  field: 'Comment',
  missing: 'Say what to redo',
  effect: (job) =>
    `The installer sees this and redoes the task.${isWorkable(job) ? '' : ' The unit then needs QA again.'}`,
  reopens: true,
  draft: ({ redoRequest }) => redoRequest?.reason,
  done: 'Sent back',
  send: (task, comment, rest, key) => sendBack(task, { comment, ...rest }, key),
};

export const RULINGS: Record<Ruling['kind'], Kind> = {
  waive: WAIVE,
  waiveMoveIn: {
    ...WAIVE,
    effect: ({ status, unitLabel }) =>
      `${unitName(unitLabel)} is completed with no move-in${status === 'approved' ? '' : ' once QA approves it'}. Send the task back if a resident comes later.`,
    usual: NO_MOVE_IN,
  },
  sendBack: SEND_BACK,
  reopenMoveIn: {
    ...SEND_BACK,
    effect: () => 'The unit waits for a move-in again. Its QA approval stands.',
    usual: ['A resident is moving in'],
  },
  decline: {
    verb: 'Decline',
    field: 'Comment',
    missing: 'Say why it stays as it is',
    effect: () => 'The task stays done, and the installer sees this.',
    done: 'Declined to redo',
    send: (task, comment, rest, key) => declineRedo(task, { comment, ...rest }, key),
  },
};
