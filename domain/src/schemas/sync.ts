import * as z from 'zod';
import { memberSchema, organizationSchema } from './account';
import { id } from './fields';
import { jobDetailSchema, type JobStatus } from './job';
import type { Pairing } from './pairing';
import { templateSchema } from './template';
import { guideSchema } from './troubleshoot';

export const syncInput = z.object({
  /** The version of each job that the phone holds, by job id. */
  known: z.record(id, z.int()).default({}),
});

/** All that a phone keeps for working offline. */
export const syncSchema = z.object({
  member: memberSchema,
  organization: organizationSchema,
  /** The member's own jobs that are unfinished or dated today. */
  jobIds: z.array(z.string()),
  /** Those of them that the phone lacks, or holds in another version. */
  jobs: z.array(jobDetailSchema),
  guides: z.array(guideSchema),
  /** Empty for installers. */
  templates: z.array(templateSchema),
});
export type Sync = z.infer<typeof syncSchema>;

/** Socket events name what changed and carry no content; the app fetches what it needs. */
export interface ServerEvents {
  'job:updated': (event: { jobId: string; projectId: string; status: JobStatus; version: number }) => void;
  'qa:submitted': (event: { jobId: string }) => void;
  'pairing:updated': (event: {
    jobId: string;
    taskId: string;
    pairingId: string;
    state: Pairing['state'];
  }) => void;
}
