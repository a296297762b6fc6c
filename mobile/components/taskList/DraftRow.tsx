import type { Task } from '@smart-home/domain/schemas/task';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { Tag } from '@/components/ui/Tag';
import { Touch } from '@/components/ui/Touch';
import { color, grounds, radius, size, space } from '@/constants/theme';
import { type TaskDraft, taskSummary } from './drafts';
import { effectTag } from './effects';

interface Props {
  task: TaskDraft;
  saved: Task | undefined;
  onEdit: () => void;
  onOptions: () => void;
}

export function DraftRow({ task, saved, onEdit, onOptions }: Props): ReactElement {
  const tag = effectTag(task, saved);
  return (
    <View testID="task-draft" style={styles.row}>
      <Sortable.Handle>
        <View aria-hidden testID="drag-handle" style={styles.handle}>
          <GripVertical size={20} color={grounds.dark.muted} />
        </View>
      </Sortable.Handle>
      <Touch onPress={onEdit} style={styles.words}>
        <AppText variant="strong">{task.title}</AppText>
        <Row wrap style={styles.summary}>
          <AppText variant="caption" ink="muted">
            {taskSummary(task)}
          </AppText>
          {tag && <Tag {...tag} />}
        </Row>
        {task.instructions ? (
          <AppText variant="caption" ink="muted" numberOfLines={1}>
            {task.instructions}
          </AppText>
        ) : null}
      </Touch>
      <IconButton
        icon={EllipsisVertical}
        ink="muted"
        label={`Move or delete ${task.title}`}
        onPress={onOptions}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: color.border,
    borderRadius: radius.card,
    backgroundColor: color.card,
  },
  handle: { width: size.touch, height: 60, alignItems: 'center', justifyContent: 'center' },
  summary: { rowGap: space.xs },
  words: { flex: 1, paddingVertical: space.md },
});
