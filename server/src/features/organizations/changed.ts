import type { Tx } from '../../db/write';

/** After the commit, every open phone fetches the organization, its own member, the library and its lists. */
export function organizationChanged(tx: Tx, orgId: string): void {
  tx.afterCommit(({ realtime }) => realtime.toEveryone(orgId).emit('organization:updated', {}));
}
