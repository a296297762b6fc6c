import { assigned } from '@smart-home/domain/rules/assigning';
import { isFutureJob, isLastAdmin } from '@smart-home/domain/rules/leaving';
import { FORMER_MEMBER } from '@smart-home/domain/rules/wording';
import type { Tx } from '../../db/write';
import { errors } from '../../http/errors';
import { endInvitesFrom } from '../auth/invites';
import { lockUnfinishedJobs } from '../jobs/access';
import { recordChanges } from '../jobs/changes';
import { touchJobsNaming } from '../jobs/mentions';
import { teamChanged } from '../organizations/changed';
import { lockTeamAsAdmin, type Teammate } from '../organizations/queries';

/** A removed member cannot sign in to ask for deletion, so their name and email go now. */
export async function removeMember(tx: Tx, admin: Teammate, memberId: string, today: string): Promise<void> {
  const team = await lockTeamAsAdmin(tx, admin);
  const member = team.find(({ id }) => id === memberId);
  if (member && isLastAdmin(member, team)) throw errors.lastAdmin();
  if (member) {
    await endMembership(tx, member, today);
    return eraseAccount(tx, member.userId);
  }
  const removedEarlier = await tx.db
    .selectFrom('members')
    .select('id')
    .where((eb) => eb.and({ id: memberId, orgId: admin.orgId }))
    .executeTakeFirst();
  if (!removedEarlier) throw errors.notFound('member');
}

/** Ends every way in, and hands the member's unfinished jobs back. The team must be locked. */
export async function endMembership(tx: Tx, member: Teammate, today: string): Promise<void> {
  await tx.db.updateTable('members').set({ active: 0 }).where('id', '=', member.id).execute();
  await endInvitesFrom(tx, member.id);
  for (const table of ['signInLinks', 'knownAddresses'] as const)
    await tx.db.deleteFrom(table).where('memberId', '=', member.id).execute();
  tx.afterCommit(({ realtime }) => realtime.disconnect(member.id));
  teamChanged(tx, member.orgId);
  await releaseJobs(tx, member, today);
  await touchJobsNaming(tx, member.orgId, member.id, today);
}

/** The member's row stays, without name or email, because job records point to it. */
export async function eraseAccount(tx: Tx, userId: string): Promise<void> {
  await tx.db.deleteFrom('users').where('id', '=', userId).execute();
  await tx.db
    .updateTable('members')
    .set({ displayName: FORMER_MEMBER, email: '' })
    .where('userId', '=', userId)
    .execute();
}

async function releaseJobs(tx: Tx, { id, orgId }: Teammate, today: string): Promise<void> {
  const future = (await lockUnfinishedJobs(tx, id)).filter((job) => isFutureJob(job, today));
  const changes = future.map((job) => ({
    before: job,
    after: assigned(job, { assigneeId: null, scheduledDate: job.scheduledDate }),
  }));
  await recordChanges(tx, orgId, changes);
}
