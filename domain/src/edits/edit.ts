import type { Actor } from '../rules/tasks';
import type { JobDetail } from '../schemas/job';
import { addPhoto } from './addPhoto';
import { askRedo } from './askRedo';
import { hold } from './hold';
import type { EditKind, Unstamped } from './kind';
import { removePhoto } from './removePhoto';
import { start } from './start';
import { submit } from './submit';
import { task } from './task';
import { troubleshoot } from './troubleshoot';

const KINDS = { start, submit, task, addPhoto, removePhoto, troubleshoot, hold, askRedo };

/** Everything that an installer can do to a job with no connection. */
export type Edit = Parameters<(typeof KINDS)[keyof typeof KINDS]['apply']>[1];
export type Intent = Unstamped<Edit>;

export function kindOf({ kind }: Pick<Edit, 'kind'>): EditKind<Edit> {
  return KINDS[kind];
}

/** The phone runs this to answer a tap, and the server to decide. */
export function applyEdit(job: JobDetail, edit: Edit, actor: Actor): JobDetail {
  return kindOf(edit).apply(job, edit, actor);
}

export function taskIdOf(edit: Edit | Intent): string | undefined {
  return 'taskId' in edit ? edit.taskId : undefined;
}
