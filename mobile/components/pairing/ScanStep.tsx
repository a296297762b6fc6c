import { useIsFocused } from 'expo-router';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import Unplug from 'lucide-react-native/icons/unplug';
import type { ReactElement } from 'react';
import { type TaskProps, useAdvance } from '@/components/tasks/runner';
import { TaskFrame } from '@/components/tasks/TaskFrame';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useOnline } from '@/hooks/useSync';
import { capitalized } from '@/services/format';
import { Scanner } from './camera/Scanner';
import { CodeEntry } from './CodeEntry';
import { ScanQuestion } from './ScanQuestion';
import type { PairingControls } from './usePairing';
import { usePlatformObstacle } from './usePlatformObstacle';
import { type ScanState, useScanning } from './useScanning';

const CAPTIONS: Record<Exclude<ScanState, 'looking'>, string> = {
  checking: 'Checking the label…',
  typing: 'Paused while you type',
  offered: 'Check the serial, then tap Pair device',
  outside: 'Move the label into the frame',
  ignored: 'That label was just read',
  crowded: 'Two setup codes. Frame only one',
};

/** Opens with the camera running, so pairing by a setup code takes no tap at all. */
export function ScanStep({
  job,
  task,
  pairing,
}: TaskProps<'pairing'> & { pairing: PairingControls }): ReactElement {
  const obstacle = usePlatformObstacle();
  const advance = useAdvance();
  const online = useOnline();
  // Under Troubleshoot this screen stays mounted, and must not go on scanning.
  const focused = useIsFocused();
  const category = task.config.deviceCategory;
  const scanning = useScanning(task, pairing);
  const { state } = scanning;
  return (
    <TaskFrame
      job={job}
      task={task}
      footer={<CodeEntry pairing={pairing} scanning={scanning} obstacle={obstacle} />}
    >
      <AppText ink="muted">
        Expected device: <AppText variant="strong">{capitalized(category)}</AppText>
      </AppText>
      {obstacle ? (
        <EmptyState
          icon={online ? Unplug : WifiOff}
          title={`The ${category} cannot be paired yet`}
          message="Do the other tasks, then come back."
        >
          <Button variant="link" label="Skip for now" onPress={advance} />
        </EmptyState>
      ) : (
        focused && (
          <Scanner
            caption={state === 'looking' ? `Point at the ${category}’s label` : CAPTIONS[state]}
            onSight={scanning.onSight}
          >
            {state === 'ignored' && (
              <Button variant="secondary" label="Scan it again" onPress={scanning.stopIgnoring} />
            )}
          </Scanner>
        )
      )}
      <ScanQuestion {...pairing} />
    </TaskFrame>
  );
}
