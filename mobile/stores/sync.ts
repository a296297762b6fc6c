import { useStore } from 'zustand';
import { sync } from '@/services/device';
import type { DeviceState, SyncState } from '@/services/sync/state';

export function useSyncStore<Slice>(select: (state: SyncState) => Slice): Slice {
  return useStore(sync.store, select);
}

export function useDeviceStore<Slice>(select: (device: DeviceState) => Slice): Slice {
  return useStore(sync.device, select);
}
