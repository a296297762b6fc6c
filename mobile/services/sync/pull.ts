import { digestOf, revisionOf } from '@smart-home/domain/rules/digest';
import { isKeptOnPhone, SYNC_PAGE } from '@smart-home/domain/rules/offline';
import type { Context } from './context';
import { askedIdOf, toCheck } from './receipts';
import { JOB_DELETED, JOB_REASSIGNED, SERVER_RESTORED } from './refusals';
import { hasStatus } from './requestError';
import { setAsideForgotten } from './restore';
import { type Account, isWaiting } from './state';

/** A long download starts over for a newer request, which may bring a job of today, after this many pages. */
const PAGES_BEFORE_RESTART = 10;

export interface Puller {
  /** Fetches what changed since the last time. Calls made meanwhile share one further fetch. Never rejects. */
  pull: () => Promise<void>;
  /** Fetches one job. One that the member may no longer see leaves the phone, and its work is set aside. */
  refresh: (jobId: string) => Promise<void>;
  /** Keeps a job on the phone and fresh, whoever's it is, until the returned function is called. */
  watch: (jobId: string) => () => void;
}

export function createPuller(context: Context, onAccount: (account: Account) => void): Puller {
  const { api, member, records, store } = context;
  const watched: string[] = [];
  let running: Promise<void> | undefined;
  let next: Promise<void> | undefined;

  async function refresh(jobId: string): Promise<void> {
    const held = records.cache.get(jobId);
    try {
      records.change({ jobs: [await api('GET /jobs/:id', { id: jobId })], heldBefore: () => held });
    } catch (error) {
      // A newer copy that came meanwhile may mean that the job is back.
      if (hasStatus(error, 403, 404) && records.cache.get(jobId) === held) {
        const reason = error.status === 403 ? JOB_REASSIGNED : JOB_DELETED;
        const queue = records.queueOf(jobId).map((queued) => {
          const isLost = queued.setAside?.code === SERVER_RESTORED.code;
          return isLost ? queued : { ...queued, setAside: reason };
        });
        records.change({ dropJobs: [jobId], queue });
      }
      throw error;
    }
  }

  async function fetchPages(jobIds: string[]): Promise<void> {
    const wanted = [...jobIds];
    for (let page = 0; wanted.length > 0; page += 1) {
      if (next && page >= PAGES_BEFORE_RESTART) return;
      const ids = wanted.splice(0, SYNC_PAGE);
      const held = new Map(ids.map((id) => [id, records.cache.get(id)]));
      const { jobs, rest } = await api('POST /sync/jobs', { body: { jobIds: ids } });
      wanted.unshift(...rest);
      records.change({ jobs, heldBefore: (id) => held.get(id) });
    }
  }

  async function fetchChanges(): Promise<void> {
    const held = new Map(records.cache);
    const today = context.today();
    const own = [...held.values()].filter((job) => job.assigneeId === member.id && isKeptOnPhone(job, today));
    const asked = toCheck(records.receipts());
    const acknowledged = asked.map(askedIdOf);
    const body = { digest: digestOf(own), libraryDigest: records.libraryDigest(), acknowledged };
    const reply = await api('POST /sync', { body });
    if (reply.member && reply.organization)
      onAccount({ member: reply.member, organization: reply.organization });

    const { jobIds = own.map(({ id }) => id), revisions, guides, templates, libraryDigest } = reply;
    const stale = jobIds.filter((id, index) => {
      const copy = records.cache.get(id);
      return revisions && (!copy || revisionOf(copy) !== revisions[index]);
    });
    // Today says "loading" until the library is in, so the first page goes before it.
    await fetchPages(stale.slice(0, SYNC_PAGE));
    const listed = new Set(jobIds);
    const others = [...new Set([...records.cache.keys(), ...watched])].filter((id) => !listed.has(id));
    // A copy that came after this request left is newer than the reply's list.
    const isFinishedWith = (id: string): boolean =>
      !watched.includes(id) && !records.queueOf(id).some(isWaiting) && records.cache.get(id) === held.get(id);
    const library = guides && templates && { guides, templates, digest: libraryDigest };
    records.change({ dropJobs: others.filter(isFinishedWith), library });
    await Promise.allSettled(others.filter((id) => watched.includes(id)).map(refresh));
    if (await setAsideForgotten(context, asked, reply.forgotten, refresh)) return fetchChanges();
    await fetchPages(stale.slice(SYNC_PAGE));
  }

  function pull(): Promise<void> {
    if (running) {
      return (next ??= running.then(() => {
        next = undefined;
        return pull();
      }));
    }
    return (running = fetchChanges()
      .catch(() => {
        if (context.isOpen() && store.getState().firstSync !== 'done')
          store.setState({ firstSync: 'failed' });
      })
      .finally(() => (running = undefined)));
  }

  return {
    pull,
    refresh,
    watch(jobId) {
      watched.push(jobId);
      return () => void watched.splice(watched.indexOf(jobId), 1);
    },
  };
}
