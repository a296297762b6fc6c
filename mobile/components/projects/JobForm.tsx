import { zodResolver } from '@hookform/resolvers/zod';
import { deleteRefusal, deleteWarning } from '@smart-home/domain/rules/deleting';
import { canEditTaskList } from '@smart-home/domain/rules/jobs';
import { type JobFields, jobFields } from '@smart-home/domain/rules/merging';
import { pairedDevice } from '@smart-home/domain/rules/tasks';
import { FORMER_MEMBER, unitName } from '@smart-home/domain/rules/wording';
import { type JobDetail, jobFieldsInput } from '@smart-home/domain/schemas/job';
import { type ReactElement, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import type { ScrollView } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';
import type * as z from 'zod';
import { DeleteButton } from '@/components/editing/DeleteButton';
import { FormDate, FormSelect } from '@/components/editing/FormPickers';
import { SaveButton } from '@/components/editing/SaveButton';
import { useEditSubmit } from '@/components/editing/useEditSubmit';
import { useLeaveGuard } from '@/components/editing/useLeaveGuard';
import { JobTag } from '@/components/jobs/JobTag';
import { TaskRow } from '@/components/jobs/TaskRow';
import { withDrafts } from '@/components/taskList/drafts';
import { TaskListEditor } from '@/components/taskList/TaskListEditor';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import type { Option } from '@/components/ui/Chips';
import { FormText } from '@/components/ui/FormText';
import { Row, SectionTitle } from '@/components/ui/Layout';
import { Pane } from '@/components/ui/Screen';
import { deleteJob, updateJob } from '@/queries/jobs';
import { goBack, openJob } from '@/services/navigation';
import { RequestError } from '@/services/sync/requestError';
import { showToast } from '@/stores/toast';
import { DiscardWorkSheet } from './DiscardWorkSheet';

interface Props {
  /** As last fetched. The form's own fields begin from the first. */
  job: JobDetail;
  reread: () => Promise<JobDetail>;
  assignees: Option<string>[];
}

const toForm: (fields: JobFields) => z.input<typeof jobFieldsInput> = withDrafts;

const asksFirst = (error: unknown): error is RequestError =>
  error instanceof RequestError && error.code === 'needs_confirmation';

export function JobForm({ job, reread, assignees }: Props): ReactElement {
  // Which fields there are goes by this, so that none vanishes with typed text in it.
  const [opened] = useState(job);
  const form = useForm({ resolver: zodResolver(jobFieldsInput), defaultValues: toForm(jobFields(opened)) });
  const { control } = form;
  const { question, release } = useLeaveGuard(form.formState.isDirty);
  const scrollRef = useAnimatedRef<ScrollView>();
  const [warning, setWarning] = useState<{ message: string; hasDevice: boolean }>();
  const [reason, setReason] = useState('');
  // A confirmation is good for one save.
  const confirmed = useRef(false);

  const left = [...new Set([opened.assigneeId, job.assigneeId])].filter(
    (id) => id !== null && assignees.every(({ value }) => value !== id),
  );
  const people = [
    { value: null, label: 'Nobody yet' },
    ...left.map((value) => ({
      value,
      label: (value === job.assigneeId && job.assigneeName) || FORMER_MEMBER,
    })),
    ...assignees,
  ];

  const finish = (message: string): void => {
    release();
    showToast(message);
    goBack(`/projects/${job.projectId}`);
  };
  const saving = useEditSubmit(form, {
    opened: jobFields(opened),
    read: () => reread().then(jobFields),
    toForm,
    people,
    async send(changes) {
      const leave = confirmed.current ? { confirmed: true, reason } : {};
      confirmed.current = false;
      try {
        await updateJob(job.id, { ...changes, ...leave });
        finish('Job saved');
      } catch (error) {
        if (!asksFirst(error)) throw error;
        const dropped = (await reread()).tasks.filter(
          (task) =>
            changes.base?.tasks?.some(({ id }) => id === task.id) &&
            !changes.tasks?.some(({ id, type }) => id === task.id && type === task.type),
        );
        setWarning({ message: error.message, hasDevice: dropped.some(pairedDevice) });
      }
    },
  });
  const discardWork = (): void => {
    confirmed.current = true;
    setWarning(undefined);
    void saving.submit();
  };

  const lost = deleteWarning(job);
  const remove = async (key: string): Promise<void> => {
    try {
      await deleteJob(job.id, lost !== null, key);
      finish('Job deleted');
    } catch (error) {
      if (asksFirst(error)) await reread();
      throw error;
    }
  };

  return (
    <Pane scrollRef={scrollRef} footer={<SaveButton label="Save job" {...saving} />}>
      <Row spread>
        <JobTag job={job} />
        <Button variant="link" label="Open job" onPress={() => openJob(job.id)} />
      </Row>
      <FormText control={control} name="unitLabel" label="Unit" autoCorrect={false} />
      {opened.status !== 'completed' && (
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
          <FormDate control={control} name="scheduledDate" label="Date" clearable />
        </>
      )}
      <FormText control={control} name="notes" label="Notes for the installer" multiline />
      {canEditTaskList(opened) ? (
        <TaskListEditor control={control} name="tasks" saved={job.tasks} scrollRef={scrollRef} />
      ) : (
        <>
          <SectionTitle>Tasks</SectionTitle>
          <AppText ink="muted">The tasks cannot change once a job is submitted for QA.</AppText>
          {job.tasks.map((task) => (
            <TaskRow key={task.id} task={task} />
          ))}
        </>
      )}
      <DeleteButton
        label="Delete job"
        question={`Delete ${unitName(job.unitLabel)}?`}
        consequence={`${lost ? `${lost}. ` : ''}The job and its tasks leave this project for good.`}
        disabledBecause={deleteRefusal(job)?.message}
        onAsk={() => void Promise.allSettled([reread()])}
        onDelete={remove}
      />
      {warning && (
        <DiscardWorkSheet
          warning={warning.message}
          hasDevice={warning.hasDevice}
          reason={reason}
          onReason={setReason}
          onConfirm={discardWork}
          onClose={() => setWarning(undefined)}
        />
      )}
      {saving.conflictSheet}
      {question}
    </Pane>
  );
}
