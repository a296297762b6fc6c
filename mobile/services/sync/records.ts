import { upgradedJob } from '@smart-home/domain/rules/released';
import type { Member } from '@smart-home/domain/schemas/account';
import type { JobDetail } from '@smart-home/domain/schemas/job';
import { replaceEqualDeep } from '@tanstack/query-core';
import isEqual from 'fast-deep-equal';
import type { StoreApi } from 'zustand/vanilla';
import type { Disk } from './disk';
import type { PhotoFiles } from './ports';
import { isAlreadySo } from './refusals';
import { type QueuedEdit, type Library, EMPTY_STATE, type SyncState } from './state';
import { withQueuedEdits } from './replay';

// One record for each job and each edit: a save is small, and two tabs never overwrite each other's work.
const JOB = 'job/';
const EDIT = 'entry/';
const LIBRARY = 'library';
/** Storage holds about 5 MB. Past this many jobs only the coming week's are saved, to leave room for edits. */
const MANY_JOBS = 500;
const WEEK_MS = 7 * 86_400_000;

/** One step, which screens see whole. */
export interface Change {
  /** Copies from the server. One no newer than the copy held is ignored. */
  jobs?: JobDetail[];
  dropJobs?: string[];
  queue?: QueuedEdit[];
  dropEdits?: QueuedEdit[];
  library?: Library;
}

/** One member's copies of jobs and queue of edits: in memory, on disk and in the store. */
export interface Records {
  cache: ReadonlyMap<string, JobDetail>;
  queueOf: (jobId: string) => QueuedEdit[];
  change: (change: Change) => void;
  /** Takes in records that are on disk already: at start, or from another tab. */
  absorb: (records: Map<string, unknown>) => void;
  /** Leaves on disk only the unsent work and the jobs that it belongs to. */
  forgetCache: () => void;
}

interface Options {
  member: Member;
  store: StoreApi<SyncState>;
  disk: Disk;
  photoFiles: PhotoFiles;
  serverNow: () => number;
}

export const folderOf = (member: Member): string => `member/${member.id}/`;

export function createRecords({ member, store, disk, photoFiles, serverNow }: Options): Records {
  const cache = new Map<string, JobDetail>();
  const edits = new Map<string, QueuedEdit>();
  const save = (key: string, value?: unknown): void => disk.write(folderOf(member) + key, value);
  const queueOf = (jobId: string): QueuedEdit[] =>
    store.getState().queue.filter((queued) => queued.jobId === jobId);

  function hasRoomFor({ scheduledDate, status }: JobDetail): boolean {
    if (cache.size <= MANY_JOBS) return true;
    return status !== 'approved' && Date.parse(scheduledDate ?? '') < serverNow() + WEEK_MS;
  }

  /** Returns the ids of the jobs that may look different now. */
  function record(change: Change, write: typeof save): Set<string> {
    const touched = new Set<string>();
    for (const job of change.jobs ?? []) {
      if (job.version <= (cache.get(job.id)?.version ?? -1)) continue;
      cache.set(job.id, job);
      if (hasRoomFor(job)) write(JOB + job.id, job);
      touched.add(job.id);
    }
    for (const jobId of change.dropJobs ?? []) {
      cache.delete(jobId);
      write(JOB + jobId);
      touched.add(jobId);
    }
    for (const queued of change.queue ?? []) {
      edits.set(queued.id, queued);
      write(EDIT + queued.id, queued);
      touched.add(queued.jobId);
    }
    for (const queued of change.dropEdits ?? []) {
      edits.delete(queued.id);
      write(EDIT + queued.id);
      touched.add(queued.jobId);
    }
    return touched;
  }

  function publish(touched: Set<string>, library?: Library): void {
    if (touched.size === 0 && !library) return;
    const before = store.getState();
    const queue = [...edits.values()].sort((a, b) => a.order - b.order);
    const { guides, templates } = before;
    const jobs = { ...before.jobs };
    for (const jobId of touched) {
      const copy = cache.get(jobId);
      const own = queue.filter((queued) => queued.jobId === jobId);
      if (copy) jobs[jobId] = replaceEqualDeep(jobs[jobId], withQueuedEdits(copy, own, member));
      else delete jobs[jobId];
    }
    store.setState({
      jobs,
      queue,
      ...(library && { ...replaceEqualDeep({ guides, templates }, library), firstSync: 'done' }),
    });
  }

  function releaseFiles(dropped: QueuedEdit[]): void {
    for (const { edit } of dropped) {
      if (edit.kind !== 'addPhoto') continue;
      const retried = [...edits.values()].some(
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

  store.setState(EMPTY_STATE);

  return {
    cache,
    queueOf,
    change(change) {
      const touched = record(change, save);
      const settled = [...edits.values()].filter((queued) => {
        const copy = cache.get(queued.jobId);
        return queued.setAside && copy && touched.has(queued.jobId) && isAlreadySo(copy, queued);
      });
      record({ dropEdits: settled }, save);
      const library = change.library && isNews(change.library) ? change.library : undefined;
      if (library) save(LIBRARY, library);
      releaseFiles([...(change.dropEdits ?? []), ...settled]);
      publish(touched, library);
    },
    absorb(records) {
      const change = { jobs: [] as JobDetail[], queue: [] as QueuedEdit[], dropEdits: [] as QueuedEdit[] };
      for (const [key, value] of records) {
        if (key.startsWith(JOB) && value) change.jobs.push(upgradedJob(value as JobDetail));
        if (!key.startsWith(EDIT)) continue;
        const held = edits.get(key.slice(EDIT.length));
        if (value) change.queue.push(value as QueuedEdit);
        else if (held) change.dropEdits.push(held);
      }
      const touched = record(change, () => undefined);
      publish(touched, records.get(LIBRARY) as Library | undefined);
    },
    forgetCache() {
      for (const jobId of cache.keys()) if (queueOf(jobId).length === 0) save(JOB + jobId);
      save(LIBRARY);
    },
  };
}
