import type { Context } from './context';
import { JOB_DELETED, JOB_REASSIGNED } from './refusals';
import { hasStatus } from './requestError';
import { type Account, isWaiting } from './state';

export interface Puller {
  /** Fetches what changed since the last time. Calls made meanwhile share one further fetch. Never rejects. */
  pull: () => Promise<void>;
  /** Fetches one job. One that the member may no longer see leaves the phone, and its work is set aside. */
  refresh: (jobId: string) => Promise<void>;
  /** Keeps a job on the phone and fresh, whoever's it is, until the returned function is called. */
  watch: (jobId: string) => () => void;
}

export function createPuller(context: Context, onAccount: (account: Account) => void): Puller {
  const { records, api, store } = context;
  const watched: string[] = [];
  let running: Promise<void> | undefined;
  let next: Promise<void> | undefined;

  async function refresh(jobId: string): Promise<void> {
    const held = records.cache.get(jobId);
    try {
      records.change({ jobs: [await api('GET /jobs/:id', { id: jobId })] });
    } catch (error) {
      // A newer copy that came meanwhile may mean that the job is back.
      if (hasStatus(error, 403, 404) && records.cache.get(jobId) === held) {
        const setAside = error.status === 403 ? JOB_REASSIGNED : JOB_DELETED;
        const queue = records.queueOf(jobId).map((queued) => ({ ...queued, setAside }));
        records.change({ dropJobs: [jobId], queue });
      }
      throw error;
    }
  }

  async function fetchChanges(): Promise<void> {
    const known = Object.fromEntries([...records.cache].map(([id, { version }]) => [id, version]));
    const reply = await api('POST /sync', { body: { known } });
    const own = new Set(reply.jobIds);
    const others = [...new Set([...records.cache.keys(), ...watched])].filter((id) => !own.has(id));
    // A copy that came after this request left is newer than the reply's list.
    const isFinishedWith = (id: string): boolean =>
      !watched.includes(id) &&
      !records.queueOf(id).some(isWaiting) &&
      records.cache.get(id)?.version === known[id];
    records.change({
      jobs: reply.jobs,
      dropJobs: others.filter(isFinishedWith),
      library: { guides: reply.guides, templates: reply.templates },
    });
    onAccount(reply);
    await Promise.allSettled(others.filter((id) => watched.includes(id)).map(refresh));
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
