import { canWork } from '@smart-home/domain/rules/jobs';
import { pairedDevice } from '@smart-home/domain/rules/tasks';
import type { ReactElement } from 'react';
import type { TaskProps } from '@/components/tasks/runner';
import { TaskFrame } from '@/components/tasks/TaskFrame';
import { FailedStep } from './FailedStep';
import { PairedDevice } from './PairedDevice';
import { PendingStep } from './PendingStep';
import { ReworkStep } from './ReworkStep';
import { ScanStep } from './ScanStep';
import { usePairing } from './usePairing';
import { usePairingResult } from './usePairingResult';

export function PairingTask({ job, task }: TaskProps<'pairing'>): ReactElement {
  const pairing = usePairing(task);
  const latest = task.pairings.at(-1);
  const device = pairedDevice(task);
  usePairingResult(task);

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
  // Nothing failed where someone ended the pairing or the device left, and a remark on the task says which.
  return latest.cause ? <ScanStep {...step} /> : <FailedStep {...step} attempt={latest} />;
}
