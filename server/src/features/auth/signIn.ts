import type { LoginInput } from '@smart-home/domain/schemas/account';
import { write } from '../../db/write';
import { errors } from '../../http/errors';
import type { PublicRequest } from '../../http/handler';
import { countAttempt, forgetAttempts } from './attempts';
import { limited } from './limited';
import { lockPassword, passwordMatches } from './passwords';
import { type Grant, openSession } from './sessions';

export async function signIn(request: PublicRequest, { email, password }: LoginInput): Promise<Grant> {
  const grant = await limited(request, 'password', email, async (attempt) => {
    const account = await request.db
      .selectFrom('users')
      .innerJoin('members', 'members.userId', 'users.id')
      .select(['members.id', 'userId', 'passwordHash'])
      .where('users.email', '=', email)
      .where('active', '=', 1)
      .executeTakeFirst();
    const matches = await passwordMatches(password, account?.passwordHash);

    return write(request.context, async (tx) => {
      // The password may have been replaced while it was checked.
      const isRight = account && matches && (await lockPassword(tx, account.userId)) === account.passwordHash;
      await countAttempt(tx, attempt);
      if (!isRight) return;
      await forgetAttempts(tx, attempt);
      return openSession(request, tx, { id: account.id, email });
    });
  });
  if (!grant) throw errors.wrongCredentials();
  return grant;
}
