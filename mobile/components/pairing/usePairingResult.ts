import type { TaskOf } from '@smart-home/domain/schemas/task';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useAdvance } from '@/components/tasks/runner';
import { buzz } from '@/services/haptics';
import { sentScans } from '@/stores/memoryOnly';
import { useOrganization } from '@/stores/session';
import { showToast } from '@/stores/toast';

/** Signals a result that arrives while its task is on screen. A success moves on, naming the device. */
export function usePairingResult(task: TaskOf<'pairing'>): void {
  const advance = useAdvance();
  const focused = useIsFocused();
  const { platformDemo } = useOrganization();
  const latest = task.pairings.at(-1);
  const shown = useRef(latest);

  useEffect(() => {
    const before = shown.current;
    shown.current = latest;
    if (latest?.state === 'paired') sentScans.delete(task.id);
    if (!latest || (latest.id === before?.id && latest.state === before.state)) return;
    if (latest.state === 'failed' && !latest.cause) buzz('error');
    if (latest.state !== 'paired') return;
    buzz('success');
    showToast(
      `Paired ${latest.deviceName}, ${latest.platformDeviceId}${platformDemo ? ' (demo platform)' : ''}`,
    );
    // Troubleshoot, open on top, returns to the task that it was about.
    if (focused) advance();
  }, [latest, task.id, focused, platformDemo, advance]);
}
