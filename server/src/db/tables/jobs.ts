import type { HistoryEntry } from '@smart-home/domain/schemas/history';
import type { JobStatus } from '@smart-home/domain/schemas/job';
import type { Review } from '@smart-home/domain/schemas/review';
import type { TaskStatus } from '@smart-home/domain/schemas/task';
import type { TaskType } from '@smart-home/domain/schemas/taskDefinition';
import type { TroubleshootLog } from '@smart-home/domain/schemas/troubleshoot';
import type { Flag, Json } from './values';

export interface JobTables {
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
    tasksBlocked: number;
    hold: Json | null;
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
    instructions: string;
    type: TaskType;
    config: Json;
    status: TaskStatus;
    result: Json | null;
    blockReason: string | null;
    verdict: Review['outcome'] | null;
    qaComment: string | null;
    waiver: string | null;
    redoRequest: Json | null;
    completedBy: string | null;
    completedAt: string | null;
    updatedAt: string;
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
  /** A task as it was when a manager sent it back. */
  sentBack: { jobId: string; round: number; evidence: Json };
  history: Omit<HistoryEntry, 'memberName'> & { jobId: string; position: number };
}
