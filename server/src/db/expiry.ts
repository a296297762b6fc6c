import type { Context } from '../context';
import { write } from './write';

const EXPIRING = ['sessions', 'invites', 'signInLinks', 'attempts', 'idempotencyKeys'] as const;

export function sweepExpiredRows(context: Context): void {
  context.background.every('Sweeping expired rows', 3_600_000, () =>
    write(context, async ({ db, now }) => {
      for (const table of EXPIRING) await db.deleteFrom(table).where('expiresAt', '<=', now).execute();
    }),
  );
}
