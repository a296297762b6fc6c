import { useQuery, useQueryClient } from '@tanstack/react-query';
import { type ReactElement, useEffect } from 'react';
import { NotLoaded } from '@/components/ui/Loaded';
import { Pane } from '@/components/ui/Screen';
import { reviewQuery, useQueue } from './queries';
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
  const { data: job, error, refetch } = useQuery(reviewQuery(jobId));
  const nextId = useQueue().data?.find(({ id }) => id !== jobId)?.id;

  // Fetched while this one is being judged, so that "Next job" opens at once.
  const client = useQueryClient();
  useEffect(() => {
    if (nextId) void client.prefetchQuery(reviewQuery(nextId));
  }, [client, nextId]);

  if (!job) {
    return (
      <Pane>
        <NotLoaded error={error} refetch={refetch} />
      </Pane>
    );
  }
  if (job.status === 'submitted') return <ReviewForm key={job.reviewRound} job={job} />;
  return <ReviewResult job={job} onNext={nextId ? () => onOpen(nextId) : undefined} />;
}
