import { rm } from 'node:fs/promises';
import type { Context } from '../../context';
import { write } from '../../db/write';
import { tidyOutbox } from '../../mail/outbox';
import { photoFolder } from '../photos/files';
import { eraseAccount } from './leaving';
import { readTeam } from '../organizations/queries';

const WORK = 'Carrying out deletion requests';

export function startDeletions(context: Context): void {
  context.background.spawn(WORK, () => carryOutDeletions(context));
}

/** Picks up what a crash or a failure left open. */
export function watchDeletions(context: Context): void {
  context.background.every(WORK, 3_600_000, () => carryOutDeletions(context));
}

/** Every step can be repeated, and photos go before the rows that lead to them, so a crash leaves nothing behind. */
async function carryOutDeletions(context: Context): Promise<void> {
  const requests = await context.db
    .selectFrom('deletionRequests')
    .leftJoin('users', 'users.id', 'deletionRequests.userId')
    .leftJoin('members', 'members.userId', 'deletionRequests.userId')
    .select(['deletionRequests.id', 'deletionRequests.userId', 'users.email', 'members.orgId'])
    .where('state', '=', 'open')
    .orderBy('requestedAt')
    .execute();

  for (const { id, userId, email, orgId } of requests) {
    // No one can join an organization with no members, as invites end with the admin who made them.
    const abandoned = orgId !== null && (await readTeam(context.db, orgId)).length === 0;
    if (abandoned) await rm(photoFolder(context.settings.dataDir, orgId), { recursive: true, force: true });
    await write(context, async (tx) => {
      if (abandoned) await tx.db.deleteFrom('organizations').where('id', '=', orgId).execute();
      if (email) await tx.db.deleteFrom('invites').where('email', '=', email).execute();
      await eraseAccount(tx, userId);
      await tx.db.updateTable('deletionRequests').set({ state: 'done' }).where('id', '=', id).execute();
    });
  }
  await tidyOutbox(context);
}
