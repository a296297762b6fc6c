import type { List } from '@smart-home/domain/schemas/fields';
import type { Job, JobDetail } from '@smart-home/domain/schemas/job';
import type { BlockedTask, JudgedReview } from '@smart-home/domain/schemas/qa';
import { useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { type PagedList, usePagedList } from '@/hooks/usePagedList';
import { api } from '@/services/http';
import { useQaProperty } from '@/stores/qa';

export function useQueue(): PagedList<Job> {
  return usePagedList('qa', '/qa/queue', useQaProperty());
}

export function useBlocked(): PagedList<BlockedTask> {
  return usePagedList('qa', '/qa/blocked', useQaProperty());
}

export function reviewQuery(jobId: string): UseQueryOptions<JobDetail> {
  return { queryKey: ['qa', 'review', jobId], queryFn: () => api.get<JobDetail>(`/jobs/${jobId}`) };
}

/** The decision before this round, with the evidence that it judged. A past decision never changes. */
export function useEarlierReview({ id, reviewRound }: Job): JudgedReview | undefined {
  return useQuery({
    queryKey: ['evidence', id, reviewRound],
    queryFn: () => api.get<List<JudgedReview>>(`/jobs/${id}/reviews`),
    enabled: reviewRound > 0,
    staleTime: Infinity,
  }).data?.items.find(({ round }) => round === reviewRound);
}
