import type { Role } from '@smart-home/domain/schemas/account';
import type { JobStatus } from '@smart-home/domain/schemas/job';
import type { MoveInStatus } from '@smart-home/domain/schemas/moveIn';
import type { Pairing } from '@smart-home/domain/schemas/pairing';
import type { ProjectStatus, Property } from '@smart-home/domain/schemas/project';
import type { Review } from '@smart-home/domain/schemas/review';
import type { TaskStatus } from '@smart-home/domain/schemas/task';
import type { TaskType } from '@smart-home/domain/schemas/taskDefinition';
import type { TroubleshootLog } from '@smart-home/domain/schemas/troubleshoot';
import type { Generated, Kysely } from 'kysely';

// Both databases hold the same plain values: times and dates as ISO text, JSON as text, booleans as 0 or 1.
type Flag = 0 | 1;
type Json = string;

export interface Tables {
  organizations: {
    id: string;
    name: string;
    timeZone: string;
    /** Encrypted. Null until the organization is linked. */
    platformKey: string | null;
    platformDemo: Generated<Flag>;
    /** Unique, so that of two simultaneous first registrations only one succeeds. */
    founding: 1 | null;
    createdAt: string;
  };
  users: { id: string; email: string; passwordHash: string };
  members: {
    id: string;
    orgId: string;
    userId: string;
    displayName: string;
    email: string;
    role: Role;
    active: Flag;
  };
  sessions: {
    id: string;
    tokenHash: string;
    nextTokenHash: string | null;
    memberId: string;
    expiresAt: string;
  };
  invites: {
    id: string;
    orgId: string;
    email: string;
    role: Role;
    tokenHash: string;
    invitedBy: string;
    emailed: Generated<Flag>;
    expiresAt: string;
  };
  signInLinks: { tokenHash: string; memberId: string; expiresAt: string };
  attempts: { key: string; count: number; expiresAt: string };
  deletionRequests: { id: string; userId: string; requestedAt: string; state: 'open' | 'done' };
  idempotencyKeys: { memberId: string; key: string; fingerprint: string; outcome: Json; expiresAt: string };
  properties: Property;
  projects: {
    id: string;
    orgId: string;
    propertyId: string;
    name: string;
    deadline: string;
    status: ProjectStatus;
    jobsTotal: number;
    jobsCompleted: number;
    createdAt: string;
  };
  jobs: {
    id: string;
    orgId: string;
    projectId: string;
    propertyId: string;
    unitLabel: string;
    unitSortKey: string;
    platformUnitId: string | null;
    assigneeId: string | null;
    /** Empty when the job has no date, because the two databases sort NULL differently. */
    day: string;
    status: JobStatus;
    notes: string;
    reviewRound: number;
    tasksDone: number;
    tasksTotal: number;
    submittedAt: string | null;
    completedAt: string | null;
    updatedAt: string;
    version: number;
  };
  jobTallies: {
    orgId: string;
    /** An organization's id or an assignee's. */
    scope: string;
    day: string;
    propertyId: string;
    status: JobStatus;
    total: number;
  };
  tasks: {
    id: string;
    jobId: string;
    position: number;
    title: string;
    type: TaskType;
    config: Json;
    status: TaskStatus;
    result: Json | null;
    blockReason: string | null;
    verdict: Review['outcome'] | null;
    qaComment: string | null;
    completedBy: string | null;
    completedAt: string | null;
    updatedAt: string;
  };
  photos: {
    id: string;
    jobId: string;
    taskId: string;
    position: number;
    takenAt: string;
    uploadState: 'pending' | 'uploaded';
    /** The round in which it was last announced. */
    reviewRound: number;
    /** Names the stored photo and its thumbnail. */
    file: string | null;
    /** A review saw it, so its file outlives its removal. */
    judged: Generated<Flag>;
    removedAt: string | null;
  };
  pairings: Pairing & {
    jobId: string;
    orgId: string;
    /** Orders a task's pairings. */
    attempt: number;
    requestedBy: string;
    /** The serial in one spelling. Null for a masked code, which names no device. */
    deviceKey: string | null;
    /** The label had a secret part, which the platform's messages might quote. */
    hasSecret: Flag;
    /** The installer confirmed that the device was moved from another task. */
    moved: Flag;
    /** The platform may yet report success, even after the attempt has timed out. */
    awaited: Flag;
    /** Its device is the one that satisfies the task now. */
    holdsDevice: Flag;
  };
  troubleshootLogs: Omit<TroubleshootLog, 'stepsTried'> & {
    jobId: string;
    position: number;
    stepsTried: Json;
  };
  reviews: Omit<Review, 'reviewerName' | 'ownJob' | 'verdicts'> & {
    jobId: string;
    ownJob: Flag;
    verdicts: Json;
    /** The tasks as they were judged, without members' names. */
    evidence: Json;
  };
  moveIns: MoveInStatus & {
    jobId: string;
    /** Orders a job's move-ins. */
    attempt: number;
    firstName: string;
    lastName: string;
    email: string | null;
    phone: string | null;
    /** The platform's words. They can name the resident, so they stay out of `message`, which phones cache. */
    refusal: string | null;
    requestedBy: string;
    requestedAt: string;
  };
  templates: { id: string; orgId: string; name: string; createdBy: string; updatedAt: string };
  templateTasks: {
    id: string;
    templateId: string;
    position: number;
    title: string;
    type: TaskType;
    config: Json;
  };
  guides: { id: string; orgId: string; deviceCategory: string | null; title: string; steps: Json };
}

export type Db = Kysely<Tables>;
