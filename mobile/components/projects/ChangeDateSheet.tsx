import { zodResolver } from '@hookform/resolvers/zod';
import { countOf } from '@smart-home/domain/rules/wording';
import { type Job, rescheduleInput } from '@smart-home/domain/schemas/job';
import { type ReactElement, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { FormDate } from '@/components/editing/FormPickers';
import { SaveButton } from '@/components/editing/SaveButton';
import { useRequestKey } from '@/components/editing/useRequestKey';
import { AppText } from '@/components/ui/AppText';
import { CheckRow } from '@/components/ui/CheckRow';
import { Sheet } from '@/components/ui/Sheet';
import { useSubmit } from '@/hooks/useSubmit';
import { rescheduleJobs } from '@/queries/jobs';
import type { BulkSheetProps } from './OutcomeLine';

const dateInput = rescheduleInput.pick({ scheduledDate: true });

export function ChangeDateSheet({
  jobs: selected,
  onDone,
  onClose,
}: BulkSheetProps & { jobs: Job[] }): ReactElement {
  const [jobs] = useState(selected);
  const open = jobs.filter(({ status }) => status !== 'completed').length;
  const form = useForm({ resolver: zodResolver(dateInput), defaultValues: { scheduledDate: '' } });
  const { field } = useController({ control: form.control, name: 'scheduledDate' });
  const clears = field.value === null;
  const key = useRequestKey();

  const saving = useSubmit(form, async ({ scheduledDate }) => {
    const { applied, skipped } = await rescheduleJobs(
      { scheduledDate, jobIds: jobs.map(({ id }) => id) },
      key,
    );
    onDone({
      done: `${scheduledDate ? 'Changed' : 'Cleared'} the date of ${countOf(applied, 'job')}`,
      skipped,
    });
  });

  return (
    <Sheet
      title="Change date"
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={
        <SaveButton
          label={`${clears ? 'Clear' : 'Change'} the date of ${countOf(open, 'job')}`}
          {...saving}
        />
      }
    >
      <FormDate
        control={form.control}
        name="scheduledDate"
        label="Date"
        hint="Each job keeps its installer and its work."
      />
      <CheckRow label="No date yet" checked={clears} onToggle={() => field.onChange(clears ? '' : null)} />
      {open < jobs.length && (
        <AppText ink="muted">Completed jobs keep their date, so they are skipped.</AppText>
      )}
    </Sheet>
  );
}
