import { kindOf, taskIdOf } from '@smart-home/domain/edits/edit';
import { countOf } from '@smart-home/domain/rules/wording';
import type { QueuedEdit } from '@/services/sync/state';

export const STORAGE_FULL =
  'This phone is out of storage, so changes are not being saved on it. Free some space, and keep the app open.';

/** What the queue holds for one task, or for the job itself. */
export interface WorkLine {
  key: string;
  title: string;
  summary: string;
  /** Everything that the installer typed. */
  texts: string[];
  photoIds: string[];
}

export function distinct(items: (string | null | undefined)[]): string[] {
  return [...new Set(items)].flatMap((item) => item || []);
}

export function workLines(queue: QueuedEdit[]): WorkLine[] {
  const keyOf = ({ edit }: QueuedEdit): string => taskIdOf(edit) ?? 'job';
  return distinct(queue.map(keyOf)).map((key) => {
    const own = queue.filter((queued) => keyOf(queued) === key);
    const edits = own.map(({ edit }) => edit);
    const photoIds = edits.flatMap((edit) => (edit.kind === 'addPhoto' ? edit.id : []));
    const described = edits.map((edit) => kindOf(edit).describe(edit));
    const photos = photoIds.length > 0 ? countOf(photoIds.length, 'photo') : undefined;
    const texts = distinct(described.flatMap((each) => each.texts));
    return {
      key,
      title: own[0]?.taskTitle ?? 'Job',
      summary: distinct([photos, ...described.flatMap(({ words }) => words)]).join(', '),
      // An earlier draft that a later one only continues adds nothing.
      texts: texts.filter((text) => !texts.some((other) => other !== text && other.startsWith(text))),
      photoIds,
    };
  });
}
