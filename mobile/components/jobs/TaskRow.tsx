import type { Task } from '@smart-home/domain/schemas/task';
import isEqual from 'fast-deep-equal';
import { memo, type ReactElement, useContext } from 'react';
import { StyleSheet } from 'react-native';
import type { Remark } from '@/components/tasks/remarks';
import { ShowTask } from '@/components/tasks/runner';
import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Layout';
import { Tag } from '@/components/ui/Tag';
import { Touch } from '@/components/ui/Touch';
import { type StatusLook, taskLook } from '@/constants/statuses';
import { TASK_TYPE } from '@/constants/taskTypes';
import { color, radius, space, tones } from '@/constants/theme';
import { openTask } from '@/services/navigation';
import { usePicked } from '@/stores/pickedPhotos';
import { shieldTap } from '@/stores/tapShield';

const SAVING: StatusLook = { label: 'Saving photos', tone: 'pending' };

interface Props {
  task: Task;
  remarks?: Remark[];
}

export const TaskRow = memo(function TaskRow({ task, remarks = [] }: Props): ReactElement {
  const Icon = TASK_TYPE[task.type].icon;
  const look = usePicked((picked) => picked[task.id]?.saving) ? SAVING : taskLook(task);
  const needsWork = task.status === 'rejected' || task.status === 'blocked';
  // Inside the Task Runner, a second runner on top would make Back seem to do nothing.
  const showTask = useContext(ShowTask);
  const open = (): void => {
    if (!showTask) return openTask(task);
    shieldTap();
    showTask(task.id);
  };
  return (
    <Touch onPress={open} style={[styles.row, needsWork && { borderColor: tones[look.tone] }]}>
      <Column gap="sm">
        <Row gap="md">
          <Icon aria-hidden size={20} color={tones[look.tone]} />
          <AppText variant="strong" style={styles.title}>
            {task.title}
          </AppText>
          <Tag {...look} />
        </Row>
        {task.status === 'rejected' && <AppText tone="failed">{task.qaComment}</AppText>}
        {remarks.map(({ title, words, tone }) => (
          // The badge already says what a reason in its own colour is about.
          <AppText key={title} tone={tone}>
            {tone === taskLook(task).tone ? words : `${title}: ${words}`}
          </AppText>
        ))}
      </Column>
    </Touch>
  );
}, isEqual);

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
