import { canWork } from '@smart-home/domain/rules/jobs';
import { ticks } from '@smart-home/domain/rules/tasks';
import type { ReactElement } from 'react';
import { CheckRow } from '@/components/ui/CheckRow';
import { Column } from '@/components/ui/Layout';
import { buzz } from '@/services/haptics';
import { editTask } from '@/services/work';
import { DoneButton } from './DoneButton';
import type { TaskProps } from './runner';
import { TaskFrame } from './TaskFrame';

export function ChecklistTask({ job, task }: TaskProps): ReactElement {
  const open = canWork(job, task);
  const checked = ticks(task);
  const toggle = (index: number): void => {
    editTask(job.id, task.id, {
      result: { checked: checked.map((tick, at) => (at === index ? !tick : tick)) },
    });
    buzz('tap');
  };
  return (
    <TaskFrame job={job} task={task} footer={open ? <DoneButton task={task} /> : undefined}>
      <Column gap="sm">
        {task.config.items?.map((item, index) => (
          <CheckRow
            key={index}
            label={item}
            checked={checked[index] === true}
            onToggle={open ? () => toggle(index) : undefined}
          />
        ))}
      </Column>
    </TaskFrame>
  );
}
