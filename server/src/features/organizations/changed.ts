import type { Tx } from '../../db/write';

/** After the commit, every open phone fetches the organization, its own member, the library and its lists. */
export function organizationChanged(tx: Tx, orgId: string): void {
  tx.afterCommit(({ realtime }) => realtime.toEveryone(orgId).emit('organization:updated', {}));
}

/** The same for the managers, who see the team, and for any members whom the change is about. */
export function teamChanged(tx: Tx, orgId: string, ...memberIds: string[]): void {
  tx.afterCommit(({ realtime }) => realtime.to(orgId, ...memberIds).emit('organization:updated', {}));
}
