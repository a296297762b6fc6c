import type { Job } from '../schemas/job';

export type Revised = Pick<Job, 'id' | 'version' | 'updatedAt'>;

/** A project's jobs are compared in this many groups, so that one change costs one group. */
export const DIGEST_GROUPS = 128;

/** Names one state of a job. A restored server counts the same versions again, so the time is part of it. */
export function revisionOf({ version, updatedAt }: Revised): string {
  return `${version}@${updatedAt}`;
}

/** Equal for the same jobs in the same states, in any order. */
export function digestOf(jobs: Revised[]): number {
  return jobs.reduce((sum, job) => (sum + hash(revisionOf(job) + job.id)) >>> 0, 0);
}

export function groupOf({ id }: Pick<Job, 'id'>): number {
  return hash(id) % DIGEST_GROUPS;
}

export function groupDigests(jobs: Revised[]): number[] {
  const groups = Array.from({ length: DIGEST_GROUPS }, (): Revised[] => []);
  for (const job of jobs) groups[groupOf(job)]?.push(job);
  return groups.map(digestOf);
}

/** FNV-1a. Phones have no quick synchronous hash of their own. */
function hash(text: string): number {
  let value = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1) {
    value = Math.imul(value ^ text.charCodeAt(index), 0x01000193);
  }
  return value >>> 0;
}
