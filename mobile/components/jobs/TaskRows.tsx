import type { JobDetail } from '@smart-home/domain/schemas/job';
import type { Task } from '@smart-home/domain/schemas/task';
import isEqual from 'fast-deep-equal';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { type Remark, remarksOn } from '@/components/tasks/remarks';
import { AppText } from '@/components/ui/AppText';
import { Column, Row, SectionTitle } from '@/components/ui/Layout';
import { Tag } from '@/components/ui/Tag';
import { Touch } from '@/components/ui/Touch';
import { Rulings } from '@/components/waysForward/Rulings';
import { type StatusLook, taskLook } from '@/constants/statuses';
import { TASK_TYPE } from '@/constants/taskTypes';
import { color, radius, space, tones } from '@/constants/theme';
import { openTask } from '@/services/navigation';
import { usePicked } from '@/stores/pickedPhotos';

const SAVING: StatusLook = { label: 'Saving photos', tone: 'pending' };

/** A job's tasks. With `children`, those that were sent back come before them, and the rest after. */
export function TaskRows({ job, children }: { job: JobDetail; children?: ReactNode }): ReactElement {
  const first = children ? job.tasks.filter(({ status }) => status === 'rejected') : [];
  const rest = job.tasks.filter((task) => !first.includes(task));
  const row = (task: Task): ReactElement => (
    <Column key={task.id} gap="sm">
      <TaskRow task={task} remarks={remarksOn({ job, task })} />
      <Rulings job={job} task={task} />
    </Column>
  );
  // One keyed list, so that a row keeps its open sheet when it moves.
  return (
    <Column gap="sm">
      {[
        first.length > 0 && <SectionTitle key="first">Sent back by QA</SectionTitle>,
        ...first.map(row),
        children && <Column key="between">{children}</Column>,
        children && rest.length > 0 && (
          <SectionTitle key="rest">{first.length > 0 ? 'Other tasks' : 'Tasks'}</SectionTitle>
        ),
        ...rest.map(row),
      ]}
    </Column>
  );
}

const TaskRow = memo(function TaskRow({ task, remarks }: { task: Task; remarks: Remark[] }): ReactElement {
  const Icon = TASK_TYPE[task.type].icon;
  const look = usePicked((picked) => picked[task.id]?.saving) ? SAVING : taskLook(task);
  const needsWork = task.status === 'rejected' || task.status === 'blocked';
  return (
    <Touch
      onPress={() => openTask(task)}
      style={[styles.row, needsWork && { borderColor: tones[look.tone] }]}
    >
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
