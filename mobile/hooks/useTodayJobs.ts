import { jobsInView } from '@smart-home/domain/rules/views';
import type { JobDetail } from '@smart-home/domain/schemas/job';
import { useMemo } from 'react';
import { useToday } from './useSync';

export interface TodayJobs {
  today: JobDetail[];
  attention: JobDetail[];
}

export function useTodayJobs(jobs: JobDetail[]): TodayJobs {
  const date = useToday();
  return useMemo(
    () => ({ today: jobsInView(jobs, 'today', date), attention: jobsInView(jobs, 'attention', date) }),
    [jobs, date],
  );
}
