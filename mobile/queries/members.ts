import type { Invite, Member, PendingInvite, Role } from '@smart-home/domain/schemas/account';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Option } from '@/components/ui/Chips';
import { api } from '@/services/http';
import { type Body, invalidate, LIVE, queryClient } from './client';
import { everyPage, type PagedList, usePagedList } from './paging';

/** The reply waits for the mail server. */
const INVITE_TIMEOUT_MS = 30_000;

export function useMembers(): PagedList<Member> {
  return usePagedList(['members'], (query) => api('GET /members', { query }), LIVE);
}

/** Every member, as a choice. Two with one name are told apart by their emails. */
export function useAssignees(): UseQueryResult<Option<string>[]> {
  return useQuery({
    queryKey: ['members', 'assignees'],
    queryFn: async () => {
      const members = await everyPage((query) => api('GET /members', { query }));
      const isShared = (name: string): boolean =>
        members.filter(({ displayName }) => displayName === name).length > 1;
      return members.map(({ id, displayName, email }) => ({
        value: id,
        label: isShared(displayName) ? `${displayName} (${email})` : displayName,
      }));
    },
  });
}

export function usePendingInvites(): UseQueryResult<PendingInvite[]> {
  return useQuery({
    queryKey: ['members', 'invites'],
    queryFn: () => everyPage((query) => api('GET /invites', { query })),
    meta: LIVE,
  });
}

/** Ends once the team's lists show the change. A refusal often means that they were out of date. */
async function changingTeam<Reply>(call: Promise<Reply>): Promise<Reply> {
  const reply = await call.catch((error: unknown) => {
    void invalidate('members');
    throw error;
  });
  await invalidate('members');
  return reply;
}

export const inviteMember = (body: Body<'POST /invites'>): Promise<Invite> =>
  changingTeam(api('POST /invites', { body, timeoutMs: INVITE_TIMEOUT_MS }));

export const cancelInvite = (id: string, idempotencyKey: string): Promise<unknown> =>
  changingTeam(api('DELETE /invites/:id', { id, idempotencyKey }));

export const changeRole = (id: string, role: Role): Promise<Member> =>
  changingTeam(api('PATCH /members/:id', { id, body: { role } }));

export async function removeMember(id: string): Promise<void> {
  await api('DELETE /members/:id', { id });
  // Their name is in job lists and reviews too.
  await queryClient.invalidateQueries();
}
