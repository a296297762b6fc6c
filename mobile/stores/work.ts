import { useStore } from 'zustand';
import { engine } from '@/services/device';
import type { DeviceState, WorkState } from '@/services/engine/state';

export function useWorkStore<Slice>(select: (work: WorkState) => Slice): Slice {
  return useStore(engine.work, select);
}

export function useDeviceStore<Slice>(select: (device: DeviceState) => Slice): Slice {
  return useStore(engine.device, select);
}
