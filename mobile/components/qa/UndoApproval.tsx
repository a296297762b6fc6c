import { installTasks } from '@smart-home/domain/rules/jobs';
import { sendBackRefusal } from '@smart-home/domain/rules/sendBack';
import type { JobDetail } from '@smart-home/domain/schemas/job';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/Button';
import type { Ruling } from '@/components/waysForward/kinds';
import { RulingSheet } from '@/components/waysForward/RulingSheet';
import { outcomeOf } from './outcome';

/** An approval stays in the history, and is taken back by sending a task back. */
export function UndoApproval({ job, label }: { job: JobDetail; label: string }): ReactElement {
  const [ruling, setRuling] = useState<Ruling>();
  const tasks = installTasks(job).filter((task) => !sendBackRefusal(job, task));
  return (
    <>
      {outcomeOf(job)?.verb === 'approved' && tasks.length > 0 && (
        <Button variant="link" label={label} onPress={() => setRuling({ kind: 'sendBack', job, tasks })} />
      )}
      {ruling && <RulingSheet ruling={ruling} onClose={() => setRuling(undefined)} />}
    </>
  );
}
