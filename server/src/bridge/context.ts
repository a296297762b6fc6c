import type { Label } from '../labels/label';
import type { MailContext } from '../mail/outbox';
import type { HubList } from './hubList';
import type { Store } from './store';
import type { Worker } from './worker';

export interface Bridge extends MailContext {
  db: Store;
  hubs: HubList;
  /** By pairing key. A label holds the PIN, so it is kept only here, and only until the hub has it. */
  labels: Map<string, Label>;
  /** By unit, the next rest after its door code could not be put right. */
  retryMs: Map<string, number>;
  /** Carries out pairings and removals, by hub. */
  radio: Worker;
  /** Keeps the locks' codes right, by unit. */
  doorCodes: Worker;
}
