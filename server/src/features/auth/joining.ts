import type { AcceptInviteInput, InvitePreview } from '@smart-home/domain/schemas/account';
import type { Context } from '../../context';
import { write } from '../../db/write';
import { errors } from '../../http/errors';
import type { PublicRequest } from '../../http/handler';
import { hashToken } from '../../runtime/secret';
import { teamChanged } from '../organizations/changed';
import { lockTeam } from '../organizations/queries';
import { findInvite } from './invites';
import { hashPassword } from './passwords';
import { createAccount } from './registration';
import type { Grant } from './sessions';

export async function previewInvite(
  context: Context,
  token: string,
): Promise<InvitePreview & { orgId: string }> {
  const invited = await findInvite(context, token);
  if (!invited) throw errors.inviteSpent();
  return invited;
}

export async function acceptInvite(
  request: PublicRequest,
  { token, displayName, password }: AcceptInviteInput,
): Promise<Grant> {
  // Read first, so that a made-up token costs no hashing.
  const { orgId } = await previewInvite(request.context, token);
  const passwordHash = await hashPassword(password);
  return write(request.context, async (tx) => {
    await lockTeam(tx, orgId);
    const invited = await tx.db
      .deleteFrom('invites')
      .where('tokenHash', '=', hashToken(token))
      .returning(['email', 'role'])
      .executeTakeFirstOrThrow(errors.inviteSpent);
    teamChanged(tx, orgId);
    return createAccount(request, tx, { ...invited, orgId, displayName }, passwordHash);
  });
}
