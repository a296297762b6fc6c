import { zodResolver } from '@hookform/resolvers/zod';
import { canEditTaskList, hasStarted } from '@smart-home/domain/rules/jobs';
import { FORMER_MEMBER, unitName } from '@smart-home/domain/rules/wording';
import { type JobDetail, type JobInput, jobInput } from '@smart-home/domain/schemas/job';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import type { ScrollView } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';
import type * as z from 'zod';
import { DeleteButton } from '@/components/editing/DeleteButton';
import { FormDate, FormSelect } from '@/components/editing/FormPickers';
import { SaveButton } from '@/components/editing/SaveButton';
import { useLeaveGuard } from '@/components/editing/useLeaveGuard';
import { JobTag } from '@/components/jobs/JobTag';
import { TaskRow } from '@/components/jobs/TaskRow';
import { draftOf } from '@/components/taskList/drafts';
import { TaskListEditor } from '@/components/taskList/TaskListEditor';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import type { Option } from '@/components/ui/Chips';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { FormText } from '@/components/ui/FormText';
import { Row, SectionTitle } from '@/components/ui/Layout';
import { Pane } from '@/components/ui/Screen';
import { useSubmit } from '@/hooks/useSubmit';
import { deleteJob, updateJob } from '@/queries/jobs';
import { goBack, openJob } from '@/services/navigation';
import { RequestError } from '@/services/sync/requestError';
import { showToast } from '@/stores/toast';

/** Only what the manager changed is sent, so a colleague's change to another field survives. */
function changesFrom(before: JobInput, after: JobInput): JobInput {
  const changed = Object.entries(after).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(before[name as keyof JobInput]),
  );
  return Object.fromEntries(changed);
}

export function JobForm({ job, assignees }: { job: JobDetail; assignees: Option<string>[] }): ReactElement {
  const { unitLabel, assigneeId, scheduledDate, notes } = job;
  const [defaultValues] = useState<z.input<typeof jobInput>>(() => ({
    unitLabel,
    assigneeId,
    scheduledDate,
    notes,
    tasks: job.tasks.map(draftOf),
  }));
  const form = useForm({ resolver: zodResolver(jobInput), defaultValues });
  const { control } = form;
  const { question, release } = useLeaveGuard(form.formState.isDirty);
  const scrollRef = useAnimatedRef<ScrollView>();
  const [warning, setWarning] = useState<string>();

  const finish = (message: string): void => {
    release();
    showToast(message);
    goBack(`/projects/${job.projectId}`);
  };
  const saving = useSubmit(form, async (values) => {
    const changes = changesFrom(jobInput.parse(defaultValues), values);
    setWarning(undefined);
    try {
      await updateJob(job.id, { ...changes, confirmed: warning !== undefined });
    } catch (error) {
      if (error instanceof RequestError && error.code === 'needs_confirmation')
        return setWarning(error.message);
      throw error;
    }
    finish('Job saved');
  });

  const hasLeft = assigneeId !== null && assignees.every(({ value }) => value !== assigneeId);
  const people = [
    { value: null, label: 'Nobody yet' },
    ...(hasLeft ? [{ value: assigneeId, label: FORMER_MEMBER }] : []),
    ...assignees,
  ];

  return (
    <Pane scrollRef={scrollRef} footer={<SaveButton label="Save job" {...saving} />}>
      <Row spread>
        <JobTag job={job} />
        <Button variant="link" label="Open job" onPress={() => openJob(job.id)} />
      </Row>
      <FormText control={control} name="unitLabel" label="Unit" autoCorrect={false} />
      {job.status !== 'completed' && (
        <>
          <FormSelect
            control={control}
            name="assigneeId"
            label="Installer"
            hint={
              job.needsReassigning ? 'This job’s installer has left the team. Choose another.' : undefined
            }
            options={people}
          />
          <FormDate control={control} name="scheduledDate" label="Date" />
        </>
      )}
      <FormText control={control} name="notes" label="Notes for the installer" multiline />
      {canEditTaskList(job) ? (
        <TaskListEditor control={control} name="tasks" scrollRef={scrollRef} />
      ) : (
        <>
          <SectionTitle>Tasks</SectionTitle>
          <AppText ink="muted">The tasks cannot change once a job is submitted for QA.</AppText>
          {job.tasks.map((task) => (
            <TaskRow key={task.id} task={task} />
          ))}
        </>
      )}
      {!hasStarted(job) && (
        <DeleteButton
          label="Delete job"
          question={`Delete ${unitName(unitLabel)}?`}
          consequence="The job and its tasks leave this project for good."
          onDelete={(key) => deleteJob(job.id, key).then(() => finish('Job deleted'))}
        />
      )}
      {warning !== undefined && (
        <ConfirmSheet
          danger
          title="Discard the installer’s work?"
          message={`${warning}.`}
          confirmLabel="Save and discard it"
          cancelLabel="Keep editing"
          onConfirm={saving.submit}
          onClose={() => setWarning(undefined)}
        />
      )}
      {question}
    </Pane>
  );
}
