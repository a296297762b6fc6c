import type { ReactElement } from 'react';
import { NotLoaded } from '@/components/ui/Loaded';
import { Pane } from '@/components/ui/Screen';
import { useOpenJob } from '@/hooks/useSync';
import { usePreloadedJob } from '@/queries/jobs';
import { useQaQueue } from '@/queries/qa';
import { ReviewForm } from './ReviewForm';
import { ReviewResult } from './ReviewResult';

/** One job's review, or its result once anyone has decided. */
export function ReviewPane({
  jobId,
  onOpen,
}: {
  jobId: string;
  onOpen: (jobId: string) => void;
}): ReactElement {
  const { job, error, retry } = useOpenJob(jobId);
  const queue = useQaQueue().data;
  const next = queue?.find(({ id }) => id !== jobId);
  // The queue may know of a submission that the phone's copy does not show yet.
  usePreloadedJob(job && queue?.find(({ id }) => id === jobId));
  usePreloadedJob(next);

  if (!job) {
    return (
      <Pane>
        <NotLoaded error={error} refetch={retry} />
      </Pane>
    );
  }
  if (job.status === 'submitted') return <ReviewForm key={job.reviewRound} job={job} />;
  return <ReviewResult job={job} onNext={next && (() => onOpen(next.id))} />;
}
