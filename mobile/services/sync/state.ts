import type { Member, Organization } from '@smart-home/domain/schemas/account';
import type { Edit } from '@smart-home/domain/edits/edit';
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
  { state: 'loading' | 'signedOut'; member: null; organization: null } | ({ state: 'signedIn' } & Account);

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
}

export interface SyncState extends Library {
  /** What screens show: the server's copies with the waiting edits on top. */
  jobs: Record<string, JobDetail>;
  /** Oldest first. */
  queue: QueuedEdit[];
  /** Why a job's queue is waiting to try again, by job id. */
  stalled: Record<string, string>;
  firstSync: 'loading' | 'failed' | 'done';
}

export const EMPTY_STATE: SyncState = {
  jobs: {},
  queue: [],
  stalled: {},
  guides: [],
  templates: [],
  firstSync: 'loading',
};

export interface DeviceState {
  online: boolean;
  saveState: SaveState;
}

export const isWaiting = (queued: QueuedEdit): boolean => !queued.setAside;
