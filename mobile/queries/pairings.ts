import { PAIRING_POLL_MS } from '@smart-home/domain/rules/pairing';
import type { JobDetail } from '@smart-home/domain/schemas/job';
import type { Pairing } from '@smart-home/domain/schemas/pairing';
import type { TaskOf } from '@smart-home/domain/schemas/task';
import { useEffect } from 'react';
import { useOnline } from '@/hooks/useSync';
import { refreshJob } from '@/services/edits';
import { api } from '@/services/http';
import { hasStatus } from '@/services/sync/requestError';
import { type Scan, sentScans } from '@/stores/memoryOnly';
import { changed } from './changedJob';

// Screens read pairings from their job, so each call here ends by refreshing it.

/** The server may make three slow calls to the platform before it replies. */
const timeoutMs = 30_000;

/** Keeps the scan for Retry, unless the server refused it. */
export async function startPairing({ id, jobId, config }: TaskOf<'pairing'>, scan: Scan): Promise<void> {
  try {
    await api('POST /pairings', { body: { ...scan, ...config, taskId: id }, timeoutMs });
  } catch (error) {
    // With no reply the pairing may have started, and a 409 may mean that the task has moved on.
    if (hasStatus(error, 0)) sentScans.set(id, scan);
    void refreshJob(jobId);
    throw error;
  }
  sentScans.set(id, scan);
  await refreshJob(jobId);
}

/** Has the server ask the platform again, which finds a device that joined after the attempt timed out. */
export async function recheckPairing(jobId: string, id: string): Promise<Pairing> {
  const pairing = await api('GET /pairings/:id', { id });
  await refreshJob(jobId);
  return pairing;
}

export const cancelPairing = (jobId: string, id: string): Promise<JobDetail> =>
  changed(jobId, api('DELETE /pairings/:id', { id }));

/** `id` is that of the device's pairing. */
export const removeDevice = (jobId: string, id: string, byHand: boolean): Promise<JobDetail> =>
  changed(jobId, api('POST /pairings/:id/removal', { id, body: { byHand }, timeoutMs }));

/** Polls a pending pairing. The server's event usually brings the result sooner. */
export function usePairingPoll(jobId: string, { id, message }: Pairing): void {
  const online = useOnline();
  useEffect(() => {
    if (!online) return;
    const poll = async (): Promise<void> => {
      const fresh = await api('GET /pairings/:id', { id }).catch(() => undefined);
      if (fresh?.state !== 'pending' || fresh.message !== message) await refreshJob(jobId);
    };
    const timer = setInterval(poll, PAIRING_POLL_MS);
    return () => clearInterval(timer);
  }, [id, jobId, message, online]);
}
