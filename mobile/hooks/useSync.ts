import { todayIn } from '@smart-home/domain/rules/dates';
import { isInView } from '@smart-home/domain/rules/views';
import type { JobDetail } from '@smart-home/domain/schemas/job';
import type { Template } from '@smart-home/domain/schemas/template';
import type { Guide } from '@smart-home/domain/schemas/troubleshoot';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { sync } from '@/services/device';
import type { SaveState } from '@/services/sync/disk';
import { hasStatus, noReply, RequestError } from '@/services/sync/requestError';
import { isWaiting, type QueuedEdit, type SyncState } from '@/services/sync/state';
import { currentJob } from '@/services/edits';
import { useMember, useOrganization } from '@/stores/session';
import { useDeviceStore, useSyncStore } from '@/stores/sync';

const DATE_CHECK_MS = 5_000;

export function useMyJobs(): JobDetail[] {
  const { id } = useMember();
  return useSyncStore(useShallow(({ jobs }) => Object.values(jobs).filter((job) => job.assigneeId === id)));
}

export function useTodayCount(): number {
  const { id } = useMember();
  const today = useToday();
  return useSyncStore(
    ({ jobs }) =>
      Object.values(jobs).filter((job) => job.assigneeId === id && isInView(job, 'today', today)).length,
  );
}

export function useJob(jobId: string): JobDetail | undefined {
  return useSyncStore(({ jobs }) => jobs[jobId]);
}

export interface GoneJob {
  jobId: string;
  /** Known if the screen showed the job before it went. */
  unitLabel: string | undefined;
  cause: 'reassigned' | 'deleted';
}

interface OpenJob {
  job: JobDetail | undefined;
  /** Why there is no job to show. */
  error: RequestError | null;
  /** Set when that is because the member may no longer see it. */
  gone: GoneJob | undefined;
  retry: () => void;
}

/** Loads any job into the store, and keeps it there and fresh while the screen is mounted. */
export function useOpenJob(jobId: string): OpenJob {
  const job = useJob(jobId);
  const memberId = useMember().id;
  const online = useOnline();
  const [failure, setFailure] = useState<{ jobId: string; error: RequestError } | null>(null);
  const missing = job === undefined;
  const [seen, setSeen] = useState<Pick<JobDetail, 'id' | 'unitLabel'>>();
  if (job && (job.id !== seen?.id || job.unitLabel !== seen.unitLabel)) setSeen(job);

  const load = useCallback(() => {
    sync
      .forMember()
      ?.refresh(jobId)
      .then(
        () => setFailure(null),
        (error: unknown) => setFailure({ jobId, error: error instanceof RequestError ? error : noReply() }),
      );
  }, [jobId]);
  const retry = useCallback(() => {
    setFailure(null);
    load();
  }, [load]);

  useEffect(() => sync.forMember()?.watch(jobId), [jobId]);
  // Syncs keep the member's own jobs fresh; a copy of someone else's may have been lying there.
  useEffect(() => {
    const held = currentJob(jobId);
    if (held && held.assigneeId !== memberId) load();
  }, [load, jobId, memberId]);
  // A job that vanishes is asked for too, to learn why.
  useEffect(() => {
    if (missing) load();
  }, [load, missing, online]);

  const error = missing && failure?.jobId === jobId ? failure.error : null;
  const unitLabel = seen?.id === jobId ? seen.unitLabel : undefined;
  const cause = error?.status === 403 ? 'reassigned' : 'deleted';
  return { job, error, retry, gone: hasStatus(error, 403, 404) ? { jobId, unitLabel, cause } : undefined };
}

/** Whether a job's Submit still waits to be sent. */
export function useSubmitUnsent(jobId: string): boolean {
  return useSyncStore(({ queue }) =>
    queue.some((queued) => queued.jobId === jobId && queued.edit.kind === 'submit' && isWaiting(queued)),
  );
}

/** The latest Done or Submit that `undo` can still take back, of one job or of any. */
export function useUndoable(jobId?: string): QueuedEdit | undefined {
  return useSyncStore(({ queue, undoable }) =>
    queue
      .filter(
        (queued) => undoable.includes(queued.id) && isWaiting(queued) && (!jobId || queued.jobId === jobId),
      )
      .at(-1),
  );
}

/** The ids of the jobs that have work waiting to be sent. */
export function useWaitingJobIds(): string[] {
  return useSyncStore(
    useShallow(({ queue }) => [...new Set(queue.filter(isWaiting).map(({ jobId }) => jobId))]),
  );
}

/** Everything that is only on this phone, waiting or set aside. */
export function useUnsentCount(): number {
  return useSyncStore(({ queue }) => queue.length);
}

export function useFirstSync(): SyncState['firstSync'] {
  return useSyncStore(({ firstSync }) => firstSync);
}

export function useGuides(): Guide[] {
  return useSyncStore(({ guides }) => guides);
}

export function useTemplates(): Template[] {
  return useSyncStore(({ templates }) => templates);
}

export function useOnline(): boolean {
  return useDeviceStore(({ online }) => online);
}

export function useSaveState(): SaveState {
  return useDeviceStore(({ saveState }) => saveState);
}

/** The organization's date. It reads the clock, because a sleeping phone would miss a timer set for midnight. */
export function useToday(): string {
  const organization = useOrganization();
  const read = useMemo(() => () => todayIn(organization, sync.serverNow()), [organization]);
  const [today, setToday] = useState(read);
  useEffect(() => {
    const check = (): void => setToday(read());
    // An admin may just have changed the zone.
    check();
    const timer = setInterval(check, DATE_CHECK_MS);
    return () => clearInterval(timer);
  }, [read]);
  return today;
}
