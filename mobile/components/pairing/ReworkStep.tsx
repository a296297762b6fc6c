import type { Pairing } from '@smart-home/domain/schemas/pairing';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement } from 'react';
import { DoneButton } from '@/components/tasks/DoneButton';
import { NoteField } from '@/components/tasks/NoteField';
import type { TaskProps } from '@/components/tasks/runner';
import { TaskFrame } from '@/components/tasks/TaskFrame';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { DemoMark } from './DemoMark';
import { DeviceFacts } from './PairedDevice';
import type { PairingControls } from './usePairing';
import { usePlatformObstacle } from './usePlatformObstacle';

/** An open task whose device is still paired: say what was fixed, or pair again. */
export function ReworkStep({
  job,
  task,
  pairing,
  device,
}: TaskProps & { pairing: PairingControls; device: Pairing }): ReactElement {
  const obstacle = usePlatformObstacle();
  const latest = task.pairings.at(-1);
  return (
    <TaskFrame job={job} task={task} footer={<DoneButton task={task} />}>
      {latest?.state === 'failed' && !latest.cause && (
        <Notice role="alert" tone="failed" title="Pairing again failed" message={latest.message} />
      )}
      <NoteField task={task} label="What you fixed" />
      <Button
        variant="secondary"
        label="Pair again"
        icon={ScanLine}
        disabledBecause={obstacle}
        onPress={pairing.scanAgain}
      />
      <DeviceFacts device={device} />
      <DemoMark />
    </TaskFrame>
  );
}
