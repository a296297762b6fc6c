import { randomUUID } from 'node:crypto';
import { deletionOutcome } from '@smart-home/domain/rules/leaving';
import type { DeletionOutcome, DeletionRequest, Member } from '@smart-home/domain/schemas/account';
import type { Tx } from '../../db/write';
import { errors } from '../../http/errors';
import { lockTeam } from '../organizations/queries';
import { startDeletions } from './erasure';
import { endMembership } from './leaving';

/** Ends the member's access now. Their data is erased after the commit. */
export async function requestDeletion(
  tx: Tx,
  member: Member,
  confirmed: DeletionOutcome | undefined,
  today: string,
): Promise<DeletionRequest> {
  const team = await lockTeam(tx, member.orgId);
  if (!team.some(({ id }) => id === member.id)) throw errors.notSignedIn();
  const outcome = deletionOutcome(member, team);
  if (outcome === 'needs_another_admin') throw errors.lastAdmin();
  if (confirmed && confirmed !== outcome) throw errors.teamChanged();

  await endMembership(tx, member, today);
  const { userId } = member;
  const request: DeletionRequest = { id: randomUUID(), userId, requestedAt: tx.now, state: 'open' };
  await tx.db.insertInto('deletionRequests').values(request).execute();
  tx.afterCommit(startDeletions);
  return request;
}
