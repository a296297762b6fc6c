import { nextStep } from '@smart-home/domain/rules/nextStep';
import type { JobDetail } from '@smart-home/domain/schemas/job';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ListTodo from 'lucide-react-native/icons/list-todo';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { NextStepButton } from '@/components/jobs/NextStepButton';
import { TaskRow } from '@/components/jobs/TaskRow';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Pane } from '@/components/ui/Screen';
import { useSubmitUnsent } from '@/hooks/useSync';
import { openSection } from '@/services/navigation';

/** Where the Task Runner ends: the offer to submit, then the way to the next unit. */
export function RunnerEnd({ job, removed }: { job: JobDetail; removed: boolean }): ReactElement {
  const unsent = useSubmitUnsent(job.id);
  if (job.status === 'submitted') {
    return (
      <Pane footer={<Button key="home" guarded label="Back to Today" onPress={() => openSection('/')} />}>
        {unsent ? (
          <EmptyState
            icon={Send}
            tone="pending"
            title="Waiting to send"
            message="Everything is saved on this phone, and goes to QA once it is sent."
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
  return (
    <Pane footer={<NextStepButton job={job} guarded />}>
      {removed && <Notice tone="pending" message="A manager removed or replaced that task." />}
      {nextStep(job).kind === 'submit' ? (
        <EmptyState
          icon={CircleCheck}
          tone="done"
          title="All tasks done"
          message="Submit this unit for a manager to check."
        />
      ) : (
        <EmptyState icon={ListTodo} title="Where this unit stands">
          <Button variant="link" label="Back to Today" onPress={() => openSection('/')} />
        </EmptyState>
      )}
      <Column gap="sm">
        {job.tasks.map((task) => (
          <TaskRow key={task.id} task={task} />
        ))}
      </Column>
    </Pane>
  );
}
