import type { Health } from '@smart-home/domain/schemas/account';
import { useQuery } from '@tanstack/react-query';
import { api } from '@/services/http';

/** What this server offers before sign-in. Undefined until it answers. */
export function useHealth(): Health | undefined {
  return useQuery({ queryKey: ['health'], queryFn: () => api.get<Health>('/health') }).data;
}
