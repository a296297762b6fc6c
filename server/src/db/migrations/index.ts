import type { Migration } from 'kysely';
import { tables } from './001_tables';
import { waysForward } from './002_ways_forward';
import { maskedSerials } from './003_masked_serials';
import { socketEvents } from './004_socket_events';
import { photos } from './005_photos';
import { platform } from './006_platform';
import { accounts } from './007_accounts';
import { planning } from './008_planning';
import { sentBack } from './009_sent_back';
import type { Engine, Step } from './step';

/** They run in the order of their names. Never edit or rename one that has been released. */
const STEPS: Record<string, Step> = {
  '001_tables': tables,
  '002_ways_forward': waysForward,
  '003_masked_serials': maskedSerials,
  '004_socket_events': socketEvents,
  '005_photos': photos,
  '006_platform': platform,
  '007_accounts': accounts,
  '008_planning': planning,
  '009_sent_back': sentBack,
};

/** `atLast` runs as part of the last migration, and so in the same transaction as them all. */
export function migrations(engine: Engine, atLast?: Migration['up']): Record<string, Migration> {
  const last = Object.keys(STEPS).sort().at(-1);
  return Object.fromEntries(
    Object.entries(STEPS).map(([name, step]): [string, Migration] => [
      name,
      { up: (db) => step(db, engine).then(() => (name === last ? atLast?.(db) : undefined)) },
    ]),
  );
}
