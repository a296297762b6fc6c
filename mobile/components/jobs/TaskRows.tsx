import type { JobDetail } from '@smart-home/domain/schemas/job';
import type { Task } from '@smart-home/domain/schemas/task';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { remarksOn } from '@/components/tasks/remarks';
import { Column, SectionTitle } from '@/components/ui/Layout';
import { Rulings } from '@/components/waysForward/Rulings';
import { TaskRow } from './TaskRow';

/** A job's tasks. With `children`, those that were sent back come before them, and the rest after. */
export function TaskRows({ job, children }: { job: JobDetail; children?: ReactNode }): ReactElement {
  const first = children ? job.tasks.filter(({ status }) => status === 'rejected') : [];
  const rest = job.tasks.filter((task) => !first.includes(task));
  const row = (task: Task): ReactElement => (
    <View key={task.id}>
      <TaskRow task={task} remarks={remarksOn({ job, task })} />
      <Rulings underRow job={job} task={task} />
    </View>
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
