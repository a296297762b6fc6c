import type { Role } from '@smart-home/domain/schemas/account';
import type { JobStatus } from '@smart-home/domain/schemas/job';
import type { Task, TaskStatus } from '@smart-home/domain/schemas/task';
import type { Tone } from './theme';

export interface StatusLook {
  label: string;
  tone: Tone;
}

export const JOB_STATUS: Record<JobStatus, StatusLook> = {
  unassigned: { label: 'Unassigned', tone: 'waiting' },
  scheduled: { label: 'Scheduled', tone: 'waiting' },
  in_progress: { label: 'In progress', tone: 'progress' },
  submitted: { label: 'Submitted', tone: 'submitted' },
  rejected: { label: 'Rejected', tone: 'failed' },
  approved: { label: 'Approved', tone: 'approved' },
  completed: { label: 'Completed', tone: 'done' },
};

export const TASK_STATUS: Record<TaskStatus, StatusLook> = {
  todo: { label: 'To do', tone: 'waiting' },
  done: { label: 'Done', tone: 'done' },
  blocked: { label: 'Blocked', tone: 'pending' },
  rejected: { label: 'Rejected', tone: 'failed' },
};

export const WAIVED: StatusLook = { label: 'Waived', tone: 'submitted' };

/** A waived task counts as done, but never reads as if its work had been. */
export function taskLook({ status, waiver }: Pick<Task, 'status' | 'waiver'>): StatusLook {
  return status === 'done' && waiver ? WAIVED : TASK_STATUS[status];
}

export const ON_HOLD: StatusLook = { label: 'On hold', tone: 'pending' };
export const SENT_BACK: StatusLook = { label: 'Sent back', tone: 'failed' };
export const WAITING_TO_SEND: StatusLook = { label: 'Waiting to send', tone: 'pending' };

export const ROLE_NAME: Record<Role, string> = { installer: 'Installer', manager: 'Manager', admin: 'Admin' };
