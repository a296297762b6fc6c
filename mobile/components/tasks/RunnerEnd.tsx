import { nextStep } from '@smart-home/domain/rules/nextStep';
import type { JobDetail } from '@smart-home/domain/schemas/job';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ListTodo from 'lucide-react-native/icons/list-todo';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { NextStepButton } from '@/components/jobs/NextStepButton';
import { NextUnitButton, useNextUnit } from '@/components/jobs/NextUnitButton';
import { TaskRows } from '@/components/jobs/TaskRows';
import { KEEP_OPEN } from '@/components/sync/wording';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Pane } from '@/components/ui/Screen';
import { useSubmitUnsent } from '@/hooks/useSync';
import { openSection } from '@/services/navigation';
import { usePicked, withWaitingDones } from '@/stores/pickedPhotos';
import { KeptDrafts } from './KeptDrafts';
import { UndoBar } from './UndoBar';

const toToday = (): void => openSection('/');

/** Where the Task Runner ends: the offer to submit, then the way to the next unit. */
export function RunnerEnd({ job, removedId }: { job: JobDetail; removedId?: string }): ReactElement {
  const picked = usePicked();
  if (job.status === 'submitted') return <Submitted job={job} />;
  const footer = (
    <>
      <UndoBar jobId={job.id} />
      <NextStepButton job={job} guarded />
    </>
  );
  return (
    <Pane footer={footer}>
      {removedId && (
        <>
          <Notice tone="pending" message="A manager removed or replaced that task." />
          <KeptDrafts jobId={job.id} taskId={removedId} />
        </>
      )}
      {nextStep(withWaitingDones(job, picked)).kind === 'submit' ? (
        <EmptyState
          icon={CircleCheck}
          tone="done"
          title="All tasks done"
          message="Submit this unit for a manager to check."
        />
      ) : (
        <EmptyState icon={ListTodo} title="Where this unit stands">
          <Button variant="link" label="Back to Today" onPress={toToday} />
        </EmptyState>
      )}
      <TaskRows job={job} />
    </Pane>
  );
}

function Submitted({ job }: { job: JobDetail }): ReactElement {
  const unsent = useSubmitUnsent(job.id);
  const next = useNextUnit(job);
  const footer = (
    <>
      <UndoBar jobId={job.id} />
      <Button guarded variant={next ? 'secondary' : 'primary'} label="Back to Today" onPress={toToday} />
      {next && <NextUnitButton next={next} />}
    </>
  );
  return (
    <Pane footer={footer}>
      {unsent ? (
        <EmptyState
          icon={Send}
          tone="pending"
          title="Waiting to send"
          message={`Everything is saved on this phone, and goes to QA once it is sent. ${KEEP_OPEN}.`}
        />
      ) : (
        <EmptyState
          icon={Send}
          tone="submitted"
          title="Submitted for QA"
          message="The manager’s decision will show on Today."
        />
      )}
    </Pane>
  );
}
