import type { PasswordInput } from '@smart-home/domain/schemas/account';
import type { Db } from '../../db/schema';
import { write } from '../../db/write';
import { type Caller, readCaller } from '../../http/caller';
import { errors } from '../../http/errors';
import type { MemberRequest } from '../../http/handler';
import { passwordChangedMessage } from '../../mail/messages';
import { sendMail } from '../../mail/send';
import { assertAttemptsLeft, attemptAt, countAttempt, emailKeyOf, forgetEveryAttempt } from './attempts';
import { hashPassword, passwordMatches } from './passwords';
import { endOtherSessions } from './sessions';

function readStanding(db: Db, { sessionId, userId }: Caller) {
  return db
    .selectFrom(['sessions', 'users'])
    .select(['recoveryUntil', 'setPassword', 'passwordHash'])
    .where('sessions.id', '=', sessionId)
    .where('users.id', '=', userId)
    .executeTakeFirstOrThrow(errors.notSignedIn);
}

/** False just after a sign-in by link, which is how a forgotten password is replaced. */
export async function needsCurrentPassword({ context, db, caller }: MemberRequest): Promise<boolean> {
  const { recoveryUntil } = await readStanding(db, caller);
  return recoveryUntil === null || Date.parse(recoveryUntil) <= context.now();
}

export async function changePassword(request: MemberRequest, input: PasswordInput): Promise<void> {
  const { context, db, caller } = request;
  const { password, currentPassword } = input;
  if (!(await needsCurrentPassword(request))) return savePassword(request, password);
  if (!currentPassword) throw errors.invalidField('currentPassword', 'Enter your current password');

  const attempt = attemptAt(context, 'password', caller.email, { circle: 'session', key: caller.sessionId });
  await assertAttemptsLeft(context, attempt);
  await write(context, (tx) => countAttempt(tx, attempt));
  const { passwordHash, setPassword } = await readStanding(db, caller);
  if (await passwordMatches(currentPassword, passwordHash)) return savePassword(request, password);
  // After a lost reply the same request comes again, with what is by now the old password.
  const isRepeat = setPassword === 1 && (await passwordMatches(password, passwordHash));
  if (!isRepeat) throw errors.invalidField('currentPassword', 'This is not your current password');
}

async function savePassword({ context, caller }: MemberRequest, password: string): Promise<void> {
  const passwordHash = await hashPassword(password);
  await write(context, async (tx) => {
    await tx.db.updateTable('users').set({ passwordHash }).where('id', '=', caller.userId).execute();
    // Of two changes at once, the first ends the session that makes the second.
    await readCaller(tx.db, caller.sessionId);
    await tx.db.updateTable('sessions').set({ setPassword: 1 }).where('id', '=', caller.sessionId).execute();
    await endOtherSessions(tx, caller);
    await forgetEveryAttempt(tx, emailKeyOf(context, caller.email));
  });
  context.background.spawn('Mailing a password change', () =>
    sendMail(context, passwordChangedMessage(caller.email, `${context.publicUrl()}/sign-in`)),
  );
}
