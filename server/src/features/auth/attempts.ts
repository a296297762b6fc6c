import { later, type Tx } from '../../db/write';
import { errors } from '../../http/errors';
import { SERVER_LIMITS } from '../../http/limits';

const MINUTE_MS = 60_000;

// Attempts are counted by account, not by network address, which a whole crew may share.

export async function assertAttemptsLeft({ db, now }: Pick<Tx, 'db' | 'now'>, key: string): Promise<void> {
  const spent = await db
    .selectFrom('attempts')
    .select('expiresAt')
    .where('key', '=', key)
    .where('expiresAt', '>', now)
    .where('count', '>=', SERVER_LIMITS.signInAttempts)
    .executeTakeFirst();
  if (spent)
    throw errors.tooManyAttempts(Math.ceil((Date.parse(spent.expiresAt) - Date.parse(now)) / MINUTE_MS));
}

export async function countAttempt(tx: Tx, key: string): Promise<void> {
  await tx.db.deleteFrom('attempts').where('key', '=', key).where('expiresAt', '<=', tx.now).execute();
  await tx.db
    .insertInto('attempts')
    .values({ key, count: 1, expiresAt: later(tx, SERVER_LIMITS.attemptWindowMinutes * MINUTE_MS) })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet((eb) => ({ count: eb('attempts.count', '+', 1) })),
    )
    .execute();
}

export async function forgetAttempts(tx: Tx, key: string): Promise<void> {
  await tx.db.deleteFrom('attempts').where('key', '=', key).execute();
}
