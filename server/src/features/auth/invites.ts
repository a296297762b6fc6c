import { randomUUID } from 'node:crypto';
import { INVITE_DAYS } from '@smart-home/domain/rules/links';
import type {
  AcceptInviteInput,
  Invite,
  InviteInput,
  InvitePreview,
  Member,
} from '@smart-home/domain/schemas/account';
import type { Context } from '../../context';
import { later, type Tx, write } from '../../db/write';
import { errors } from '../../http/errors';
import { inviteMessage } from '../../mail/messages';
import { sendMail } from '../../mail/send';
import { lockTeam } from '../organizations/queries';
import { hashToken } from '../../runtime/secret';
import { hashPassword } from './passwords';
import { createAccount } from './registration';
import type { Grant } from './sessions';

const LIFETIME_MS = INVITE_DAYS * 86_400_000;

// Derived from the invite's id, so a repeated request gets the same link though no token is stored.
const tokenOf = (context: Context, inviteId: string): string => context.secret.derive('invite', inviteId);

export async function sendInvite(context: Context, inviteId: string): Promise<Invite> {
  const token = tokenOf(context, inviteId);
  const link = `${context.publicUrl()}/join?token=${token}`;
  return { token, link, emailed: await mailOnce(context, token, link) };
}

export async function previewInvite(context: Context, token: string): Promise<InvitePreview> {
  const invited = await findInvite(context, token);
  if (!invited) throw errors.inviteSpent();
  return invited;
}

function findInvite({ db, now }: Context, token: string) {
  return db
    .selectFrom('invites')
    .innerJoin('organizations', 'organizations.id', 'invites.orgId')
    .select(['invites.id', 'name as organizationName', 'email', 'role', 'emailed'])
    .where('tokenHash', '=', hashToken(token))
    .where('expiresAt', '>', new Date(now()).toISOString())
    .executeTakeFirst();
}

/** A repeated request sends the mail only if the first could not. */
async function mailOnce(context: Context, token: string, link: string): Promise<boolean> {
  const invited = await findInvite(context, token);
  if (!invited) return false;
  if (invited.emailed) return true;
  const { id, email, organizationName, role } = invited;
  if (!(await sendMail(context, inviteMessage(email, organizationName, role, link)))) return false;
  await write(context, ({ db }) =>
    db.updateTable('invites').set({ emailed: 1 }).where('id', '=', id).execute(),
  );
  return true;
}

/** A new invite replaces any earlier one to the same address. */
export async function createInvite(
  context: Context,
  tx: Tx,
  { id: invitedBy, orgId }: Member,
  { email, role }: InviteInput,
): Promise<string> {
  const team = await lockTeam(tx, orgId);
  if (!team.some(({ id }) => id === invitedBy)) throw errors.notSignedIn();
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
    .values({ id, orgId, email, role, tokenHash, invitedBy, expiresAt: later(tx, LIFETIME_MS) })
    .execute();
  return id;
}

export async function acceptInvite(
  context: Context,
  { token, displayName, password }: AcceptInviteInput,
): Promise<Grant> {
  const passwordHash = await hashPassword(password);
  return write(context, async (tx) => {
    const invited = await tx.db
      .deleteFrom('invites')
      .where('tokenHash', '=', hashToken(token))
      .where('expiresAt', '>', tx.now)
      .returning(['orgId', 'email', 'role'])
      .executeTakeFirst();
    if (!invited) throw errors.inviteSpent();
    await lockTeam(tx, invited.orgId);
    return createAccount(tx, { ...invited, displayName }, passwordHash);
  });
}
