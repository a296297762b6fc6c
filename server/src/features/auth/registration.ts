import { randomUUID } from 'node:crypto';
import type { Member, RegisterInput } from '@smart-home/domain/schemas/account';
import { type Tx, write } from '../../db/write';
import { clientAddress } from '../../http/address';
import { errors } from '../../http/errors';
import type { PublicRequest } from '../../http/handler';
import { addGuide } from '../guides/queries';
import { STARTER_GUIDES } from '../guides/starterGuides';
import { hashPassword } from './passwords';
import { type Grant, openSession } from './sessions';
import { assertMayRegister } from './setup';

export async function register(request: PublicRequest, input: RegisterInput): Promise<Grant> {
  const { throttle } = request.context;
  const address = clientAddress(request.http.request);
  await assertMayRegister(request.context, input.token);
  return throttle.inTurn(address, () =>
    createOrganization(request, input).catch(async (error: unknown) => {
      await throttle.charge(address);
      throw error;
    }),
  );
}

async function createOrganization(request: PublicRequest, input: RegisterInput): Promise<Grant> {
  const { context } = request;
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
    await tx.db.deleteFrom('setupLinks').execute();
    const orgId = organization.id;
    for (const guide of STARTER_GUIDES) await addGuide(tx, orgId, guide);
    return createAccount(request, tx, { orgId, displayName, email, role: 'admin' }, passwordHash);
  });
}

/** Makes a user and their member, signed in. It never touches an account that exists. */
export async function createAccount(
  request: PublicRequest,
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
  return openSession(request, tx, { id, email: member.email });
}
