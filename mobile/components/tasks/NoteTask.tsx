import { canWork } from '@smart-home/domain/rules/jobs';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { DoneButton } from './DoneButton';
import { NoteField } from './NoteField';
import type { TaskProps } from './runner';
import { TaskFrame } from './TaskFrame';

export function NoteTask({ job, task }: TaskProps): ReactElement {
  const open = canWork(job, task);
  return (
    <TaskFrame job={job} task={task} footer={open ? <DoneButton task={task} /> : undefined}>
      {open ? (
        <NoteField task={task} label="Note" />
      ) : (
        <Card>
          <AppText selectable>{task.result?.text || 'No note yet.'}</AppText>
        </Card>
      )}
    </TaskFrame>
  );
}
