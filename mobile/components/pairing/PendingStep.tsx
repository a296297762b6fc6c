import { nextOpenTask } from '@smart-home/domain/rules/nextStep';
import type { Pairing } from '@smart-home/domain/schemas/pairing';
import type { ReactElement } from 'react';
import { type TaskProps, useAdvance } from '@/components/tasks/runner';
import { TaskFrame } from '@/components/tasks/TaskFrame';
import { Button } from '@/components/ui/Button';
import { Problem } from '@/components/ui/Notice';
import { useAction } from '@/hooks/useAction';
import { useOnline } from '@/hooks/useSync';
import { cancelPairing } from '@/queries/pairings';
import { PairingProgress } from './PairingProgress';

export function PendingStep({ job, task, attempt }: TaskProps & { attempt: Pairing }): ReactElement {
  const advance = useAdvance();
  const online = useOnline();
  const { run, busy, problem } = useAction();
  const footer = nextOpenTask(job, task.id) ? (
    <Button variant="secondary" label="Do another task meanwhile" onPress={advance} guarded />
  ) : (
    <Button label="Pairing…" disabled />
  );
  return (
    <TaskFrame job={job} task={task} footer={footer}>
      <PairingProgress jobId={job.id} pairing={attempt} />
      <Problem message={problem} />
      <Button
        guarded
        variant="secondary"
        label="Cancel pairing"
        busy={busy}
        disabledBecause={online ? undefined : 'Connect to cancel'}
        onPress={() => run(() => cancelPairing(job.id, attempt.id))}
      />
    </TaskFrame>
  );
}
