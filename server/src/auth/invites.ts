import { randomUUID } from 'node:crypto';
import {
  type AcceptInviteInput,
  acceptInviteInput,
  type InviteInput,
  inviteInput,
  sessionSchema,
} from '@smart-home/domain/schemas/account';
import * as z from 'zod';
import type { Context } from '../context';
import { later, type Tx, write } from '../db/write';
import type { Api } from '../http/api';
import { errors } from '../http/errors';
import { once } from '../http/idempotency';
import { hashToken } from '../secret';
import { hashPassword } from './passwords';
import { createAccount } from './registration';
import { type Grant, sessionReply } from './sessions';

const LIFETIME_MS = 7 * 86_400_000;

// Derived from the invite's id, so a repeated request gets the same link though no token is stored.
const tokenOf = (context: Context, inviteId: string): string => context.secret.derive('invite', inviteId);

export function inviteRoutes(api: Api, context: Context): void {
  api.post(
    '/invites',
    {
      schema: {
        summary: 'Invite a member',
        access: 'admin',
        body: inviteInput,
        response: { 200: z.object({ token: z.string(), link: z.string() }) },
      },
    },
    async (request) => {
      const inviteId = await write(context, (tx) =>
        once(context, tx, request, () => invite(context, tx, request.caller.orgId, request.body)),
      );
      const token = tokenOf(context, inviteId);
      return { token, link: `${context.publicUrl()}/join?token=${token}` };
    },
  );

  api.post(
    '/auth/invite/accept',
    {
      schema: {
        summary: 'Join by invite',
        access: 'public',
        body: acceptInviteInput,
        response: { 200: sessionSchema },
      },
    },
    async ({ body }, reply) => sessionReply(context, reply, await accept(context, body)),
  );
}

/** A new invite replaces any earlier one to the same address. */
async function invite(
  context: Context,
  tx: Tx,
  orgId: string,
  { email, role }: InviteInput,
): Promise<string> {
  const member = await tx.db
    .selectFrom('members')
    .select('id')
    .where((eb) => eb.and({ orgId, email, active: 1 }))
    .executeTakeFirst();
  if (member) throw errors.emailTaken('This person is already on the team');
  await tx.db
    .deleteFrom('invites')
    .where((eb) => eb.and({ orgId, email }))
    .execute();
  const id = randomUUID();
  const tokenHash = hashToken(tokenOf(context, id));
  await tx.db
    .insertInto('invites')
    .values({ id, orgId, email, role, tokenHash, expiresAt: later(tx, LIFETIME_MS) })
    .execute();
  return id;
}

async function accept(context: Context, { token, displayName, password }: AcceptInviteInput): Promise<Grant> {
  const passwordHash = await hashPassword(password);
  return write(context, async (tx) => {
    const invited = await tx.db
      .deleteFrom('invites')
      .where('tokenHash', '=', hashToken(token))
      .where('expiresAt', '>', tx.now)
      .returning(['orgId', 'email', 'role'])
      .executeTakeFirst();
    if (!invited) throw errors.inviteSpent();
    return createAccount(tx, { ...invited, displayName }, passwordHash);
  });
}
