import { shiftDate } from '@smart-home/domain/rules/dates';
import { unitName } from '@smart-home/domain/rules/wording';
import type { Job } from '@smart-home/domain/schemas/job';
import { type ReactElement, useState } from 'react';
import { SaveButton } from '@/components/editing/SaveButton';
import { DateField } from '@/components/ui/DateField';
import { Sheet } from '@/components/ui/Sheet';
import { useAction } from '@/hooks/useAction';
import { useToday } from '@/hooks/useSync';
import { reschedule } from '@/queries/waysForward';
import { fullDate } from '@/services/format';
import { showToast } from '@/stores/toast';

export function RescheduleSheet({ job, onClose }: { job: Job; onClose: () => void }): ReactElement {
  const today = useToday();
  const current = job.scheduledDate;
  const [date, setDate] = useState(shiftDate(current && current > today ? current : today, 1));
  const { run, busy, problem } = useAction();
  const error = date === current ? 'That is its date now. Choose another.' : undefined;

  async function save(): Promise<void> {
    if (error) return;
    await reschedule(job.id, date);
    onClose();
    showToast(`${unitName(job.unitLabel)} moved to ${fullDate(date)}`);
  }

  return (
    <Sheet
      title={`Reschedule · ${unitName(job.unitLabel)}`}
      onClose={onClose}
      footer={<SaveButton label="Reschedule" busy={busy} problem={problem} submit={() => run(save)} />}
    >
      <DateField
        label="New date"
        hint={`${job.hold ? 'A new date ends the hold. ' : ''}The installer and the work so far stay.`}
        error={error}
        earliest={today}
        value={date}
        onChange={setDate}
      />
    </Sheet>
  );
}
