import * as z from 'zod';
import { DIGEST_GROUPS } from '../rules/digest';
import { MOST_RECEIPTS, SYNC_PAGE } from '../rules/offline';
import { memberSchema, organizationSchema } from './account';
import { id } from './fields';
import { jobDetailSchema, jobSchema, type JobStatus } from './job';
import type { Pairing } from './pairing';
import { templateSchema } from './template';
import { guideSchema } from './troubleshoot';

export const syncInput = z.object({
  /** `digestOf` the member's own jobs on the phone, which then fetches those that differ in pages. */
  digest: z.int().optional(),
  /** For a client that sends no digest: the version of each job that it holds, by job id. */
  known: z.record(id, z.int()).default({}),
  /** From the reply that last brought guides and templates. */
  libraryDigest: z.string().max(64).optional(),
  /** Ids of edits, uploaded photos, pairings and move-ins that the server has taken from this phone. */
  acknowledged: z.array(id).max(MOST_RECEIPTS).default([]),
});

/** What a phone lacks for working offline. */
export const syncSchema = z.object({
  /** The member's own jobs that are unfinished or dated today, most urgent first. Left out if `digest` fits. */
  jobIds: z.array(z.string()).optional(),
  /** The `revisionOf` each of them. */
  revisions: z.array(z.string()).optional(),
  /** Those of them that `known` lacks, or has in another version. Empty if a digest was sent. */
  jobs: z.array(jobDetailSchema),
  /** They did not all fit. Ask again, with these in `known`. */
  more: z.boolean().optional(),
  libraryDigest: z.string(),
  /** These four are left out if `libraryDigest` fits. Installers get no templates. */
  member: memberSchema.optional(),
  organization: organizationSchema.optional(),
  guides: z.array(guideSchema).optional(),
  templates: z.array(templateSchema).optional(),
  /** Those of `acknowledged` that the server does not know, as after a restore. */
  forgotten: z.array(z.string()),
});

export const syncJobsInput = z.object({ jobIds: z.array(id).max(SYNC_PAGE) });

export const listChangesInput = z.object({ digests: z.array(z.int()).length(DIGEST_GROUPS) });

export const listChangesSchema = z.object({
  /** The groups whose digest differs. */
  groups: z.array(z.int()),
  /** All the jobs of those groups; null when they are more than a page, and the list is better read again. */
  items: z.array(jobSchema).nullable(),
});

/** Socket events name what changed and carry no content; the app fetches what it needs. */
export interface ServerEvents {
  'job:updated': (event: {
    jobId: string;
    projectId: string;
    status: JobStatus;
    version: number;
    assigneeId: string | null;
    /** Only ticks, text or photos changed, so every list is as it was. */
    draft?: true;
  }) => void;
  /** Its settings, team, guides or platform link. */
  'organization:updated': (event: Record<string, never>) => void;
  'qa:submitted': (event: { jobId: string }) => void;
  'pairing:updated': (event: {
    jobId: string;
    taskId: string;
    pairingId: string;
    state: Pairing['state'];
  }) => void;
}
