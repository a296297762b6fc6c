import type { Job, JobDetail } from '@smart-home/domain/schemas/job';
import type { MoveIn, MoveInStatus } from '@smart-home/domain/schemas/moveIn';
import { useQuery } from '@tanstack/react-query';
import { useOnline } from '@/hooks/useSync';
import { refreshJob } from '@/services/edits';
import { api } from '@/services/http';
import { changed } from './changedJob';
import type { Body } from './client';

/** The server may make two slow calls to the platform before it replies. */
const timeoutMs = 25_000;

/** The job's latest move-in with its resident, which the job leaves out. It is held in memory only. */
export function useMoveIn({ version }: Job, status: MoveInStatus | null): MoveIn | undefined {
  const online = useOnline();
  const id = status?.id ?? '';
  return useQuery<MoveIn>({
    queryKey: ['moveIns', id, version],
    queryFn: () => api('GET /move-ins/:id', { id }),
    enabled: online && status !== null,
    placeholderData: (earlier) => (earlier?.id === id ? earlier : undefined),
  }).data;
}

/** Safe to repeat after a lost reply: the server takes the same details for the same move-in. */
export function sendMoveIn(body: Body<'POST /move-ins'>): Promise<MoveIn> {
  return api('POST /move-ins', { body, timeoutMs }).finally(() => refreshJob(body.jobId));
}

/** Rejects with the platform's words when it refuses the correction of a resident who has moved in. */
export async function correctMoveIn({ id, jobId }: MoveIn, body: Body<'PUT /move-ins/:id'>): Promise<void> {
  const { moveIn } = await changed(jobId, api('PUT /move-ins/:id', { id, body, timeoutMs }));
  if (moveIn?.state !== 'done' || moveIn.change || !moveIn.message) return;
  throw new Error((await api('GET /move-ins/:id', { id })).message ?? moveIn.message);
}

export const withdrawMoveIn = ({ id, jobId }: MoveIn): Promise<JobDetail> =>
  changed(jobId, api('DELETE /move-ins/:id', { id, timeoutMs }));

export const reportChecked = (
  { id, jobId }: MoveIn,
  body: Body<'POST /move-ins/:id/checked'>,
): Promise<JobDetail> => changed(jobId, api('POST /move-ins/:id/checked', { id, body, timeoutMs }));

export const eraseResident = ({ id, jobId }: MoveIn): Promise<JobDetail> =>
  changed(jobId, api('DELETE /move-ins/:id/resident', { id }));
