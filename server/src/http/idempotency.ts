import type { FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { later, type Tx } from '../db/write';
import { errors } from './errors';
import { SERVER_LIMITS } from './limits';

const KEPT_MS = 30 * 86_400_000;

/**
 * Runs `act` unless the caller already made this request under its Idempotency-Key, and gives the outcome
 * of the first time either way. The outcome is stored, so it should be ids or counts, from which the
 * handler reads its reply afresh. Check the caller's access first.
 */
export async function once<Outcome>(
  context: Context,
  tx: Tx,
  request: FastifyRequest,
  act: () => Promise<Outcome>,
): Promise<Outcome> {
  const key = request.headers['idempotency-key']?.toString();
  if (!key) return act();
  if (key.length > SERVER_LIMITS.idempotencyKey) {
    throw errors.invalid(`An Idempotency-Key has at most ${SERVER_LIMITS.idempotencyKey} characters`);
  }
  const memberId = request.caller.id;
  const { method, url, body } = request;
  const fingerprint = context.secret.derive('idempotency', JSON.stringify([method, url, body]));

  // A simultaneous repeat waits here until the first has committed or failed.
  const claimed = await tx.db
    .insertInto('idempotencyKeys')
    .values({ memberId, key, fingerprint, outcome: '{}', expiresAt: later(tx, KEPT_MS) })
    .onConflict((conflict) => conflict.doNothing())
    .returning('key')
    .executeTakeFirst();
  if (!claimed) {
    const first = await tx.db
      .selectFrom('idempotencyKeys')
      .select(['fingerprint', 'outcome'])
      .where((eb) => eb.and({ memberId, key }))
      .executeTakeFirstOrThrow();
    if (first.fingerprint !== fingerprint) throw errors.keyReused();
    return (JSON.parse(first.outcome) as { value: Outcome }).value;
  }

  const value = await act();
  if (value !== undefined) {
    await tx.db
      .updateTable('idempotencyKeys')
      .set({ outcome: JSON.stringify({ value }) })
      .where((eb) => eb.and({ memberId, key }))
      .execute();
  }
  return value;
}
