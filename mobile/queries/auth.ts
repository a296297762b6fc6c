import type { Health, InvitePreview } from '@smart-home/domain/schemas/account';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '@/services/http';
import { startSession } from '@/stores/session';
import type { Body } from './client';

/** What this server offers before sign-in. Undefined until it answers. */
export function useHealth(): Health | undefined {
  return useQuery({ queryKey: ['health'], queryFn: () => api('GET /health') }).data;
}

export function useInvitePreview(token: string, enabled: boolean): UseQueryResult<InvitePreview> {
  const queryFn = (): Promise<InvitePreview> => api('POST /auth/invite/preview', { body: { token } });
  return useQuery({ queryKey: ['invite', token], queryFn, enabled, staleTime: Infinity });
}

export const register = (body: Body<'POST /auth/register'>): Promise<void> =>
  startSession('POST /auth/register', { body });

export const signIn = (body: Body<'POST /auth/login'>): Promise<void> =>
  startSession('POST /auth/login', { body });

export const signInByLink = (token: string): Promise<void> =>
  startSession('POST /auth/magic-link/verify', { body: { token } });

export const acceptInvite = (body: Body<'POST /auth/invite/accept'>): Promise<void> =>
  startSession('POST /auth/invite/accept', { body });

export const requestLink = (email: string): Promise<unknown> =>
  api('POST /auth/magic-link', { body: { email } });
