import { kindOf } from '@smart-home/domain/edits/edit';
import type { Content } from '@smart-home/domain/edits/kind';
import { countOf } from '@smart-home/domain/rules/wording';
import type { JobDetail } from '@smart-home/domain/schemas/job';
import type { Photo } from '@smart-home/domain/schemas/photo';
import { failedPhoto } from '@/services/sync/replay';
import { partOf, type QueuedEdit } from '@/services/sync/state';

export const STORAGE_FULL =
  'This phone is out of storage, so changes are not being saved on it. Free some space, and keep the app open.';
export const KEEP_OPEN = 'Keep the app open until Synced';

/** What the queue holds for one task, or for the job itself. */
export interface WorkLine extends Required<Content> {
  part: string;
  edits: QueuedEdit[];
  title: string;
  summary: string;
  photos: Photo[];
}

export function distinct(items: (string | null | undefined)[]): string[] {
  return [...new Set(items)].flatMap((item) => item || []);
}

export function workLines(queue: QueuedEdit[], job?: JobDetail): WorkLine[] {
  return distinct(queue.map(partOf)).map((part) => {
    const edits = queue.filter((queued) => partOf(queued) === part);
    const described = edits.map(({ edit }) => kindOf(edit).describe(edit, job));
    const photos = edits.flatMap(({ edit }) => (edit.kind === 'addPhoto' ? failedPhoto(edit) : []));
    const counted = photos.length > 0 ? countOf(photos.length, 'photo') : undefined;
    const texts = distinct(described.flatMap((each) => each.texts));
    const items = described.flatMap((each) => each.items ?? []);
    return {
      part,
      edits,
      title: edits[0]?.taskTitle ?? 'Job',
      summary: distinct([counted, ...described.flatMap(({ words }) => words)]).join(', '),
      // An earlier draft that a later one only continues adds nothing.
      texts: texts.filter((text) => !texts.some((other) => other !== text && other.startsWith(text))),
      items: [...new Map(items.map((item) => [item.label, item])).values()],
      photos,
    };
  });
}
