import type { Storage } from './ports';

/** Half of what a browser or Android gives AsyncStorage. A character counts as a byte. */
const BUDGET_BYTES = 2_500_000;
/** How much of the cache stays each time that storage refuses a write. */
const SHRINK = 0.75;

/** The records worth saving, the most needed first. */
export type Wanted = () => [key: string, value: object][];

/** The records that storage holds only while it has room. */
export interface DiskCache {
  /** Notes a record that is on disk already. */
  adopt: (key: string, value: object) => void;
  /** Notes that the wanted records may have changed. */
  touch: () => void;
  /** Saves the wanted records that fit, and removes the rest. */
  save: () => Promise<void>;
  /** Frees some room. False when there is none left to free. */
  giveWay: () => Promise<boolean>;
}

export function createDiskCache(
  storage: Storage,
  folder: string,
  wanted: Wanted,
  sizesRead: ReadonlyMap<string, number>,
): DiskCache {
  /** Null after a write that failed, of which storage may have kept a part. */
  const stored = new Map<string, object | null>();
  const sizes = new WeakMap<object, number>();
  let budget = BUDGET_BYTES;
  let touched = false;

  function sizeOf(key: string, value: object): number {
    const size = sizes.get(value) ?? JSON.stringify(value).length;
    sizes.set(value, size);
    return folder.length + key.length + size;
  }

  function fitting(): { records: Map<string, object>; bytes: number } {
    const records = new Map<string, object>();
    let bytes = 0;
    for (const [key, value] of wanted()) {
      if (bytes + sizeOf(key, value) > budget) break;
      bytes += sizeOf(key, value);
      records.set(key, value);
    }
    return { records, bytes };
  }

  async function keepOnly(records: Map<string, object>): Promise<void> {
    const keys = [...stored.keys()].filter((key) => !records.has(key));
    if (keys.length > 0) await storage.multiRemove(keys.map((key) => folder + key));
    for (const key of keys) stored.delete(key);
  }

  async function giveWay(): Promise<boolean> {
    touched = true;
    if (stored.size === 0) return false;
    budget = fitting().bytes * SHRINK;
    await keepOnly(fitting().records);
    // What filled storage may be gone by the next save, which would otherwise stay empty.
    if (stored.size === 0) budget = BUDGET_BYTES;
    return true;
  }

  async function save(): Promise<void> {
    if (!touched) return;
    touched = false;
    const { records } = fitting();
    await keepOnly(records);
    const changed = [...records].filter(([key, value]) => stored.get(key) !== value);
    if (changed.length === 0) return;
    try {
      for (const [key] of changed) stored.set(key, null);
      await storage.multiSet(changed.map(([key, value]) => [folder + key, JSON.stringify(value)]));
      for (const [key, value] of changed) stored.set(key, value);
    } catch {
      await giveWay();
      if (stored.size > 0) await save();
    }
  }

  return {
    save,
    giveWay,
    touch: () => void (touched = true),
    adopt(key, value) {
      stored.set(key, value);
      const size = sizesRead.get(folder + key);
      if (size !== undefined) sizes.set(value, size);
    },
  };
}
