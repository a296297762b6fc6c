import type { Storage } from './ports';

/** Starts every key. A change to any stored shape takes a new version, and a migration of the queue. */
const FORMAT = 'v1/';

export type SaveState = 'saving' | 'saved' | 'failed';

export interface Disk {
  /** The records whose keys start with the prefix, by the rest of the key. */
  read: (prefix: string) => Promise<Map<string, unknown>>;
  /** Writes behind; `undefined` removes. What cannot be written is tried again with the next write. */
  write: (key: string, value: unknown) => void;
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
  let writing = Promise.resolve();

  async function commit(batch: [string, unknown][]): Promise<void> {
    const kept = batch.filter(([, value]) => value !== undefined);
    const removed = batch.filter(([, value]) => value === undefined);
    // Writes go first: a kill in between then repeats an edit, which is harmless, and never loses one.
    if (kept.length > 0) {
      await storage.multiSet(kept.map(([key, value]) => [FORMAT + key, JSON.stringify(value)]));
    }
    if (removed.length > 0) await storage.multiRemove(removed.map(([key]) => FORMAT + key));
  }

  async function writeAll(): Promise<void> {
    const batch = [...unwritten];
    if (batch.length === 0) return;
    try {
      await commit(batch);
    } catch {
      return report('failed');
    }
    for (const [key, value] of batch) if (unwritten.get(key) === value) unwritten.delete(key);
    if (unwritten.size === 0) report('saved');
  }

  const flush = (): Promise<void> => (writing = writing.then(writeAll));

  return {
    flush,
    write(key, value) {
      unwritten.set(key, value);
      void flush();
    },
    async read(prefix) {
      await flush();
      const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(FORMAT + prefix));
      const pairs = keys.length > 0 ? await storage.multiGet(keys) : [];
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
