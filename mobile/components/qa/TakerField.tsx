import type { Job } from '@smart-home/domain/schemas/job';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { SelectField } from '@/components/ui/SelectField';
import { useAssignees } from '@/queries/members';

interface Props {
  job: Pick<Job, 'assigneeId'>;
  value: string | undefined;
  error?: string;
  onChange: (memberId: string) => void;
}

/** Asks who does the rework on a unit that has no installer. */
export function TakerField({ job, value, error, onChange }: Props): ReactElement {
  const { data, isError, refetch } = useAssignees();
  if (!data && isError) {
    return (
      <Notice
        role="alert"
        tone="failed"
        message="This unit needs a new installer, and the team did not load."
      >
        <Button variant="secondary" label="Retry" onPress={refetch} />
      </Notice>
    );
  }
  return (
    <SelectField
      label="Who takes this unit?"
      hint={job.assigneeId ? 'Its installer has left the team.' : 'It has no installer.'}
      error={error}
      options={data ?? []}
      value={value}
      onChange={onChange}
    />
  );
}
