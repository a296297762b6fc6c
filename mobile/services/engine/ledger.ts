import type { Member } from '@smart-home/domain/schemas/account';
import type { JobDetail } from '@smart-home/domain/schemas/job';
import type { StoreApi } from 'zustand/vanilla';
import type { Disk } from './disk';
import type { PhotoFiles } from './ports';
import { isAlreadySo } from './refusals';
import { isEqual, share } from './share';
import { type Entry, type Library, NO_WORK, type WorkState } from './state';
import { viewOf } from './view';

// One record for each job and each entry: a save is small, and two tabs never overwrite each other's work.
const JOB = 'job/';
const ENTRY = 'entry/';
const LIBRARY = 'library';
/** Storage holds about 5 MB. Past this many jobs only the coming week's are saved, to leave room for edits. */
const MANY_JOBS = 500;
const WEEK_MS = 7 * 86_400_000;

/** One step, which screens see whole. */
export interface Change {
  /** Copies from the server. One no newer than the copy held is ignored. */
  jobs?: JobDetail[];
  dropJobs?: string[];
  entries?: Entry[];
  dropEntries?: Entry[];
  library?: Library;
}

/** One member's copies of jobs and queue of edits: in memory, on disk and in the store. */
export interface Ledger {
  copies: ReadonlyMap<string, JobDetail>;
  entriesOf: (jobId: string) => Entry[];
  change: (change: Change) => void;
  /** Takes in records that are on disk already: at start, or from another tab. */
  absorb: (records: Map<string, unknown>) => void;
  /** Leaves on disk only the unsent work and the jobs that it belongs to. */
  forgetCache: () => void;
}

interface Options {
  member: Member;
  store: StoreApi<WorkState>;
  disk: Disk;
  photoFiles: PhotoFiles;
  serverNow: () => number;
}

export const folderOf = (member: Member): string => `member/${member.id}/`;

export function createLedger({ member, store, disk, photoFiles, serverNow }: Options): Ledger {
  const copies = new Map<string, JobDetail>();
  const queue = new Map<string, Entry>();
  const save = (key: string, value?: unknown): void => disk.write(folderOf(member) + key, value);
  const entriesOf = (jobId: string): Entry[] =>
    store.getState().entries.filter((entry) => entry.jobId === jobId);

  function hasRoomFor({ scheduledDate, status }: JobDetail): boolean {
    if (copies.size <= MANY_JOBS) return true;
    return status !== 'approved' && Date.parse(scheduledDate ?? '') < serverNow() + WEEK_MS;
  }

  /** Returns the ids of the jobs whose view may have changed. */
  function record(change: Change, write: typeof save): Set<string> {
    const touched = new Set<string>();
    for (const job of change.jobs ?? []) {
      if (job.version <= (copies.get(job.id)?.version ?? -1)) continue;
      copies.set(job.id, job);
      if (hasRoomFor(job)) write(JOB + job.id, job);
      touched.add(job.id);
    }
    for (const jobId of change.dropJobs ?? []) {
      copies.delete(jobId);
      write(JOB + jobId);
      touched.add(jobId);
    }
    for (const entry of change.entries ?? []) {
      queue.set(entry.id, entry);
      write(ENTRY + entry.id, entry);
      touched.add(entry.jobId);
    }
    for (const entry of change.dropEntries ?? []) {
      queue.delete(entry.id);
      write(ENTRY + entry.id);
      touched.add(entry.jobId);
    }
    return touched;
  }

  function publish(touched: Set<string>, library?: Library): void {
    if (touched.size === 0 && !library) return;
    const before = store.getState();
    const entries = [...queue.values()].sort((a, b) => a.order - b.order);
    const jobs = { ...before.jobs };
    for (const jobId of touched) {
      const copy = copies.get(jobId);
      const own = entries.filter((entry) => entry.jobId === jobId);
      if (copy) jobs[jobId] = share(jobs[jobId], viewOf(copy, own, member));
      else delete jobs[jobId];
    }
    store.setState({ jobs, entries, ...(library && { ...share(before, library), firstSync: 'done' }) });
  }

  function releaseFiles(dropped: Entry[]): void {
    for (const { edit } of dropped) {
      if (edit.kind !== 'addPhoto') continue;
      const retried = [...queue.values()].some(
        (other) => other.edit.kind === 'addPhoto' && other.edit.id === edit.id,
      );
      if (retried) continue;
      // A file that cannot be deleted only takes up room.
      disk
        .flush()
        .then(() => photoFiles.remove(edit.id))
        .catch(() => undefined);
    }
  }

  function isNews(library: Library): boolean {
    const { guides, templates, firstSync } = store.getState();
    return firstSync !== 'done' || !isEqual({ guides, templates }, library);
  }

  store.setState(NO_WORK);

  return {
    copies,
    entriesOf,
    change(change) {
      const touched = record(change, save);
      const settled = [...queue.values()].filter((entry) => {
        const copy = copies.get(entry.jobId);
        return entry.setAside && copy && touched.has(entry.jobId) && isAlreadySo(copy, entry);
      });
      record({ dropEntries: settled }, save);
      const library = change.library && isNews(change.library) ? change.library : undefined;
      if (library) save(LIBRARY, library);
      releaseFiles([...(change.dropEntries ?? []), ...settled]);
      publish(touched, library);
    },
    absorb(records) {
      const change = { jobs: [] as JobDetail[], entries: [] as Entry[], dropEntries: [] as Entry[] };
      for (const [key, value] of records) {
        if (key.startsWith(JOB) && value) change.jobs.push(value as JobDetail);
        if (!key.startsWith(ENTRY)) continue;
        const held = queue.get(key.slice(ENTRY.length));
        if (value) change.entries.push(value as Entry);
        else if (held) change.dropEntries.push(held);
      }
      const touched = record(change, () => undefined);
      publish(touched, records.get(LIBRARY) as Library | undefined);
    },
    forgetCache() {
      for (const jobId of copies.keys()) if (entriesOf(jobId).length === 0) save(JOB + jobId);
      save(LIBRARY);
    },
  };
}
