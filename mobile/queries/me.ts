import type { DeletionOutcome } from '@smart-home/domain/schemas/account';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '@/services/http';
import { type Body, invalidate } from './client';

const OUTCOME = 'deletionOutcome';

export function useDeletionOutcome(): UseQueryResult<{ outcome: DeletionOutcome }> {
  return useQuery({ queryKey: [OUTCOME], queryFn: () => api('GET /me/deletion-outcome'), gcTime: 0 });
}

/** Refused if the team has changed since `outcome` was read, so a failure reads it again. */
export async function requestDeletion(outcome: DeletionOutcome): Promise<void> {
  try {
    await api('POST /me/deletion-requests', { body: { outcome } });
  } catch (error) {
    void invalidate(OUTCOME);
    throw error;
  }
}

export const setPassword = (body: Body<'PUT /me/password'>): Promise<unknown> =>
  api('PUT /me/password', { body });
