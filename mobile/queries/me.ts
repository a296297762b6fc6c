import type { DeletionOutcome } from '@smart-home/domain/schemas/account';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '@/services/http';
import { hasStatus } from '@/services/sync/requestError';
import { type Body, invalidate, queryClient } from './client';

const OUTCOME = 'deletionOutcome';
const PASSWORD = 'password';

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

export function usePasswordRule(): UseQueryResult<{ needsCurrent: boolean }> {
  return useQuery({ queryKey: [PASSWORD], queryFn: () => api('GET /me/password'), gcTime: 0 });
}

export async function setPassword(body: Body<'PUT /me/password'>): Promise<void> {
  try {
    await api('PUT /me/password', { body });
  } catch (error) {
    // The minutes after a sign-in by link can run out while the form is open.
    if (hasStatus(error, 422)) queryClient.setQueryData([PASSWORD], { needsCurrent: true });
    throw error;
  }
}
