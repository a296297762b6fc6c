import { unitName } from '@smart-home/domain/rules/wording';
import type { Job } from '@smart-home/domain/schemas/job';
import { type ReactElement, useState } from 'react';
import { ReasonSheet } from '@/components/tasks/ReasonSheet';
import { holdForm } from '@/components/tasks/reasons';
import { Button } from '@/components/ui/Button';
import { openSection } from '@/services/navigation';
import { showToast } from '@/stores/toast';

/** For a unit that the installer cannot get into, or work in. */
export function HoldButton({ job }: { job: Job }): ReactElement {
  const [asking, setAsking] = useState(false);
  const form = holdForm(job.id);
  const leave = (): void => {
    showToast(`${unitName(job.unitLabel)} is on hold`);
    openSection('/');
  };
  return (
    <>
      <Button variant="secondary" label={form.title} onPress={() => setAsking(true)} />
      {asking && <ReasonSheet form={form} onClose={() => setAsking(false)} onSaved={leave} />}
    </>
  );
}
