import { isMoveIn } from '@smart-home/domain/rules/taskTypes';
import type { Task } from '@smart-home/domain/schemas/task';
import { askRedo, editTask, holdJob } from '@/services/edits';
import type { DraftPlace } from '@/stores/drafts';

/** One of the sheets in which an installer says why something cannot go as planned. */
export interface ReasonForm {
  title: string;
  place: DraftPlace;
  usual: string[];
  field: string;
  hint: string;
  missing: string;
  action: string;
  save: (reason: string) => void;
}

type Named = Pick<Task, 'id' | 'jobId' | 'title'>;

export function draftPlace(form: DraftPlace['form'], name: string, { id, jobId, title }: Named): DraftPlace {
  return { form, jobId, taskId: id, heading: `${name}: ${title}` };
}

export const NO_MOVE_IN = ['Vacant', 'Already occupied'];

export const blockForm = (task: Named & Pick<Task, 'type'>): ReasonForm => ({
  title: 'Mark blocked',
  place: draftPlace('block', 'Mark blocked', task),
  usual: isMoveIn(task)
    ? NO_MOVE_IN
    : ['Does not apply here', 'Part missing', 'Device faulty', 'No power or network', 'Cannot get to it'],
  field: 'Reason',
  hint: 'Managers see this in the QA Queue. Your work on the task is kept.',
  missing: 'Say why the task is blocked',
  action: 'Save blocker',
  save: (blockReason) => editTask(task.jobId, task.id, { status: 'blocked', blockReason }),
});

export const redoForm = (task: Named): ReasonForm => ({
  title: 'Ask to redo',
  place: draftPlace('redo', 'Ask to redo', task),
  usual: ['Wrong device', 'Dead device', 'Wrong photos', 'Done by mistake'],
  field: 'Reason',
  hint: 'The task stays done until a manager sends it back.',
  missing: 'Say why it needs redoing',
  action: 'Send request',
  save: (reason) => askRedo(task.jobId, task.id, reason),
});

export const holdForm = (jobId: string): ReasonForm => ({
  title: 'Can’t do this unit',
  place: { form: 'hold', jobId, heading: 'Can’t do this unit' },
  usual: ['Nobody home', 'Entry refused', 'No key', 'Unsafe'],
  field: 'Note',
  hint: 'Managers see this, and can give the unit a new date.',
  missing: 'Say why the unit cannot be done',
  action: 'Put on hold',
  save: (reason) => holdJob(jobId, reason),
});
