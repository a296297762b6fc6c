import { finished } from 'node:stream/promises';
import { SIGN_IN_LINK_MINUTES } from '@smart-home/domain/rules/links';
import { magicLinkInput, sessionSchema, tokenInput } from '@smart-home/domain/schemas/account';
import type { Context } from '../../context';
import { later, type Tx, write } from '../../db/write';
import { type Api, emptyResponse } from '../../http/api';
import { errors } from '../../http/errors';
import { signInMessage } from '../../mail/messages';
import { sendMail } from '../../mail/send';
import { hashToken, randomToken } from '../../secret';
import { assertAttemptsLeft, countAttempt } from './attempts';
import { type Grant, openSession, sessionReply } from './sessions';

export function magicLinkRoutes(api: Api, context: Context): void {
  api.post(
    '/auth/magic-link',
    {
      schema: {
        summary: 'Email a sign-in link, if the address has an account',
        access: 'public',
        body: magicLinkInput,
        response: emptyResponse,
      },
    },
    async ({ body: { email } }, reply) => {
      const attemptsKey = context.secret.derive('link attempts', email);
      await write(context, async (tx) => {
        await assertAttemptsLeft(tx, attemptsKey);
        await countAttempt(tx, attemptsKey);
      });
      // The account is looked up only after the reply has left, so its timing tells nothing.
      context.background.spawn('Sending a sign-in link', async () => {
        await finished(reply.raw).catch(() => undefined);
        await mailLink(context, email);
      });
      return {};
    },
  );

  api.post(
    '/auth/magic-link/verify',
    {
      schema: {
        summary: 'Sign in with a link',
        access: 'public',
        body: tokenInput,
        response: { 200: sessionSchema },
      },
    },
    async ({ body }, reply) =>
      sessionReply(context, reply, await write(context, (tx) => spend(tx, body.token))),
  );
}

async function mailLink(context: Context, email: string): Promise<void> {
  const member = await context.db
    .selectFrom('users')
    .innerJoin('members', 'members.userId', 'users.id')
    .select('members.id')
    .where('users.email', '=', email)
    .where('active', '=', 1)
    .executeTakeFirst();
  if (!member) return;
  const token = randomToken();
  await write(context, (tx) =>
    tx.db
      .insertInto('signInLinks')
      .values({
        tokenHash: hashToken(token),
        memberId: member.id,
        expiresAt: later(tx, SIGN_IN_LINK_MINUTES * 60_000),
      })
      .execute(),
  );
  await sendMail(context, signInMessage(email, `${context.publicUrl()}/magic-link?token=${token}`));
}

async function spend(tx: Tx, token: string): Promise<Grant> {
  const link = await tx.db
    .deleteFrom('signInLinks')
    .where('tokenHash', '=', hashToken(token))
    .where('expiresAt', '>', tx.now)
    .returning('memberId')
    .executeTakeFirst();
  if (!link) throw errors.linkSpent();
  return openSession(tx, link.memberId);
}
