import { isLastAdmin } from '@smart-home/domain/rules/leaving';
import type { Member, Role } from '@smart-home/domain/schemas/account';
import type { Tx } from '../../db/write';
import { errors } from '../../http/errors';
import { endInvitesFrom } from '../auth/invites';
import { teamChanged } from '../organizations/changed';
import { lockTeamAsAdmin } from '../organizations/queries';

export async function changeRole(tx: Tx, admin: Member, memberId: string, role: Role): Promise<void> {
  const team = await lockTeamAsAdmin(tx, admin);
  const member = team.find(({ id }) => id === memberId);
  if (!member) throw errors.notFound('member');
  if (member.role === role) return;
  if (isLastAdmin(member, team)) throw errors.lastAdmin();

  await tx.db.updateTable('members').set({ role }).where('id', '=', memberId).execute();
  await endInvitesFrom(tx, memberId);
  tx.afterCommit(({ realtime }) => realtime.followRole({ ...member, role }));
  teamChanged(tx, member.orgId, memberId);
}
