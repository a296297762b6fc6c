import { matchesSearch, readSearch } from '@smart-home/domain/rules/search';
import { jobsInView } from '@smart-home/domain/rules/views';
import type { Job, JobStatus } from '@smart-home/domain/schemas/job';
import { useMemo } from 'react';
import { useMyJobs, useOnline, useToday } from '@/hooks/useSync';
import { useJobs } from '@/queries/jobs';
import type { PagedList } from '@/queries/paging';
import { useProperties } from '@/queries/projects';

export interface ScheduleFilter {
  view: 'upcoming' | 'past';
  propertyId?: string;
  status?: JobStatus;
  search?: string;
}

/** The server's pages, with the phone's own copies on top. Offline it is whatever the phone holds. */
export function useSchedule({ view, propertyId, status, search }: ScheduleFilter): PagedList<Job> {
  const list = useJobs({ view, propertyId, status, search });
  const mine = useMyJobs();
  const online = useOnline();
  const today = useToday();
  const fetched = list.data;

  const data = useMemo(() => {
    if (online && !fetched) return undefined;
    const jobs = new Map(fetched?.map((job) => [job.id, job]));
    for (const job of mine) {
      const listed = jobs.get(job.id);
      if (listed ? job.version >= listed.version : !online) jobs.set(job.id, job);
    }
    if (online) return [...jobs.values()];
    const wanted = readSearch(search ?? '', today);
    return jobsInView([...jobs.values()], view, today).filter(
      (job) =>
        (!propertyId || job.propertyId === propertyId) &&
        (!status || job.status === status) &&
        matchesSearch(job, wanted),
    );
  }, [fetched, mine, online, propertyId, search, status, today, view]);

  return { ...list, data, loadMore: () => online && list.loadMore() };
}

/** The properties to filter by; without the server's list, those of the cached jobs. */
export function useScheduleProperties(): { id: string; name: string }[] {
  const cached = new Map(useMyJobs().map((job) => [job.propertyId, job.propertyName]));
  return useProperties().data ?? [...cached].map(([id, name]) => ({ id, name }));
}
