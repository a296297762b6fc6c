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
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Problem } from '@/components/ui/Notice';
import { useAction } from '@/hooks/useAction';
import { useOnline, useSubmitUnsent } from '@/hooks/useSync';
import { buzz } from '@/services/haptics';
import { openTask } from '@/services/navigation';
import { startJob, submitJob } from '@/services/edits';
import { useMember } from '@/stores/session';

/** The one pinned button: always the job's next step, or what stands in its way. */
export function NextStepButton({ job, guarded }: { job: JobDetail; guarded?: boolean }): ReactElement {
  const { run, problem } = useAction();
  const online = useOnline();
  const unsent = useSubmitUnsent(job.id);
  const reviews = hasRole(useMember().role, 'manager');

  const button = (): ButtonProps => {
    const step = nextStep(job, online);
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
          onPress: () =>
            run(() => {
              submitJob(job.id);
              buzz('success');
            }),
        };
      case 'move_in':
        return {
          label: 'Move in resident',
          icon: KeyRound,
          disabledBecause: online ? undefined : 'Connect to pair',
          onPress: () => openTask(step.task),
        };
      case 'finished':
        return { label: 'Job completed', disabled: true };
      case 'wait':
        if (job.status !== 'submitted')
          return {
            label: job.status === 'unassigned' ? 'Start job' : 'Submit for QA',
            disabledBecause: step.reason,
          };
        if (unsent)
          return {
            label: 'Waiting to send',
            disabledBecause: 'Saved on this phone. It goes to QA once it is sent.',
          };
        if (!reviews) return { label: 'Waiting for QA', disabled: true };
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
