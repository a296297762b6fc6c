import { canWork } from '@smart-home/domain/rules/jobs';
import { ticks } from '@smart-home/domain/rules/tasks';
import { memo, type ReactElement } from 'react';
import { CheckRow } from '@/components/ui/CheckRow';
import { Column } from '@/components/ui/Layout';
import { buzz } from '@/services/haptics';
import { currentJob, editTask } from '@/services/edits';
import { DoneButton } from './DoneButton';
import { type TaskProps, useLatest } from './runner';
import { TaskFrame } from './TaskFrame';

export function ChecklistTask({ job, task }: TaskProps<'checklist'>): ReactElement {
  const open = canWork(job, task);
  return (
    <TaskFrame job={job} task={task} footer={open ? <DoneButton task={task} /> : undefined}>
      <Column gap="sm">
        {task.config.items.map((item, index) => (
          <Item key={index} jobId={job.id} taskId={task.id} index={index} label={item} open={open} />
        ))}
      </Column>
    </TaskFrame>
  );
}

interface ItemProps {
  jobId: string;
  taskId: string;
  index: number;
  label: string;
  open: boolean;
}

// It follows its own tick and reads the others when tapped, so a tick redraws one row however long the list is.
const Item = memo(function Item({ jobId, taskId, index, label, open }: ItemProps): ReactElement {
  const checked = useLatest(jobId, taskId, ({ result }) => result?.checked?.[index]) === true;
  const toggle = (): void => {
    const task = currentJob(jobId)?.tasks.find(({ id }) => id === taskId);
    if (task?.type !== 'checklist') return;
    editTask(jobId, taskId, {
      result: { checked: ticks(task).map((tick, at) => (at === index ? !tick : tick)) },
    });
    buzz('tap');
  };
  return <CheckRow label={label} checked={checked} onToggle={open ? toggle : undefined} />;
});
