import type { JobDetail } from '@smart-home/domain/schemas/job';
import type { MoveIn, Resident } from '@smart-home/domain/schemas/moveIn';
import { useQuery } from '@tanstack/react-query';
import { useOnline } from '@/hooks/useSync';
import { buzz } from '@/services/haptics';
import { api } from '@/services/http';
import { queryClient } from '@/services/queryClient';
import { refreshJob } from '@/services/edits';
import { residentDrafts } from '@/stores/memoryOnly';

/** The server may make two slow calls to the platform before it replies. */
const REQUEST_TIMEOUT_MS = 25_000;

const keyOf = (moveIn: JobDetail['moveIn']): unknown[] => ['moveIns', moveIn?.id, moveIn?.state];

/** The job's latest move-in with its resident, which the job leaves out. It is held in memory only. */
export function useMoveIn({ moveIn }: JobDetail): MoveIn | undefined {
  const online = useOnline();
  return useQuery({
    queryKey: keyOf(moveIn),
    queryFn: () => api.get<MoveIn>(`/move-ins/${moveIn?.id}`),
    enabled: online && moveIn !== null,
  }).data;
}

/** Safe to repeat after a lost reply: the server takes the same details for the same move-in. */
export async function sendMoveIn(jobId: string, resident: Resident): Promise<void> {
  try {
    const moveIn = await api.post<MoveIn>(
      '/move-ins',
      { ...resident, jobId },
      { timeoutMs: REQUEST_TIMEOUT_MS },
    );
    queryClient.setQueryData(keyOf(moveIn), moveIn);
    if (moveIn.state === 'done') residentDrafts.delete(jobId);
    if (moveIn.state !== 'pending') buzz(moveIn.state === 'done' ? 'success' : 'error');
  } finally {
    await refreshJob(jobId);
  }
}
