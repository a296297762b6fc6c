import type { Context } from '../../context';
import { later, type Tx } from '../../db/write';
import { type ApiError, errors } from '../../http/errors';
import { SERVER_LIMITS } from '../../http/limits';

const MINUTE_MS = 60_000;

const REFUSALS = { password: errors.tooManyGuesses, link: errors.tooManyLinks };

/** Who is trying. Each circle has counts of its own, so strangers can use up only the strangers' attempts. */
export interface Source {
  circle: 'stranger' | 'known address' | 'known device' | 'session';
  /** Tells those in one circle apart. */
  key: string;
}

/** One try at one email's password, or one request for its sign-in link. */
export interface Attempt {
  kind: keyof typeof REFUSALS;
  emailKey: string;
  /** The most that each of its counters may reach. */
  limits: Map<string, number>;
}

export const emailKeyOf = ({ secret }: Context, email: string): string => secret.derive('attempts', email);

export function attemptAt(context: Context, kind: Attempt['kind'], email: string, source: Source): Attempt {
  const limits = new Map<string, number>([
    [`${kind} ${source.circle}`, SERVER_LIMITS.attemptsInAll],
    [`${kind} ${source.circle} ${source.key}`, SERVER_LIMITS.attemptsFromOne],
  ]);
  return { kind, emailKey: emailKeyOf(context, email), limits };
}

function refusal({ kind }: Attempt, until: string, now: number): ApiError {
  return REFUSALS[kind](Math.ceil((Date.parse(until) - now) / MINUTE_MS));
}

/** Spares the hashing and the write when `countAttempt` would refuse. */
export async function assertAttemptsLeft({ db, now }: Context, attempt: Attempt): Promise<void> {
  const spent = await db
    .selectFrom('attempts')
    .select('expiresAt')
    .where('emailKey', '=', attempt.emailKey)
    .where('expiresAt', '>', new Date(now()).toISOString())
    .where((eb) =>
      eb.or(
        [...attempt.limits].map(([counter, most]) => eb('counter', '=', counter).and('count', '>=', most)),
      ),
    )
    .orderBy('expiresAt', 'desc')
    .executeTakeFirst();
  if (spent) throw refusal(attempt, spent.expiresAt, now());
}

/** Refuses one that is over a limit. The rows stay locked, so attempts made at the same moment cannot slip past. */
export async function countAttempt(tx: Tx, attempt: Attempt): Promise<void> {
  const { emailKey } = attempt;
  const expiresAt = later(tx, SERVER_LIMITS.attemptWindowMinutes * MINUTE_MS);
  await tx.db
    .deleteFrom('attempts')
    .where('emailKey', '=', emailKey)
    .where('expiresAt', '<=', tx.now)
    .execute();
  for (const [counter, most] of attempt.limits) {
    const counted = await tx.db
      .insertInto('attempts')
      .values({ emailKey, counter, count: 1, expiresAt })
      .onConflict((conflict) =>
        conflict
          .columns(['emailKey', 'counter'])
          .doUpdateSet((eb) => ({ count: eb('attempts.count', '+', 1) })),
      )
      .returning(['count', 'expiresAt'])
      .executeTakeFirstOrThrow();
    if (counted.count > most) throw refusal(attempt, counted.expiresAt, Date.parse(tx.now));
  }
}

export async function forgetAttempts(tx: Tx, { emailKey, limits }: Attempt): Promise<void> {
  await tx.db
    .deleteFrom('attempts')
    .where('emailKey', '=', emailKey)
    .where('counter', 'in', [...limits.keys()])
    .execute();
}

export async function forgetEveryAttempt(tx: Tx, emailKey: string): Promise<void> {
  await tx.db.deleteFrom('attempts').where('emailKey', '=', emailKey).execute();
}
