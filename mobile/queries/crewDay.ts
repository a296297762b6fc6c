import type { Job } from '@smart-home/domain/schemas/job';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '@/services/http';
import { LIVE } from './client';
import { everyPage } from './paging';

/** Every job of the organization on one date. Today stays mounted under other screens, so it asks only in view. */
export function useJobsOfDay(scheduledDate: string, inView: boolean): UseQueryResult<Job[]> {
  return useQuery({
    queryKey: ['jobs', 'day', scheduledDate],
    queryFn: () => everyPage((page) => api('GET /jobs', { query: { ...{ scheduledDate }, ...page } })),
    enabled: inView,
    meta: LIVE,
  });
}
