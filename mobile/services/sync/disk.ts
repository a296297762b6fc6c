import { createDiskCache, type DiskCache, type Wanted } from './diskCache';
import type { Storage } from './ports';

/** Starts every key. A change to any stored shape takes a new version, and a migration of the queue. */
const FORMAT = 'v1/';

export type SaveState = 'saving' | 'saved' | 'failed';

export interface Disk {
  /** The records whose keys start with the prefix, by the rest of the key. */
  read: (prefix: string) => Promise<Map<string, unknown>>;
  /** For what must be kept. Writes behind; `undefined` removes. A failure is tried again at the next flush. */
  write: (key: string, value: unknown) => void;
  /** Gives the room that is left to one member's cache, in place of the last one's. */
  cache: (folder: string, wanted: Wanted) => Pick<DiskCache, 'adopt' | 'touch'>;
  /** Removes every record whose key starts with the prefix, damaged ones too. */
  erase: (prefix: string) => Promise<void>;
  flush: () => Promise<void>;
}

/** A stored pair as a record, or null when it is of another format or damaged. */
export function decode(key: string, text: string | null): [key: string, value: unknown] | null {
  if (!key.startsWith(FORMAT)) return null;
  try {
    return [key.slice(FORMAT.length), text === null ? undefined : JSON.parse(text)];
  } catch {
    return null;
  }
}

export function createDisk(storage: Storage, report: (state: SaveState) => void): Disk {
  const unwritten = new Map<string, unknown>();
  const sizesRead = new Map<string, number>();
  let cache: DiskCache | undefined;
  let writing = Promise.resolve();

  async function keep(records: [string, unknown][]): Promise<void> {
    if (records.length === 0) return;
    try {
      await storage.multiSet(records.map(([key, value]) => [FORMAT + key, JSON.stringify(value)]));
    } catch (error) {
      if (!(await cache?.giveWay())) throw error;
      await keep(records);
    }
  }

  async function writeAll(): Promise<void> {
    const batch = [...unwritten];
    const removed = batch.flatMap(([key, value]) => (value === undefined ? FORMAT + key : []));
    try {
      await keep(batch.filter(([, value]) => value !== undefined));
      // An edit goes only after the copy that holds it is saved. A kill in between repeats it, which is harmless.
      await cache?.save();
      if (removed.length > 0) await storage.multiRemove(removed);
    } catch {
      return report('failed');
    }
    for (const [key, value] of batch) if (unwritten.get(key) === value) unwritten.delete(key);
    if (unwritten.size === 0) report('saved');
  }

  const flush = (): Promise<void> => (writing = writing.then(writeAll));

  async function keysIn(prefix: string): Promise<string[]> {
    await flush();
    return (await storage.getAllKeys()).filter((key) => key.startsWith(FORMAT + prefix));
  }

  return {
    flush,
    write(key, value) {
      unwritten.set(key, value);
      void flush();
    },
    cache(folder, wanted) {
      const own = (cache = createDiskCache(storage, FORMAT + folder, wanted, sizesRead));
      return {
        adopt: own.adopt,
        touch() {
          own.touch();
          void flush();
        },
      };
    },
    async erase(prefix) {
      for (const key of unwritten.keys()) if (key.startsWith(prefix)) unwritten.delete(key);
      await storage.multiRemove(await keysIn(prefix));
    },
    async read(prefix) {
      const keys = await keysIn(prefix);
      const pairs = keys.length > 0 ? await storage.multiGet(keys) : [];
      for (const [key, text] of pairs) sizesRead.set(key, text?.length ?? 0);
      const stored = pairs.map(([key, text]) => decode(key, text)).filter((record) => record !== null);
      const records = [...new Map([...stored, ...unwritten])];
      return new Map(
        records
          .filter(([key, value]) => key.startsWith(prefix) && value !== undefined)
          .map(([key, value]) => [key.slice(prefix.length), value]),
      );
    },
  };
}
