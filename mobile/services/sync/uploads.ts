import { turnOf } from '@smart-home/domain/rules/offline';
import type { JobDetail } from '@smart-home/domain/schemas/job';
import type { Context } from './context';
import { PHOTO_LOST } from './refusals';
import { RequestError } from './requestError';

/** How long an upload may show no progress. Networks buffer, so its last bytes can be long on their way. */
const PATIENCE_MS = 90_000;
const MOST_DOUBLINGS = 3;

export type Upload = (jobId: string, photoId: string) => Promise<JobDetail>;

/** Photos go one at a time, today's first: on a shared weak link none would finish. */
export function createUploads({ api, ports, records, store, isOpen, today }: Context): Upload {
  const line: { turn: number; go: () => void }[] = [];
  let busy = false;
  let stalls = 0;

  function admitNext(): void {
    const next = line.sort((a, b) => a.turn - b.turn).shift();
    busy = next !== undefined;
    next?.go();
  }

  function waitInLine(jobId: string): Promise<void> {
    const job = records.cache.get(jobId);
    return new Promise((go) => {
      line.push({ turn: job ? turnOf(job, today()) : 0, go });
      if (!busy) admitNext();
    });
  }

  function show(upload: { photoId: string; percent: number } | null): void {
    if (isOpen() && upload?.percent !== store.getState().upload?.percent) store.setState({ upload });
  }

  async function send(photoId: string): Promise<JobDetail> {
    if (!(await ports.photoFiles.has(photoId))) throw new RequestError(410, PHOTO_LOST);
    show({ photoId, percent: 0 });
    const { job } = await api('PUT /photos/:id/file', {
      id: photoId,
      body: photoId,
      timeoutMs: PATIENCE_MS * 2 ** Math.min(stalls, MOST_DOUBLINGS),
      onProgress: (sent, total) => show({ photoId, percent: Math.floor((100 * sent) / total) }),
      onTimeout: () => (stalls += 1),
    });
    stalls = 0;
    return job;
  }

  return async (jobId, photoId) => {
    await waitInLine(jobId);
    return send(photoId).finally(() => {
      show(null);
      admitNext();
    });
  };
}
