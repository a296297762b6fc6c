import { randomUUID } from 'node:crypto';
import { deletionOutcome } from '@smart-home/domain/rules/leaving';
import {
  deletionInput,
  deletionOutcomeSchema,
  type DeletionRequest,
  deletionRequestSchema,
} from '@smart-home/domain/schemas/account';
import * as z from 'zod';
import { todayFor } from '../auth/caller';
import type { Context } from '../../context';
import { write } from '../../db/write';
import type { Api } from '../../http/api';
import { errors } from '../../http/errors';
import { carryOutDeletions } from './erasure';
import { endMembership } from './leaving';
import { lockTeam, readTeam } from './queries';

const WORK = 'Carrying out deletion requests';

export function deletionRoutes(api: Api, context: Context): void {
  // Picks up what a crash or a failure left open.
  context.background.every(WORK, 3_600_000, () => carryOutDeletions(context));

  api.get(
    '/me/deletion-outcome',
    {
      schema: {
        summary: 'Say what a deletion request would do',
        access: 'installer',
        response: { 200: z.object({ outcome: deletionOutcomeSchema }) },
      },
    },
    async ({ caller }) => ({ outcome: deletionOutcome(caller, await readTeam(context.db, caller.orgId)) }),
  );

  api.post(
    '/me/deletion-requests',
    {
      schema: {
        summary: 'End the caller’s access, and have their data deleted',
        access: 'installer',
        body: deletionInput.nullish(),
        response: { 200: deletionRequestSchema },
      },
    },
    ({ caller, body }) =>
      write(context, async (tx) => {
        const team = await lockTeam(tx, caller.orgId);
        if (!team.some(({ id }) => id === caller.id)) throw errors.notSignedIn();
        const outcome = deletionOutcome(caller, team);
        if (outcome === 'needs_another_admin') throw errors.lastAdmin();
        if ((body?.outcome ?? outcome) !== outcome) throw errors.teamChanged();

        await endMembership(tx, caller, todayFor(context, caller));
        const { userId } = caller;
        const request: DeletionRequest = { id: randomUUID(), userId, requestedAt: tx.now, state: 'open' };
        await tx.db.insertInto('deletionRequests').values(request).execute();
        tx.afterCommit(({ background }) => background.spawn(WORK, () => carryOutDeletions(context)));
        return request;
      }),
  );
}
