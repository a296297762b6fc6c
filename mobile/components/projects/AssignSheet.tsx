import { zodResolver } from '@hookform/resolvers/zod';
import { hasStarted } from '@smart-home/domain/rules/jobs';
import { countOf } from '@smart-home/domain/rules/wording';
import { assignInput, type Job } from '@smart-home/domain/schemas/job';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { FormDate, FormSelect } from '@/components/editing/FormPickers';
import { SaveButton } from '@/components/editing/SaveButton';
import { useRequestKey } from '@/components/editing/useRequestKey';
import { AppText } from '@/components/ui/AppText';
import { Loaded } from '@/components/ui/Loaded';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useSubmit } from '@/hooks/useSubmit';
import { assignJobs } from '@/queries/jobs';
import { useAssignees } from '@/queries/members';
import type { BulkSheetProps } from './OutcomeLine';

const planInput = assignInput
  .pick({ scheduledDate: true })
  .extend({ assigneeId: z.string().min(1, 'Choose an installer') });

export function AssignSheet({
  jobs: selected,
  onDone,
  onClose,
}: BulkSheetProps & { jobs: Job[] }): ReactElement {
  // "Select all" includes completed jobs, and one of those would make the server refuse them all.
  const [jobs] = useState(() => selected.filter(({ status }) => status !== 'completed'));
  const skipped = selected.length - jobs.length;
  const started = jobs.filter(hasStarted).length;
  const assignees = useAssignees();
  const form = useForm({
    resolver: zodResolver(planInput),
    defaultValues: { assigneeId: '', scheduledDate: '' },
  });
  const key = useRequestKey();

  const saving = useSubmit(form, async (plan) => {
    await assignJobs({ ...plan, jobIds: jobs.map(({ id }) => id) }, key);
    onDone({ done: `Assigned ${countOf(jobs.length, 'job')}`, skipped });
  });

  return (
    <Sheet
      title="Assign and schedule"
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={jobs.length > 0 && <SaveButton label={`Assign ${countOf(jobs.length, 'job')}`} {...saving} />}
    >
      {jobs.length > 0 && (
        <Loaded from={assignees}>
          {(options) => (
            <>
              <FormSelect control={form.control} name="assigneeId" label="Installer" options={options} />
              <FormDate control={form.control} name="scheduledDate" label="Date" />
            </>
          )}
        </Loaded>
      )}
      {started > 0 && (
        <Notice
          tone="pending"
          message={`Work has started on ${countOf(started, 'job')}. It is kept, and goes to this installer and date.`}
        />
      )}
      {skipped > 0 && (
        <AppText ink="muted">Completed jobs keep their installer and date, so they are skipped.</AppText>
      )}
    </Sheet>
  );
}
