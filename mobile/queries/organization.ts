import { sync } from '@/services/device';
import { api } from '@/services/http';
import { type Body, queryClient } from './client';

export async function changeOrganization(body: Body<'PATCH /organization'>): Promise<void> {
  await api('PATCH /organization', { body });
  // The phone's copy of the organization comes with a sync, and every list depends on its today.
  await Promise.all([sync.forMember()?.pull(), queryClient.invalidateQueries()]);
}
