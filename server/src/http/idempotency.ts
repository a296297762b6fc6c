import { later, type Tx } from '../db/write';
import { errors } from './errors';
import type { MemberRequest } from './handler';
import { SERVER_LIMITS } from './limits';

const KEPT_MS = 30 * 86_400_000;

/** Ids or counts. An outcome is kept for 30 days, so it must not hold a record's content. */
export type Storable = void | string | string[] | Record<string, number>;

/** Runs `act` unless the caller already made this request under its Idempotency-Key. Gives the first outcome. */
export async function once<Outcome extends Storable>(
  tx: Tx,
  { context, caller, http, body }: MemberRequest & { body?: unknown },
  act: () => Promise<Outcome>,
): Promise<Outcome> {
  const { method, url, headers } = http.request;
  const key = headers['idempotency-key']?.toString();
  if (!key) return act();
  if (key.length > SERVER_LIMITS.idempotencyKey) {
    throw errors.invalid(`An Idempotency-Key has at most ${SERVER_LIMITS.idempotencyKey} characters`);
  }
  const memberId = caller.id;
  // The body is the parsed one, so reordering a schema's fields or adding a default breaks stored keys.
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

export const fileKey = (photoId: string): string => `file/${photoId}`;

/** Notes that a photo's file arrived, for as long as a key is kept. The photo's own row may go sooner. */
export async function rememberFile(tx: Tx, memberId: string, photoId: string): Promise<void> {
  await tx.db
    .insertInto('idempotencyKeys')
    .values({
      memberId,
      key: fileKey(photoId),
      fingerprint: '',
      outcome: '{}',
      expiresAt: later(tx, KEPT_MS),
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
