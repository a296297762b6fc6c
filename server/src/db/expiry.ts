import type { Context } from '../context';
import { endSessions } from './endSessions';
import { write } from './write';

const EXPIRING = ['invites', 'signInLinks', 'attempts', 'knownAddresses', 'idempotencyKeys'] as const;

export function sweepExpiredRows(context: Context): void {
  context.background.every('Sweeping expired rows', 3_600_000, () =>
    write(context, async (tx) => {
      const { db, now } = tx;
      await endSessions(tx, (eb) => eb('expiresAt', '<=', now));
      for (const table of EXPIRING) await db.deleteFrom(table).where('expiresAt', '<=', now).execute();
    }),
  );
}
