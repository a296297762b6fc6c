import type { Member, Organization } from '@smart-home/domain/schemas/account';
import { type Edit, taskIdOf } from '@smart-home/domain/edits/edit';
import type { JobDetail } from '@smart-home/domain/schemas/job';
import type { Template } from '@smart-home/domain/schemas/template';
import type { Guide } from '@smart-home/domain/schemas/troubleshoot';
import type { SaveState } from './disk';
import type { FailureCode } from './requestError';

export interface Account {
  member: Member;
  organization: Organization;
}

export type SessionState =
  | {
      state: 'loading' | 'signedOut';
      member: null;
      organization: null;
      /** Why the server ended the membership. */
      reason?: string;
    }
  | ({ state: 'signedIn'; reason?: undefined } & Account);

export interface Reason {
  code: FailureCode;
  message: string;
}

/** An edit that the server has not accepted yet. */
export interface QueuedEdit {
  /** Also the idempotency key, so an id always means the same edit. */
  id: string;
  order: number;
  jobId: string;
  edit: Edit;
  madeAt: string;
  /** Copied here, because set-aside work can outlive the phone's copy of its job. */
  unitLabel: string;
  taskTitle?: string;
  /** Why it was refused. It is not sent again until the installer retries it. */
  setAside?: Reason;
  /** A Done that was tapped online, trusting that its photos were about to arrive. */
  expectsUploads?: boolean;
}

export interface Library {
  guides: Guide[];
  templates: Template[];
  /** The server sends them again only when its own differs. */
  digest?: string;
}

export interface SyncState extends Omit<Library, 'digest'> {
  /** What screens show: the server's copies with the waiting edits on top. */
  jobs: Record<string, JobDetail>;
  /** Oldest first. */
  queue: QueuedEdit[];
  /** Why a job's queue is waiting to try again, by job id. */
  stalled: Record<string, string>;
  /** Ids of the edits that Undo can still take back, oldest first. */
  undoable: string[];
  /** The photo that is on its way. */
  upload: { photoId: string; percent: number } | null;
  firstSync: 'loading' | 'failed' | 'done';
}

export const EMPTY_STATE: SyncState = {
  jobs: {},
  queue: [],
  stalled: {},
  undoable: [],
  upload: null,
  guides: [],
  templates: [],
  firstSync: 'loading',
};

export interface DeviceState {
  online: boolean;
  /** Timers may not run then, so nothing is put off. */
  inBackground: boolean;
  saveState: SaveState;
}

export const isWaiting = (queued: QueuedEdit): boolean => !queued.setAside;

/** The part of a job's work that belongs to no task, such as its Submit. */
export const WHOLE_JOB = 'job';

export const partOf = ({ edit }: QueuedEdit): string => taskIdOf(edit) ?? WHOLE_JOB;

/** The photo whose file the phone keeps for this edit. */
export const photoIdOf = ({ edit }: QueuedEdit): string | undefined =>
  edit.kind === 'addPhoto' ? edit.id : undefined;
