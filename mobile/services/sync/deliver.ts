import type { JobDetail } from '@smart-home/domain/schemas/job';
import type { Context } from './context';
import { isUploaded, PHOTO_LOST } from './refusals';
import { RequestError } from './requestError';
import type { QueuedEdit } from './state';
import type { Call } from './transport';

/** Sends one entry, and gives the job as it then stands. */
export async function deliver({ request, ports }: Context, queued: QueuedEdit): Promise<JobDetail | null> {
  const { edit, jobId } = queued;
  const write = <Reply = { job: JobDetail | null }>(
    method: Call['method'],
    path: string,
    body?: unknown,
  ): Promise<Reply> => request({ method, path, body, idempotencyKey: queued.id });

  switch (edit.kind) {
    case 'start':
    case 'submit':
      return write<JobDetail>('POST', `/jobs/${jobId}/${edit.kind}`, { reviewRound: edit.reviewRound });
    case 'task': {
      const { kind, taskId, ...body } = edit;
      return (await write('PATCH', `/tasks/${taskId}`, body)).job;
    }
    case 'troubleshoot': {
      const { kind, ...body } = edit;
      return (await write('POST', '/troubleshoot-logs', body)).job;
    }
    case 'removePhoto':
      return (await write('DELETE', `/photos/${edit.id}?reviewRound=${edit.reviewRound}`)).job;
    case 'addPhoto': {
      const { kind, localUri, ...body } = edit;
      if (!(await ports.photoFiles.has(edit.id))) throw new RequestError(410, PHOTO_LOST);
      const target = await write<{ uploadUrl: string; job: JobDetail }>('POST', '/photos', body);
      if (isUploaded(target.job, edit.id)) return target.job;
      const path = target.uploadUrl.slice('/api'.length);
      return (await request<{ job: JobDetail }>({ method: 'PUT', path, photoId: edit.id })).job;
    }
  }
}
