import type { JobDetail } from '@smart-home/domain/schemas/job';
import { refreshJob, storeJob } from '@/services/edits';
import { markListsStale } from '@/services/staleLists';

/**
 * Stores the job that a call answers with. After a failure the job is fetched again: someone else may have acted
 * first, or only the reply was lost.
 */
export async function changed(jobId: string, reply: Promise<JobDetail>): Promise<JobDetail> {
  try {
    storeJob(await reply);
    return await reply;
  } catch (error) {
    await refreshJob(jobId);
    throw error;
  } finally {
    markListsStale();
  }
}
