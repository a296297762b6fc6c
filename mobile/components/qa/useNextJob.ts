import type { Job } from '@smart-home/domain/schemas/job';
import { useEffect } from 'react';
import { usePreloadedJob } from '@/queries/jobs';
import { useQaQueue } from '@/queries/qa';
import { useSyncStore } from '@/stores/sync';

/** The queue's order. */
const placeOf = ({ submittedAt, id }: Job): string => `${submittedAt} ${id}`;

/** The id of the unit after this one in the queue, or after the last, of the first. */
export function useNextJob(jobId: string): string | undefined {
  const { data: queue = [], total = 0, error, loadMore } = useQaQueue();
  const place = useSyncStore(({ jobs }) => jobs[jobId] && placeOf(jobs[jobId]));
  const hasMore = queue.length < total;
  // The queue may know of a submission that the phone's copy does not show yet.
  usePreloadedJob(place ? queue.find(({ id }) => id === jobId) : undefined);

  const nextId = useSyncStore(({ jobs }) => {
    if (place === undefined) return undefined;
    // The phone may know of a decision that the queue does not show yet.
    const waiting = queue.filter(({ id, version }) => {
      const held = jobs[id];
      return id !== jobId && !(held && held.version > version && held.status !== 'submitted');
    });
    return (waiting.find((job) => placeOf(job) > place) ?? (hasMore ? undefined : waiting[0]))?.id;
  });

  const isBeyond = place !== undefined && nextId === undefined && hasMore && !error;
  useEffect(() => {
    if (isBeyond) loadMore();
  }, [isBeyond, loadMore]);
  return nextId;
}
