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
import { CodeEntry } from './CodeEntry';
import { Scanner } from './Scanner';
import { ScanQuestion } from './ScanQuestion';
import type { PairingControls } from './usePairing';
import { usePlatformObstacle } from './usePlatformObstacle';

/** Opens with the camera running, so pairing a device takes no tap at all. */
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
  return (
    <TaskFrame job={job} task={task} footer={<CodeEntry pairing={pairing} obstacle={obstacle} />}>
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
            caption={pairing.busy ? 'Checking the label…' : `Point at the ${category}’s label`}
            onRead={pairing.onRead}
          />
        )
      )}
      {pairing.skipsLabels && (
        <Button variant="link" label="Scan the same label again" onPress={pairing.scanAgain} />
      )}
      <ScanQuestion {...pairing} />
    </TaskFrame>
  );
}
