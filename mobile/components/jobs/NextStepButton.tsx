import { isWorkable } from '@smart-home/domain/rules/jobs';
import { nextStep } from '@smart-home/domain/rules/nextStep';
import { hasRole } from '@smart-home/domain/rules/roles';
import type { JobDetail } from '@smart-home/domain/schemas/job';
import { router } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import KeyRound from 'lucide-react-native/icons/key-round';
import Play from 'lucide-react-native/icons/play';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { KEEP_OPEN } from '@/components/sync/wording';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Problem } from '@/components/ui/Notice';
import { useAction } from '@/hooks/useAction';
import { useOnline, useSubmitUnsent } from '@/hooks/useSync';
import { buzz } from '@/services/haptics';
import { openTask } from '@/services/navigation';
import { startJob, submitJob } from '@/services/edits';
import { usePicked, withWaitingDones } from '@/stores/pickedPhotos';
import { useMember } from '@/stores/session';
import { shieldTap } from '@/stores/tapShield';

/** The one pinned button: always the job's next step, or what stands in its way. */
export function NextStepButton({ job, guarded }: { job: JobDetail; guarded?: boolean }): ReactElement {
  const { run, problem } = useAction();
  const online = useOnline();
  const unsent = useSubmitUnsent(job.id);
  const isManager = hasRole(useMember().role, 'manager');

  const expected = withWaitingDones(job, usePicked());

  const button = (): ButtonProps => {
    const step = nextStep(expected, online);
    switch (step.kind) {
      case 'start':
      case 'continue':
        return {
          ...(step.kind === 'start'
            ? { label: 'Start job', icon: Play }
            : { label: 'Continue', icon: ArrowRight }),
          onPress: () =>
            run(() => {
              if (step.kind === 'start') startJob(job.id);
              openTask(step.task);
            }),
        };
      case 'submit':
        return {
          label: 'Submit for QA',
          icon: Send,
          disabledBecause: expected === job ? undefined : 'Saving photos…',
          onPress: () =>
            run(() => {
              submitJob(job.id);
              shieldTap();
              buzz('success');
            }),
        };
      case 'move_in':
        return {
          label: job.moveIn?.state === 'pending' ? 'Open the move-in' : 'Move in resident',
          icon: KeyRound,
          disabledBecause: online ? undefined : 'Connect to pair',
          onPress: () => openTask(step.task),
        };
      case 'finished':
        return { label: 'Job completed', disabled: true };
      case 'wait':
        if (job.status !== 'submitted') return obstacle(job, step.reason, isManager);
        if (unsent)
          return {
            label: 'Waiting to send',
            disabledBecause: `Saved on this phone. ${KEEP_OPEN}.`,
          };
        if (!isManager) return { label: 'Waiting for QA', disabled: true };
        return {
          label: 'Review this job',
          icon: ClipboardCheck,
          onPress: () => router.push(`/qa/${job.id}`),
        };
    }
  };

  return (
    <>
      <Problem message={problem} />
      <Button {...button()} guarded={guarded} />
    </>
  );
}

/** The rule's reason sends an installer to a manager. A manager gets the way past it. */
function obstacle(job: JobDetail, reason: string, isManager: boolean): ButtonProps {
  const label = job.status === 'unassigned' ? 'Start job' : 'Submit for QA';
  if (!isManager) return { label, disabledBecause: reason };
  const blocked = isWorkable(job) && job.tasks.find(({ status }) => status === 'blocked');
  if (blocked) return { label, disabledBecause: `“${blocked.title}” is blocked. Finish it or waive it.` };
  return { label: 'Edit job', onPress: () => router.push(`/projects/${job.projectId}/jobs/${job.id}`) };
}
