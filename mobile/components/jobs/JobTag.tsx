import type { Job } from '@smart-home/domain/schemas/job';
import type { ReactElement } from 'react';
import { Tag } from '@/components/ui/Tag';
import { JOB_STATUS, WAITING_TO_SEND } from '@/constants/statuses';
import { useUnsent } from '@/hooks/useWork';

/** A job's status. It does not claim "Submitted" until the server has the submission. */
export function JobTag({ job }: { job: Job }): ReactElement {
  return <Tag {...(useUnsent(job.id).submit ? WAITING_TO_SEND : JOB_STATUS[job.status])} />;
}
