import { todayJobs, type TodayJobs } from '@smart-home/domain/rules/today';
import type { JobDetail } from '@smart-home/domain/schemas/job';
import { useMemo } from 'react';
import { useToday } from './useSync';

export function useTodayJobs(jobs: JobDetail[], waitingIds: string[]): TodayJobs {
  const date = useToday();
  return useMemo(() => todayJobs(jobs, date, waitingIds), [jobs, date, waitingIds]);
}
