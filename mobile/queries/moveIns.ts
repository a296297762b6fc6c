import type { JobDetail } from '@smart-home/domain/schemas/job';
import type { MoveIn, Resident } from '@smart-home/domain/schemas/moveIn';
import { useQuery } from '@tanstack/react-query';
import { useOnline } from '@/hooks/useSync';
import { refreshJob } from '@/services/edits';
import { api } from '@/services/http';
import { queryClient } from './client';

/** The server may make two slow calls to the platform before it replies. */
const timeoutMs = 25_000;

const keyOf = (moveIn: JobDetail['moveIn']): unknown[] => ['moveIns', moveIn?.id, moveIn?.state];

/** The job's latest move-in with its resident, which the job leaves out. It is held in memory only. */
export function useMoveIn({ moveIn }: JobDetail): MoveIn | undefined {
  const online = useOnline();
  return useQuery({
    queryKey: keyOf(moveIn),
    queryFn: () => api('GET /move-ins/:id', { id: moveIn?.id ?? '' }),
    enabled: online && moveIn !== null,
  }).data;
}

/** Safe to repeat after a lost reply: the server takes the same details for the same move-in. */
export async function sendMoveIn(jobId: string, resident: Resident): Promise<MoveIn> {
  try {
    const moveIn = await api('POST /move-ins', { body: { ...resident, jobId }, timeoutMs });
    queryClient.setQueryData(keyOf(moveIn), moveIn);
    return moveIn;
  } finally {
    await refreshJob(jobId);
  }
}
