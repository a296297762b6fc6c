import type { ReactElement } from 'react';
import type { TaskProps } from '@/components/tasks/runner';
import { TaskFrame } from '@/components/tasks/TaskFrame';

export function MoveInTask({ job, task }: TaskProps): ReactElement {
  return (
    <TaskFrame job={job} task={task}>
      {null}
    </TaskFrame>
  );
}
