import { isFutureJob, isLastAdmin } from '@smart-home/domain/rules/leaving';
import { FORMER_MEMBER } from '@smart-home/domain/rules/wording';
import { endSessions } from '../auth/sessions';
import type { Tx } from '../../db/write';
import { errors } from '../../http/errors';
import { assignJobs } from '../jobs/assign';
import { recordChanges } from '../jobs/changes';
import { selectJobs, toJob } from '../jobs/rows';
import { lockTeam, type Teammate } from './queries';

/** A removed member cannot sign in to ask for deletion, so their name and email go now. */
export async function removeMember(tx: Tx, orgId: string, memberId: string, today: string): Promise<void> {
  const team = await lockTeam(tx, orgId);
  const member = team.find(({ id }) => id === memberId);
  if (member && isLastAdmin(member, team)) throw errors.lastAdmin();
  if (member) {
    await endMembership(tx, member, today);
    return eraseAccount(tx, member.userId);
  }
  const removedEarlier = await tx.db
    .selectFrom('members')
    .select('id')
    .where((eb) => eb.and({ id: memberId, orgId }))
    .executeTakeFirst();
  if (!removedEarlier) throw errors.notFound('member');
}

/** Ends every way in, and hands the member's unfinished jobs back. The team must be locked. */
export async function endMembership(tx: Tx, member: Teammate, today: string): Promise<void> {
  await tx.db.updateTable('members').set({ active: 0 }).where('id', '=', member.id).execute();
  // An admin could otherwise return by an invite that they kept.
  await tx.db.deleteFrom('invites').where('invitedBy', '=', member.id).execute();
  await endSessions(tx, member.id);
  await releaseJobs(tx, member, today);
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
  // Each now reads "Former member", so it gets a new version, which also locks it.
  await tx.db
    .updateTable('jobs')
    .set('version', (eb) => eb('version', '+', 1))
    .where('assigneeId', '=', id)
    .where('status', '!=', 'completed')
    .execute();
  const rows = await selectJobs(tx.db)
    .where('assigneeId', '=', id)
    .where('jobs.status', '!=', 'completed')
    .execute();
  const jobs = rows.map(toJob);

  const future = jobs.filter((job) => isFutureJob(job, today));
  for (const scheduledDate of new Set(future.map((job) => job.scheduledDate))) {
    const ofDay = future.filter((job) => job.scheduledDate === scheduledDate);
    await assignJobs(tx, orgId, ofDay, { assigneeId: null, scheduledDate });
  }
  const flagged = jobs.filter((job) => !isFutureJob(job, today)).map((job) => ({ before: job, after: job }));
  await recordChanges(tx, orgId, flagged);
}
