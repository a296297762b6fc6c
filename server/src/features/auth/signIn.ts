import type { LoginInput } from '@smart-home/domain/schemas/account';
import type { Context } from '../../context';
import { write } from '../../db/write';
import { errors } from '../../http/errors';
import { assertAttemptsLeft, countAttempt, forgetAttempts } from './attempts';
import { passwordMatches } from './passwords';
import { type Grant, openSession } from './sessions';

export async function signIn(context: Context, { email, password }: LoginInput): Promise<Grant> {
  const { db } = context;
  const attemptsKey = context.secret.derive('sign-in attempts', email);
  await assertAttemptsLeft({ db, now: new Date(context.now()).toISOString() }, attemptsKey);
  const account = await db
    .selectFrom('users')
    .innerJoin('members', 'members.userId', 'users.id')
    .select(['members.id as memberId', 'passwordHash'])
    .where('users.email', '=', email)
    .where('active', '=', 1)
    .executeTakeFirst();
  const matches = await passwordMatches(password, account?.passwordHash);

  const grant = await write(context, async (tx) => {
    // Checked again, or guesses sent at the same moment would all get past the limit.
    await assertAttemptsLeft(tx, attemptsKey);
    if (!account || !matches) return countAttempt(tx, attemptsKey);
    await forgetAttempts(tx, attemptsKey);
    return openSession(tx, account.memberId);
  });
  if (!grant) throw errors.wrongCredentials();
  return grant;
}
