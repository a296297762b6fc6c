import { canWork } from '@smart-home/domain/rules/jobs';
import { pairedDevice } from '@smart-home/domain/rules/tasks';
import { type ReactElement, useEffect, useRef } from 'react';
import type { TaskProps } from '@/components/tasks/runner';
import { TaskFrame } from '@/components/tasks/TaskFrame';
import { buzz } from '@/services/haptics';
import { sentScans } from '@/stores/memoryOnly';
import { FailedStep } from './FailedStep';
import { PairedDevice } from './PairedDevice';
import { PendingStep } from './PendingStep';
import { ReworkStep } from './ReworkStep';
import { ScanStep } from './ScanStep';
import { usePairing } from './usePairing';

export function PairingTask({ job, task }: TaskProps<'pairing'>): ReactElement {
  const pairing = usePairing(task);
  const latest = task.pairings.at(-1);
  const device = pairedDevice(task);

  const state = latest?.state;
  const shownState = useRef(state);
  useEffect(() => {
    if (state === 'paired') sentScans.delete(task.id);
    if (state !== shownState.current && state !== 'pending') buzz(state === 'paired' ? 'success' : 'error');
    shownState.current = state;
  }, [state, task.id]);

  if (!canWork(job, task)) {
    return (
      <TaskFrame job={job} task={task}>
        {device && <PairedDevice device={device} />}
      </TaskFrame>
    );
  }
  const step = { job, task, pairing };
  if (latest?.state === 'pending') return <PendingStep job={job} task={task} attempt={latest} />;
  if (!latest || pairing.rescanning) return <ScanStep {...step} />;
  if (device) return <ReworkStep {...step} device={device} />;
  return <FailedStep {...step} attempt={latest} />;
}
