import type { List } from '@smart-home/domain/schemas/fields';
import { useQuery } from '@tanstack/react-query';
import { api } from '@/services/http';

export function useQaCount(enabled: boolean): number | undefined {
  const queryFn = (): Promise<List<unknown>> => api.get('/qa/queue', { size: 1 });
  return useQuery({ queryKey: ['qa', 'count'], queryFn, enabled }).data?.total;
}
