import { type FileHandle, open } from 'node:fs/promises';
import { findTask } from '@smart-home/domain/rules/jobs';
import { errors } from '../../http/errors';
import type { Handlers, MemberRequest } from '../../http/handler';
import { transact, transaction } from '../../http/transaction';
import { assertMaySee, lockJobFor, lockJobOfTask } from '../jobs/access';
import { loadJob } from '../jobs/load';
import { acceptEdit } from '../tasks/accept';
import { assertWithinLimit, photoFolder, photoPath, type Rendition } from './files';
import { findPhoto } from './queries';
import { receivePhoto } from './upload';

export const photoHandlers = {
  'POST /photos': transaction({
    async load({ tx, caller, body }) {
      const job = await lockJobOfTask(tx, caller, body.taskId);
      const known = await findPhoto(tx.db, body.id);
      if (known && known.taskId !== body.taskId) throw errors.duplicate();
      return { job, known };
    },
    async act(request, { job, known }) {
      // Evidence that a review judged is never replaced, so announcing it again changes nothing.
      if (!known?.judged) await acceptEdit(request, job, { kind: 'addPhoto', ...request.body });
    },
    async reply({ db, body }, _, before) {
      const job = await loadJob(db, before.job.id);
      const photo = findTask(job, body.taskId).photos.find(({ id }) => id === body.id) ?? before.known;
      const uploadState = photo?.uploadState ?? 'pending';
      return { storageKey: body.id, uploadUrl: `/api/photos/${body.id}/file`, uploadState, job };
    },
  }),

  'PUT /photos/:id/file': ({ context, caller, id, body }) => {
    assertWithinLimit(Number(body.headers['content-length'] ?? 0));
    return receivePhoto(context, caller, id, body);
  },

  'DELETE /photos/:id': async (request) => {
    const photo = await findPhoto(request.db, request.id);
    if (!photo) return { job: null };
    const { id, taskId, jobId } = photo;
    return transact(request, {
      load: ({ tx, caller }) => lockJobFor(tx, caller, jobId),
      act(inside, job) {
        const { reviewRound = job.reviewRound } = inside.query;
        return acceptEdit(inside, job, { kind: 'removePhoto', id, taskId, reviewRound });
      },
      reply: async ({ db }) => ({ job: await loadJob(db, jobId) }),
    });
  },

  'GET /photos/:id/file': (request) => openPhoto(request, request.id, 'file'),

  'GET /photos/:id/thumbnail': (request) => openPhoto(request, request.id, 'thumbnail'),
} satisfies Handlers;

async function openPhoto(
  { context, caller }: MemberRequest,
  id: string,
  rendition: Rendition,
): Promise<FileHandle> {
  const photo = await findPhoto(context.db, id);
  assertMaySee(caller, photo, 'photo');
  const isShown = photo.uploadState === 'uploaded' && (photo.judged || !photo.removedAt);
  if (!isShown || !photo.file) throw errors.notFound('photo');
  return open(photoPath(photoFolder(context.settings.dataDir, caller.orgId), photo.file, rendition));
}
