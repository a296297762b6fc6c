import { countOf } from '@smart-home/domain/rules/wording';
import type { Edit } from '@smart-home/domain/schemas/edit';
import { type QueuedEdit, taskIdOf } from '@/services/sync/state';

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

const STATUS_WORDS = { done: 'Done', blocked: 'Blocked', todo: 'Resumed' };

function wordsFor(edit: Edit, photos: number): (string | undefined)[] {
  switch (edit.kind) {
    case 'start':
      return ['Started'];
    case 'submit':
      return ['Submit for QA'];
    case 'addPhoto':
      return [countOf(photos, 'photo')];
    case 'removePhoto':
      return ['Photo removed'];
    case 'troubleshoot':
      return ['Troubleshooting log'];
    case 'task':
      return [
        edit.result && (edit.result.checked ? 'Ticks' : 'Note'),
        edit.status && STATUS_WORDS[edit.status],
      ];
  }
}

function textsOf(edit: Edit): (string | null | undefined)[] {
  if (edit.kind === 'troubleshoot') return [edit.note];
  return edit.kind === 'task' ? [edit.result?.text, edit.blockReason] : [];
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
    const texts = distinct(edits.flatMap(textsOf));
    return {
      key,
      title: own[0]?.taskTitle ?? 'Job',
      summary: distinct(edits.flatMap((edit) => wordsFor(edit, photoIds.length))).join(', '),
      // An earlier draft that a later one only continues adds nothing.
      texts: texts.filter((text) => !texts.some((other) => other !== text && other.startsWith(text))),
      photoIds,
    };
  });
}
