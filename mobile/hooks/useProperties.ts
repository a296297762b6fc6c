import { LIMITS } from '@smart-home/domain/rules/limits';
import type { List } from '@smart-home/domain/schemas/fields';
import type { Property } from '@smart-home/domain/schemas/project';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '@/services/http';

export function useProperties(): UseQueryResult<Property[]> {
  return useQuery({
    queryKey: ['properties'],
    queryFn: async () => (await api.get<List<Property>>('/properties', { size: LIMITS.pageSize })).items,
  });
}
