import { pairedDevice, ticks } from '@smart-home/domain/rules/tasks';
import type { Task } from '@smart-home/domain/schemas/task';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Layout';
import { Touch } from '@/components/ui/Touch';
import { grounds, size } from '@/constants/theme';
import { useOrganization } from '@/stores/session';

interface Props {
  task: Task;
  open: boolean;
  onToggle: () => void;
}

function summaryOf(task: Task): string {
  if (task.type !== 'checklist') return `Serial ${pairedDevice(task)?.serial ?? 'unknown'}`;
  return `${ticks(task).filter(Boolean).length} of ${task.config.items.length} ticked`;
}

/** A pairing or checklist with nothing odd about it. A tap shows the rest. */
export function CleanLine({ task, open, onToggle }: Props): ReactElement {
  const { platformDemo } = useOrganization();
  const Chevron = open ? ChevronUp : ChevronDown;
  const lines = open ? undefined : 1;
  return (
    <Touch aria-expanded={open} onPress={onToggle} style={styles.line}>
      <AppText variant="strong" numberOfLines={lines}>
        {task.title}
      </AppText>
      <Row gap="xs">
        {platformDemo && task.type === 'pairing' && (
          <AppText variant="badge" tone="submitted" style={styles.whole}>
            Demo
          </AppText>
        )}
        <AppText variant="caption" ink="muted" numberOfLines={1}>
          {open ? 'Less' : summaryOf(task)}
        </AppText>
        <Chevron aria-hidden size={14} color={grounds.dark.muted} />
      </Row>
    </Touch>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: size.touch, justifyContent: 'center' },
  whole: { flexShrink: 0 },
});
