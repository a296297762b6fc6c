import type { Task } from '@smart-home/domain/schemas/task';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Layout';
import { Tag } from '@/components/ui/Tag';
import { Touch } from '@/components/ui/Touch';
import { TASK_STATUS } from '@/constants/statuses';
import { TASK_TYPE } from '@/constants/taskTypes';
import { color, radius, space, tones } from '@/constants/theme';
import { openTask } from '@/services/navigation';

export const TaskRow = memo(function TaskRow({ task }: { task: Task }): ReactElement {
  const Icon = TASK_TYPE[task.type].icon;
  const look = TASK_STATUS[task.status];
  const remark = task.status === 'rejected' ? task.qaComment : task.blockReason;
  return (
    <Touch
      onPress={() => openTask(task)}
      style={[styles.row, remark !== null && { borderColor: tones[look.tone] }]}
    >
      <Column gap="sm">
        <Row gap="md">
          <Icon aria-hidden size={20} color={tones[look.tone]} />
          <AppText variant="strong" style={styles.title}>
            {task.title}
          </AppText>
          <Tag {...look} />
        </Row>
        {remark !== null && <AppText tone={look.tone}>{remark}</AppText>}
      </Column>
    </Touch>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderWidth: 1,
    borderColor: color.border,
    borderRadius: radius.card,
    backgroundColor: color.card,
  },
  title: { flex: 1 },
});
