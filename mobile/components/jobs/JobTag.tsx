import type { Job } from '@smart-home/domain/schemas/job';
import type { ReactElement } from 'react';
import { Tag } from '@/components/ui/Tag';
import { JOB_STATUS, WAITING_TO_SEND } from '@/constants/statuses';
import { useSubmitUnsent } from '@/hooks/useSync';

/** A job's status. It does not claim "Submitted" until the server has the submission. */
export function JobTag({ job }: { job: Job }): ReactElement {
  return <Tag {...(useSubmitUnsent(job.id) ? WAITING_TO_SEND : JOB_STATUS[job.status])} />;
}
