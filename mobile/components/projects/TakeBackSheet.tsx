import { hasStarted } from '@smart-home/domain/rules/jobs';
import { countOf } from '@smart-home/domain/rules/wording';
import type { Job } from '@smart-home/domain/schemas/job';
import { type ReactElement, useState } from 'react';
import { useRequestKey } from '@/components/editing/useRequestKey';
import { AppText } from '@/components/ui/AppText';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { useAction } from '@/hooks/useAction';
import { useToday } from '@/hooks/useSync';
import { clearTasks, deleteJobs, unassignJobs } from '@/queries/jobs';
import type { BulkSheetProps } from './OutcomeLine';
import { named } from './UnitsPreview';

/** The ways to take planning back, for jobs that have not started. */
export const TAKE_BACKS = {
  unassign: {
    label: 'Unassign',
    verb: 'Unassign',
    done: 'Unassigned',
    effect: 'They leave their installers’ lists, and keep their dates and tasks.',
    send: unassignJobs,
  },
  clear: {
    label: 'Clear tasks',
    verb: 'Clear the tasks of',
    done: 'Cleared the tasks of',
    effect: 'Every task of theirs is deleted. They keep their installers and dates.',
    send: clearTasks,
  },
  delete: {
    label: 'Delete',
    verb: 'Delete',
    done: 'Deleted',
    effect: 'They leave this project for good, with their tasks and notes.',
    send: deleteJobs,
  },
};
export type TakeBack = keyof typeof TAKE_BACKS;

export function TakeBackSheet({
  action,
  jobs: selected,
  onDone,
  onClose,
}: BulkSheetProps & { action: TakeBack; jobs: Job[] }): ReactElement {
  // As they were on opening, so that a second try after a lost reply is the same request.
  const [all] = useState(selected);
  const jobs = all.filter((job) => !hasStarted(job));
  const today = useToday();
  const due = jobs.filter((job) => job.status === 'scheduled' && (job.scheduledDate ?? '') <= today);
  const { label, verb, done, effect, send } = TAKE_BACKS[action];
  const key = useRequestKey();
  const { run, busy, problem } = useAction();

  const confirm = async (): Promise<void> => {
    const { applied, skipped } = await send(
      all.map(({ id }) => id),
      key,
    );
    onDone({ done: `${done} ${countOf(applied, 'job')}`, skipped });
  };
  return (
    <ConfirmSheet
      danger={action !== 'unassign'}
      title={`${verb} ${countOf(jobs.length, 'job')}?`}
      confirmLabel={label}
      busy={busy}
      problem={problem}
      onConfirm={() => run(confirm)}
      onClose={onClose}
    >
      <AppText variant="strong">{named(jobs.map(({ unitLabel }) => unitLabel))}</AppText>
      <AppText>{effect}</AppText>
      {due.length > 0 && (
        <Notice
          tone="pending"
          message={`An installer with no signal may have begun ${countOf(due.length, 'job')} due by today. Such work would be set aside on their phone.`}
        />
      )}
      {jobs.length < all.length && <AppText ink="muted">Jobs that have started are skipped.</AppText>}
    </ConfirmSheet>
  );
}
