import { nextOpenTask } from '@smart-home/domain/rules/nextStep';
import type { Pairing } from '@smart-home/domain/schemas/pairing';
import type { ReactElement } from 'react';
import { type TaskProps, useAdvance } from '@/components/tasks/runner';
import { TaskFrame } from '@/components/tasks/TaskFrame';
import { Button } from '@/components/ui/Button';
import { PairingProgress } from './PairingProgress';

export function PendingStep({ job, task, attempt }: TaskProps & { attempt: Pairing }): ReactElement {
  const advance = useAdvance();
  const footer = nextOpenTask(job, task.id) ? (
    <Button variant="secondary" label="Do another task meanwhile" onPress={advance} guarded />
  ) : (
    <Button label="Pairing…" disabled />
  );
  return (
    <TaskFrame job={job} task={task} footer={footer}>
      <PairingProgress jobId={job.id} pairing={attempt} />
    </TaskFrame>
  );
}
