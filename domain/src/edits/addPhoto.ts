import { assertCanWork, findTask, startJob, withTask } from '../rules/jobs';
import { omit } from '../rules/omit';
import { Refusal } from '../rules/refusal';
import { assertRound } from '../rules/rounds';
import { notAfter } from '../rules/tasks';
import { countOf } from '../rules/wording';
import type { JobDetail } from '../schemas/job';
import type { Photo } from '../schemas/photo';
import type { Task } from '../schemas/task';
import { type EditKind, type InputOf, schema, withRound } from './kind';
import { isDone } from './task';

const input = schema(({ z, id, round, stamp }) =>
  z.object({
    reviewRound: round,
    id,
    taskId: id,
    takenAt: stamp,
    source: z.enum(['camera', 'library']).optional(),
    /** When the phone added it. Left out, it is now. */
    addedAt: stamp.optional(),
  }),
);
/** `localUri` and `digest` stay on the phone. The server takes its own digest from the file. */
export type AddPhotoEdit = { kind: 'addPhoto' } & Pick<Photo, 'localUri' | 'digest'> & InputOf<typeof input>;

export const addPhoto: EditKind<AddPhotoEdit, typeof input> = {
  input,
  stamp: withRound,
  apply(job, edit, actor) {
    const task = findTask(job, edit.taskId);
    const known = task.photos.find(({ id }) => id === edit.id);
    if (known?.uploadState === 'uploaded') return job;
    assertRound(job, edit.reviewRound, edit.taskId);
    if (known) assertCanWork(job, task);
    else roomForPhotos(job, task);

    const photo: Photo = {
      ...omit(edit, 'kind', 'reviewRound'),
      storageKey: edit.id,
      addedAt: known?.addedAt ?? notAfter(edit.addedAt ?? actor.now, actor.now),
      uploadState: 'pending',
    };
    const photos = known
      ? task.photos.map((other) => (other === known ? photo : other))
      : [...task.photos, photo];
    return withTask(startJob(job), { ...task, photos });
  },
  async send(edit, { call, upload }) {
    const { job } = await call('POST /photos', { body: omit(edit, 'kind', 'localUri', 'digest') });
    return isUploaded(job, edit.id) ? job : upload(edit.id);
  },
  isAlreadySo: (job, { id }) => isUploaded(job, id),
  isNeededBy: ({ taskId }, later) => later.kind === 'submit' || (isDone(later) && later.taskId === taskId),
  // The sync sheet counts and shows the photos themselves.
  describe: () => ({ words: [] }),
};

/** How many more photos the task takes. Throws a Refusal when it takes none. */
export function roomForPhotos(job: JobDetail, task: Task): number {
  assertCanWork(job, task);
  if (task.type !== 'photo') throw new Refusal('invalid_input', 'This task takes no photos');
  const { maxPhotos } = task.config;
  if (task.photos.length < maxPhotos) return maxPhotos - task.photos.length;
  throw new Refusal(
    'too_many_photos',
    `This task takes at most ${countOf(maxPhotos, 'photo')}. Remove one first.`,
  );
}

function isUploaded(job: JobDetail, photoId: string): boolean {
  return job.tasks.some(({ photos }) =>
    photos.some(({ id, uploadState }) => id === photoId && uploadState === 'uploaded'),
  );
}
