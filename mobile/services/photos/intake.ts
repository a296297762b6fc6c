import { roomForPhotos } from '@smart-home/domain/edits/addPhoto';
import { findTask } from '@smart-home/domain/rules/jobs';
import { type ExifDate, takenAtFrom } from '@smart-home/domain/rules/photos';
import { hasFile } from '@smart-home/domain/rules/tasks';
import { countOf } from '@smart-home/domain/rules/wording';
import type { JobDetail } from '@smart-home/domain/schemas/job';
import type { Photo } from '@smart-home/domain/schemas/photo';
import type { ImagePickerAsset } from 'expo-image-picker';
import { changePicked, type Picked } from '@/stores/pickedPhotos';
import { showToast } from '@/stores/toast';
import { sync } from '../device';
import { currentJob, editTask, memberSync, serverNow } from '../edits';
import { messageOf } from '../format';
import { discardCopy, readExifDate, resizePhoto } from './resize';

export interface Target {
  jobId: string;
  taskId: string;
  source: NonNullable<Photo['source']>;
}

// One at a time, across tasks too: a decoded photo takes tens of megabytes.
let lastInLine: Promise<void> = Promise.resolve();

function jobOf({ jobId }: Target): JobDetail {
  const job = currentJob(jobId);
  if (!job) throw new Error('This job is no longer on this phone.');
  return job;
}

/** Throws when there is none. */
export function roomLeft(target: Target): number {
  const job = jobOf(target);
  return roomForPhotos(job, findTask(job, target.taskId));
}

/** Gives each picked photo a tile at once, and then queues them. Resolves when the last is dealt with. */
export function takeIn(target: Target, assets: ImagePickerAsset[]): Promise<void> {
  const task = findTask(jobOf(target), target.taskId);
  const owner = memberSync();
  const pickedAt = serverNow();
  changePicked(task, ({ saving, refusals }) => ({
    saving: saving + assets.length,
    refusals: saving > 0 ? refusals : [],
  }));
  for (const asset of assets) {
    lastInLine = lastInLine.then(async () => {
      const refused = await keep(target, asset, pickedAt, owner.addPhoto).then(
        () => [],
        (error: unknown) => [messageOf(error)],
      );
      // For a file of no known type, Android's picker gives the original and not a copy.
      if (asset.type !== null) discardCopy(asset.uri);
      if (owner !== sync.forMember()) return;
      const picked = changePicked(task, ({ saving, refusals }) => ({
        saving: saving - 1,
        refusals: [...refusals, ...refused],
      }));
      if (picked.saving === 0) afterLast(picked);
    });
  }
  return lastInLine;
}

async function keep(
  target: Target,
  asset: ImagePickerAsset,
  pickedAt: number,
  addPhoto: ReturnType<typeof memberSync>['addPhoto'],
): Promise<void> {
  const { jobId, taskId, source } = target;
  roomLeft(target);
  // A file with no Exif is dated now.
  const exif: ExifDate = source === 'library' ? await readExifDate(asset).catch(() => ({})) : {};
  const { uri, digest } = await resizePhoto(asset).catch((cause: unknown) => {
    throw new Error('The file could not be read as a photo. Use a JPEG or PNG.', { cause });
  });
  try {
    const held = findTask(jobOf(target), taskId).photos.filter(hasFile);
    if (digest && held.some((photo) => photo.digest === digest)) {
      throw new Error('This task has the same picture already.');
    }
    const zone = sync.session.getState().organization ?? { timeZone: 'UTC' };
    await addPhoto(jobId, taskId, uri, { source, digest, takenAt: takenAtFrom(exif, zone, pickedAt) });
  } catch (error) {
    discardCopy(uri);
    throw error;
  }
}

/** The installer may be on another screen by now, so bad news goes in a toast. */
function afterLast({ task, doneWaits, refusals }: Picked): void {
  const problem = refusedPhotos(refusals);
  if (problem && !doneWaits && !currentJob(task.jobId)) showToast(problem);
  if (!doneWaits) return;
  try {
    if (problem) throw new Error(problem);
    editTask(task.jobId, task.id, { status: 'done' });
  } catch (error) {
    showToast(`“${task.title}” is not done. ${messageOf(error)}`);
  }
  changePicked(task, () => ({ doneWaits: false }));
}

/** Which photos were not added, and why. Empty when all were. */
export function refusedPhotos(refusals: string[]): string {
  const count = (reason: string): number => refusals.filter((other) => other === reason).length;
  return [...new Set(refusals)]
    .map((reason) => `${countOf(count(reason), 'photo')} not added. ${reason}`)
    .join(' ');
}
