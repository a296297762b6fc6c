import { randomUUID } from 'node:crypto';
import type { Member, RegisterInput } from '@smart-home/domain/schemas/account';
import type { Context } from '../../context';
import { type Tx, write } from '../../db/write';
import { addGuide } from '../guides/queries';
import { STARTER_GUIDES } from '../guides/starterGuides';
import { errors } from '../../http/errors';
import { hashPassword } from './passwords';
import { type Grant, openSession } from './sessions';

export async function isSignupOpen({ db, settings }: Context): Promise<boolean> {
  return (
    settings.allowSignup || !(await db.selectFrom('organizations').select('id').limit(1).executeTakeFirst())
  );
}

export async function register(context: Context, input: RegisterInput): Promise<Grant> {
  if (!(await isSignupOpen(context))) throw errors.signupClosed();
  const { organizationName: name, timeZone, displayName, email } = input;
  const passwordHash = await hashPassword(input.password);
  const founding = context.settings.allowSignup ? null : 1;
  return write(context, async (tx) => {
    const organization = await tx.db
      .insertInto('organizations')
      .values({ id: randomUUID(), name, timeZone, founding, createdAt: tx.now })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!organization) throw errors.signupClosed();
    const orgId = organization.id;
    for (const guide of STARTER_GUIDES) await addGuide(tx, orgId, guide);
    return createAccount(tx, { orgId, displayName, email, role: 'admin' }, passwordHash);
  });
}

/** Makes a user and their member, signed in. It never touches an account that exists. */
export async function createAccount(
  tx: Tx,
  member: Pick<Member, 'orgId' | 'displayName' | 'email' | 'role'>,
  passwordHash: string,
): Promise<Grant> {
  const user = await tx.db
    .insertInto('users')
    .values({ id: randomUUID(), email: member.email, passwordHash })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!user) throw errors.emailTaken();
  const id = randomUUID();
  await tx.db
    .insertInto('members')
    .values({ ...member, id, userId: user.id, active: 1 })
    .execute();
  return openSession(tx, id);
}
