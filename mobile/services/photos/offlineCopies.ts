import { isWorkable } from '@smart-home/domain/rules/jobs';
import { turnOf } from '@smart-home/domain/rules/offline';
import { todayIn } from '@smart-home/domain/rules/dates';
import type { JobDetail } from '@smart-home/domain/schemas/job';
import { API_URL } from '../config';
import { sync } from '../device';
import { photoIdOf } from '../sync/state';
import { photoCopies } from './files';

const MOST_COPIES = 150;
const FETCH_DELAY_MS = 1_000;
/** After a restore a photo leaves its job before it is set aside, and its copy may be the only one left. */
const PRUNE_DELAY_MS = 60_000;

/** Uploaded photos that the phone holds for rework with no signal: its own whole, and others' as thumbnails. */
export interface PhotoCopies {
  ids: () => Promise<string[]>;
  download: (photoId: string, url: string, headers: Record<string, string>) => Promise<void>;
  remove: (photoId: string) => Promise<void>;
}

/** The uploaded photos of the member's own jobs that pass the test, the most urgent job's first. */
function photosOf(passes: (job: JobDetail) => boolean): string[] {
  const { member, organization } = sync.session.getState();
  if (!member) return [];
  const today = todayIn(organization, sync.serverNow());
  return Object.values(sync.store.getState().jobs)
    .filter((job) => job.assigneeId === member.id && passes(job))
    .sort((a, b) => turnOf(a, today) - turnOf(b, today))
    .flatMap(({ tasks }) => tasks.flatMap(({ photos }) => photos))
    .flatMap(({ id, uploadState }) => (uploadState === 'uploaded' ? id : []))
    .slice(0, MOST_COPIES);
}

async function fetchMissing(): Promise<void> {
  const wanted = photosOf(isWorkable);
  if (wanted.length === 0 || !sync.device.getState().online) return;
  const held = new Set(await photoCopies.ids());
  for (const id of wanted.filter((each) => !held.has(each))) {
    const headers = { Authorization: `Bearer ${await sync.accessToken()}` };
    await photoCopies.download(id, `${API_URL}/api/photos/${id}/thumbnail`, headers);
  }
}

/** Deletes the copies that no job needs. With nobody signed in, that is all of them. */
export async function pruneCopies(): Promise<void> {
  const held = await photoCopies.ids();
  const wanted = new Set([
    ...photosOf(isWorkable),
    ...photosOf(({ status }) => status === 'submitted'),
    ...sync.store.getState().queue.map(photoIdOf),
  ]);
  for (const id of held) if (!wanted.has(id)) await photoCopies.remove(id);
}

/** Follows the signed-in member's jobs until the returned function is called. A failure waits for the next change. */
export function keepCopies(): () => void {
  let fetching: ReturnType<typeof setTimeout> | undefined;
  let pruning: ReturnType<typeof setTimeout> | undefined;
  let working = Promise.resolve();
  const inTurn = (work: () => Promise<void>) => (): void => {
    working = working.then(work).catch(() => undefined);
  };
  const cancel = (): void => [fetching, pruning].forEach((timer) => clearTimeout(timer));
  const plan = (): void => {
    cancel();
    fetching = setTimeout(inTurn(fetchMissing), FETCH_DELAY_MS);
    if (sync.store.getState().firstSync === 'done') pruning = setTimeout(inTurn(pruneCopies), PRUNE_DELAY_MS);
  };
  const stops = [
    sync.store.subscribe(({ jobs }, before) => jobs !== before.jobs && plan()),
    sync.device.subscribe(({ online }, before) => online && !before.online && plan()),
    cancel,
  ];
  plan();
  return () => stops.forEach((stop) => stop());
}
