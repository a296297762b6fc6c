import type { ExpressionOrFactory, SqlBool } from 'kysely';
import type { Tables } from './schema';
import type { Tx } from './write';

/** The one way to delete sessions, so that no socket outlives the session that opened it. */
export async function endSessions(
  tx: Tx,
  which: ExpressionOrFactory<Tables, 'sessions', SqlBool>,
): Promise<void> {
  const ended = await tx.db.deleteFrom('sessions').where(which).returning('id').execute();
  for (const { id } of ended) tx.afterCommit(({ realtime }) => realtime.disconnectSession(id));
}
