import { turnOf } from '@smart-home/domain/rules/offline';
import { upgradedJob } from '@smart-home/domain/rules/released';
import type { Member } from '@smart-home/domain/schemas/account';
import type { JobDetail } from '@smart-home/domain/schemas/job';
import { replaceEqualDeep } from '@tanstack/query-core';
import isEqual from 'fast-deep-equal';
import type { StoreApi } from 'zustand/vanilla';
import type { Disk } from './disk';
import type { Wanted } from './diskCache';
import type { PhotoFiles } from './ports';
import { finishedOnline, type Receipt, withReceipt } from './receipts';
import { isAlreadySo } from './refusals';
import { withQueuedEdits } from './replay';
import { EMPTY_STATE, type Library, photoIdOf, type QueuedEdit, type SyncState } from './state';

// One record for each job and each edit: a save is small, and two tabs never overwrite each other's work.
const JOB = 'job/';
export const EDIT = 'entry/';
const RECEIPT = 'sent/';
const LIBRARY = 'library';

/** One step, which screens see whole. */
export interface Change {
  /** Copies from the server. A late one, no newer than the copy held, is ignored. */
  jobs?: JobDetail[];
  /** The copy that was held when the request for a job left. A reply cannot be late for that one. */
  heldBefore?: (jobId: string) => JobDetail | undefined;
  dropJobs?: string[];
  queue?: QueuedEdit[];
  dropEdits?: QueuedEdit[];
  /** Edits that the server has taken. */
  acknowledged?: QueuedEdit[];
  library?: Library;
}

/** One member's copies of jobs and queue of edits: in memory, on disk and in the store. */
export interface Records {
  cache: ReadonlyMap<string, JobDetail>;
  libraryDigest: () => string | undefined;
  queueOf: (jobId: string) => QueuedEdit[];
  change: (change: Change) => void;
  /** Newest first. */
  receipts: () => Receipt[];
  setReceipts: (receipts: Receipt[]) => void;
  /** Takes in records that are on disk already: at start, or from another tab. */
  absorb: (records: Map<string, unknown>) => void;
  /** Leaves on disk only the receipts, the unsent work and the jobs that it belongs to. */
  forgetCache: () => void;
}

interface Options {
  member: Member;
  store: StoreApi<SyncState>;
  disk: Disk;
  photoFiles: PhotoFiles;
  serverNow: () => number;
  today: () => string;
}

export const folderOf = (memberId: string): string => `member/${memberId}/`;

