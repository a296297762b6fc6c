import type { Member } from '@smart-home/domain/schemas/account';
import type { StoreApi } from 'zustand/vanilla';
import type { Records } from './records';
import type { Ports } from './ports';
import type { DeviceState, SyncState } from './state';
import type { Api } from './transport';

/** What the parts of one member's sync share. */
export interface Context {
  member: Member;
  ports: Ports;
  api: Api;
  serverNow: () => number;
  /** The organization's date. */
  today: () => string;
  records: Records;
  store: StoreApi<SyncState>;
  device: StoreApi<DeviceState>;
  /** Ids of the edits made since the app started and never sent. Only these may be merged away. */
  unsent: Set<string>;
  /** False after sign-out, when the store belongs to someone else. */
  isOpen: () => boolean;
}
