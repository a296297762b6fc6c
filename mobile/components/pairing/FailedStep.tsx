import type { Pairing } from '@smart-home/domain/schemas/pairing';
import CircleX from 'lucide-react-native/icons/circle-x';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DeviceAlertLines } from '@/components/devices/DeviceAlertLines';
import type { TaskProps } from '@/components/tasks/runner';
import { TaskFrame } from '@/components/tasks/TaskFrame';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice, Problem } from '@/components/ui/Notice';
import { DemoMark } from './DemoMark';
import { pairingHint } from './hints';
import { ScanQuestion } from './ScanQuestion';
import type { PairingControls } from './usePairing';
import { usePlatformObstacle } from './usePlatformObstacle';

export function FailedStep({
  job,
  task,
  pairing,
  attempt,
}: TaskProps & { pairing: PairingControls; attempt: Pairing }): ReactElement {
  const obstacle = usePlatformObstacle();
  const footer = (
    <>
      <Problem message={pairing.problem} />
      <Button
        label="Retry"
        icon={RotateCw}
        busy={pairing.busy}
        disabledBecause={obstacle}
        onPress={pairing.retry}
        guarded
      />
    </>
  );
  return (
    <TaskFrame job={job} task={task} footer={footer}>
      <View role="alert">
        <EmptyState icon={CircleX} tone="failed" title="Pairing failed">
          <AppText center>{attempt.message}</AppText>
          <AppText variant="caption" ink="muted" center>
            {attempt.serial} · Attempt {task.pairings.length}
          </AppText>
          <DemoMark />
        </EmptyState>
      </View>
      {job.deviceAlerts
        .filter(({ taskId }) => taskId === task.id)
        .map((alert) => (
          <Card key={alert.id}>
            <DeviceAlertLines job={job} alert={alert} />
          </Card>
        ))}
      <Notice tone="progress" title="When you retry" message={pairingHint(attempt.deviceCategory)} />
      <Button variant="secondary" label="Scan again" icon={ScanLine} onPress={pairing.scanAgain} />
      <ScanQuestion {...pairing} />
    </TaskFrame>
  );
}
