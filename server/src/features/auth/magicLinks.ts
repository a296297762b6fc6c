import type { ServerResponse } from 'node:http';
import { finished } from 'node:stream/promises';
import { SIGN_IN_LINK_MINUTES } from '@smart-home/domain/rules/links';
import type { Context } from '../../context';
import { later, type Tx, write } from '../../db/write';
import { errors } from '../../http/errors';
import { signInMessage } from '../../mail/messages';
import { sendMail } from '../../mail/send';
import { hashToken, randomToken } from '../../runtime/secret';
import { assertAttemptsLeft, countAttempt } from './attempts';
import { type Grant, openSession } from './sessions';

export async function requestLink(context: Context, email: string, response: ServerResponse): Promise<void> {
  const attemptsKey = context.secret.derive('link attempts', email);
  await write(context, async (tx) => {
    await assertAttemptsLeft(tx, attemptsKey);
    await countAttempt(tx, attemptsKey);
  });
  // The account is looked up after the reply has left, so the reply's timing does not reveal whether it exists.
  context.background.spawn('Sending a sign-in link', async () => {
    await finished(response).catch(() => undefined);
    await mailLink(context, email);
  });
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

export async function spendLink(tx: Tx, token: string): Promise<Grant> {
  const link = await tx.db
    .deleteFrom('signInLinks')
    .where('tokenHash', '=', hashToken(token))
    .where('expiresAt', '>', tx.now)
    .returning('memberId')
    .executeTakeFirst();
  if (!link) throw errors.linkSpent();
  return openSession(tx, link.memberId);
}
