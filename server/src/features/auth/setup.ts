import type { Health } from '@smart-home/domain/schemas/account';
import type { Context } from '../../context';
import { write } from '../../db/write';
import { isLoopback } from '../../http/address';
import { errors } from '../../http/errors';
import { hashToken, randomToken } from '../../runtime/secret';
import type { Settings } from '../../settings';

// Who may create an organization.

export function isReachableByOthers({ host, publicUrl, trustProxy }: Settings): boolean {
  return !isLoopback(host) || publicUrl !== undefined || trustProxy !== undefined;
}

export async function readSignup({
  db,
  settings,
}: Context): Promise<Pick<Health, 'signupOpen' | 'needsSetupLink'>> {
  if (settings.allowSignup) return { signupOpen: true, needsSetupLink: false };
  const isEmpty = !(await db.selectFrom('organizations').select('id').limit(1).executeTakeFirst());
  const needsSetupLink = isEmpty && isReachableByOthers(settings);
  return { signupOpen: isEmpty && !needsSetupLink, needsSetupLink };
}

/** The link for the operator, if one is needed. Earlier ones stay good, as several processes each print their own. */
export async function makeSetupLink(context: Context): Promise<string | undefined> {
  if (!(await readSignup(context)).needsSetupLink) return undefined;
  const token = randomToken();
  await write(context, ({ db }) =>
    db
      .insertInto('setupLinks')
      .values({ tokenHash: hashToken(token) })
      .execute(),
  );
  return `${context.publicUrl()}/create-organization?token=${token}`;
}

export async function assertMayRegister(context: Context, token = ''): Promise<void> {
  const { signupOpen, needsSetupLink } = await readSignup(context);
  if (signupOpen) return;
  if (!needsSetupLink) throw errors.signupClosed();
  await context.db
    .selectFrom('setupLinks')
    .select('tokenHash')
    .where('tokenHash', '=', hashToken(token))
    .executeTakeFirstOrThrow(errors.needsSetupLink);
}
