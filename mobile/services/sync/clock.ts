import type { Disk } from './disk';

const KEY = 'clockOffset';
/** Each reply measures the offset anew; smaller differences are only the network's delay. */
const WORTH_SAVING_MS = 2_000;

/** The phone's clock, corrected by the server's. The correction outlives a restart with no signal. */
export interface Clock {
  now: () => number;
  correct: (serverTime: number) => void;
  restore: (records: Map<string, unknown>) => void;
}

export function createClock(phoneNow: () => number, disk: Disk, folder: string): Clock {
  let offset = 0;
  let saved = 0;
  return {
    now: () => phoneNow() + offset,
    correct(serverTime) {
      offset = serverTime - phoneNow();
      if (Math.abs(offset - saved) > WORTH_SAVING_MS) disk.write(folder + KEY, (saved = offset));
    },
    restore(records) {
      offset = saved = Number(records.get(KEY) ?? 0);
    },
  };
}
