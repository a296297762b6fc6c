import { finished } from 'node:stream/promises';
import { RECOVERY_MINUTES, SIGN_IN_LINK_MINUTES } from '@smart-home/domain/rules/links';
import type { Context } from '../../context';
import { later, write } from '../../db/write';
import { errors } from '../../http/errors';
import type { PublicRequest } from '../../http/handler';
import { signInMessage } from '../../mail/messages';
import { sendMail } from '../../mail/send';
import { hashToken, randomToken } from '../../runtime/secret';
import { countAttempt } from './attempts';
import { limited } from './limited';
import { type Grant, openSession } from './sessions';

export async function requestLink(request: PublicRequest, email: string): Promise<void> {
  const { context, http } = request;
  await limited(request, 'link', email, (attempt) => write(context, (tx) => countAttempt(tx, attempt)));
  // The account is looked up after the reply has left, so the reply's timing does not reveal whether it exists.
  context.background.spawn('Sending a sign-in link', async () => {
    await finished(http.raw).catch(() => undefined);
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

export function spendLink(request: PublicRequest, token: string): Promise<Grant> {
  return write(request.context, async (tx) => {
    const { memberId } = await tx.db
      .deleteFrom('signInLinks')
      .where('tokenHash', '=', hashToken(token))
      .where('expiresAt', '>', tx.now)
      .returning('memberId')
      .executeTakeFirstOrThrow(errors.linkSpent);
    const member = await tx.db
      .selectFrom('members')
      .select(['id', 'email'])
      .where((eb) => eb.and({ id: memberId, active: 1 }))
      .executeTakeFirstOrThrow(errors.linkSpent);
    return openSession(request, tx, member, later(tx, RECOVERY_MINUTES * 60_000));
  });
}