export function createRecords({ member, store, disk, photoFiles, serverNow, today }: Options): Records {
  const folder = folderOf(member.id);
  const cache = new Map<string, JobDetail>();
  const edits = new Map<string, QueuedEdit>();
  let receipts: Receipt[] = [];
  let library: Library | undefined;

  const wanted: Wanted = () => {
    const date = today();
    const worked = new Set([...edits.values()].map(({ jobId }) => jobId));
    const jobs = [...cache.values()].map((job) => ({
      turn: worked.has(job.id) ? -1 : turnOf(job, date),
      record: [JOB + job.id, job] as [string, object],
    }));
    const others = [
      ...(library ? [[LIBRARY, library] as [string, object]] : []),
      ...receipts.map((receipt): [string, object] => [RECEIPT + receipt.queued.id, receipt]),
    ].map((record) => ({ turn: 0.5, record }));
    return [...jobs, ...others].sort((a, b) => a.turn - b.turn).map(({ record }) => record);
  };
  const onDisk = disk.cache(folder, wanted);

  function acknowledge(queued: QueuedEdit, online?: boolean): void {
    receipts = withReceipt(receipts, { queued, sentAt: serverNow(), online });
  }

  function takeJob(job: JobDetail, heldBefore?: JobDetail): boolean {
    const held = cache.get(job.id);
    // A restored server's versions are lower, and only a reply that cannot be late proves that.
    if (held && job.version <= held.version && (held !== heldBefore || isEqual(job, held))) return false;
    for (const done of held ? finishedOnline(held, job, member.id) : []) acknowledge(done, true);
    cache.set(job.id, job);
    return true;
  }

  function publish(touched: Set<string>, news?: Library): void {
    if (touched.size === 0 && !news) return;
    const before = store.getState();
    const queue = [...edits.values()].sort((a, b) => a.order - b.order);
    const jobs = { ...before.jobs };
    for (const jobId of touched) {
      const copy = cache.get(jobId);
      const own = queue.filter((queued) => queued.jobId === jobId);
      if (copy) jobs[jobId] = replaceEqualDeep(jobs[jobId], withQueuedEdits(copy, own, member));
      else delete jobs[jobId];
    }
    const guides = replaceEqualDeep(before.guides, news?.guides ?? before.guides);
    const templates = replaceEqualDeep(before.templates, news?.templates ?? before.templates);
    store.setState({ jobs, queue, guides, templates, ...(news && { firstSync: 'done' }) });
  }

  function drop(queued: QueuedEdit, isOnServer: boolean): void {
    edits.delete(queued.id);
    disk.write(folder + EDIT + queued.id, undefined);
    const photoId = photoIdOf(queued);
    if (!photoId || [...edits.values()].some((other) => photoIdOf(other) === photoId)) return;
    // A file that cannot be moved or deleted only takes up room.
    disk
      .flush()
      .then(() => (isOnServer ? photoFiles.markUploaded(photoId) : photoFiles.remove(photoId)))
      .catch(() => undefined);
  }

  store.setState(EMPTY_STATE);

  return {
    cache,
    libraryDigest: () => library?.digest,
    queueOf: (jobId) => store.getState().queue.filter((queued) => queued.jobId === jobId),
    receipts: () => receipts,
    setReceipts(next) {
      receipts = next;
      onDisk.touch();
    },
    change({ jobs = [], dropJobs = [], queue = [], dropEdits = [], acknowledged = [], ...change }) {
      const touched = new Set([...queue, ...dropEdits, ...acknowledged].map(({ jobId }) => jobId));
      for (const job of jobs) if (takeJob(job, change.heldBefore?.(job.id))) touched.add(job.id);
      for (const jobId of dropJobs) if (cache.delete(jobId)) touched.add(jobId);
      for (const queued of queue) {
        edits.set(queued.id, queued);
        disk.write(folder + EDIT + queued.id, queued);
      }
      for (const queued of dropEdits) drop(queued, false);
      for (const queued of acknowledged) {
        acknowledge(queued);
        drop(queued, true);
      }
      for (const queued of edits.values()) {
        const copy = queued.setAside && touched.has(queued.jobId) && cache.get(queued.jobId);
        if (copy && isAlreadySo(copy, queued, [...edits.values()])) drop(queued, false);
      }
      library = change.library ?? library;
      onDisk.touch();
      publish(touched, change.library);
    },
    absorb(records) {
      const touched = new Set<string>();
      for (const [key, value] of records) {
        if (key.startsWith(EDIT)) {
          const queued = (value as QueuedEdit | undefined) ?? edits.get(key.slice(EDIT.length));
          if (!queued) continue;
          if (value) edits.set(queued.id, queued);
          else edits.delete(queued.id);
          touched.add(queued.jobId);
        } else if (value && key.startsWith(JOB)) {
          const job = upgradedJob(value as JobDetail);
          onDisk.adopt(key, job);
          if (takeJob(job)) touched.add(job.id);
        } else if (value && key.startsWith(RECEIPT)) {
          const receipt = value as Receipt;
          onDisk.adopt(key, receipt);
          receipts = [receipt, ...receipts.filter(({ queued }) => queued.id !== receipt.queued.id)];
        } else if (value && key === LIBRARY) onDisk.adopt(key, (library = value as Library));
      }
      receipts.sort((a, b) => b.sentAt - a.sentAt);
      publish(touched, records.has(LIBRARY) ? library : undefined);
    },
    forgetCache() {
      const worked = new Set([...edits.values()].map(({ jobId }) => jobId));
      for (const jobId of cache.keys()) if (!worked.has(jobId)) cache.delete(jobId);
      library = undefined;
      onDisk.touch();
    },
  };
}
