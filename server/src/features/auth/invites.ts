import { randomUUID } from 'node:crypto';
import { INVITE_DAYS } from '@smart-home/domain/rules/links';
import type {
  Invite,
  InviteInput,
  InvitePreview,
  Member,
  PendingInvite,
} from '@smart-home/domain/schemas/account';
import type { List, PageQuery } from '@smart-home/domain/schemas/fields';
import type { Context } from '../../context';
import { paged } from '../../db/rows';
import { later, type Tx, write } from '../../db/write';
import { errors } from '../../http/errors';
import { inviteMessage } from '../../mail/messages';
import { sendMail } from '../../mail/send';
import { hashToken } from '../../runtime/secret';
import { teamChanged } from '../organizations/changed';
import { lockTeamAsAdmin } from '../organizations/queries';

interface StoredInvite extends InvitePreview {
  id: string;
  orgId: string;
  emailed: number;
}

const LIFETIME_MS = INVITE_DAYS * 86_400_000;

// Derived from the invite's id, so a repeated request gets the same link though no token is stored.
const tokenOf = (context: Context, inviteId: string): string => context.secret.derive('invite', inviteId);

export async function sendInvite(context: Context, inviteId: string): Promise<Invite> {
  const token = tokenOf(context, inviteId);
  const link = `${context.publicUrl()}/join?token=${token}`;
  return { id: inviteId, token, link, emailed: await mailOnce(context, token, link) };
}

export function findInvite({ db, now }: Context, token: string): Promise<StoredInvite | undefined> {
  return db
    .selectFrom('invites')
    .innerJoin('organizations', 'organizations.id', 'invites.orgId')
    .select(['invites.id', 'orgId', 'name as organizationName', 'email', 'role', 'emailed'])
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
  admin: Member,
  { email, role }: InviteInput,
): Promise<string> {
  const { id: invitedBy, orgId } = admin;
  await lockTeamAsAdmin(tx, admin);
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
  teamChanged(tx, orgId);
  return id;
}

export function listInvites(
  { db, now }: Context,
  orgId: string,
  query: PageQuery,
): Promise<List<PendingInvite>> {
  const pending = db
    .selectFrom('invites')
    .select(['id', 'email', 'role', 'expiresAt'])
    .where('orgId', '=', orgId)
    .where('expiresAt', '>', new Date(now()).toISOString())
    .orderBy('expiresAt', 'desc')
    .orderBy('id');
  return paged(pending, query);
}

/** Refused for one that is gone, so that an admin never believes they stopped someone who has joined. */
export async function cancelInvite(tx: Tx, admin: Member, id: string): Promise<void> {
  await lockTeamAsAdmin(tx, admin);
  await tx.db
    .deleteFrom('invites')
    .where((eb) => eb.and({ id, orgId: admin.orgId }))
    .returning('id')
    .executeTakeFirstOrThrow(errors.inviteGone);
  teamChanged(tx, admin.orgId);
}

/** For someone who stops being an admin, and could otherwise return as one by an invite that they kept. */
export async function endInvitesFrom(tx: Tx, memberId: string): Promise<void> {
  await tx.db.deleteFrom('invites').where('invitedBy', '=', memberId).execute();
}
