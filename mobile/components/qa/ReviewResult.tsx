import { lacksInstaller } from '@smart-home/domain/rules/review';
import { unitName } from '@smart-home/domain/rules/wording';
import type { JobDetail } from '@smart-home/domain/schemas/job';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Problem } from '@/components/ui/Notice';
import { Pane } from '@/components/ui/Screen';
import { JobHistory } from '@/components/waysForward/JobHistory';
import { useAction } from '@/hooks/useAction';
import { updateJob } from '@/queries/jobs';
import { openJob, openSection } from '@/services/navigation';
import { useMember } from '@/stores/session';
import { useDraft } from './drafts';
import { outcomeOf } from './outcome';
import { TakerField } from './TakerField';
import { UndoApproval } from './UndoApproval';
import { UnsentComments } from './UnsentComments';

interface Props {
  job: JobDetail;
  /** The decision that stands was made on this screen. */
  own: boolean;
  /** The one that was sent from this screen is not the one that stands. */
  refused: boolean;
  onNext: (() => void) | undefined;
}

function whatFollows(job: JobDetail): string {
  if (job.status === 'approved') return 'The resident can now be moved in.';
  if (job.status === 'completed') return 'The job is completed.';
  return lacksInstaller(job)
    ? 'Nobody sees the comments until the unit has an installer.'
    : `${job.assigneeName} sees the comments on Today.`;
}

/** Its buttons sit at the top, far from where the decision was tapped, so a double tap cannot reach them. */
export function ReviewResult({ job, own, refused, onNext }: Props): ReactElement {
  const { unsent } = useDraft(job);
  const { run, problem } = useAction();
  return (
    <Pane>
      <Standing job={job} own={own} />
      {refused && unsent.length === 0 && <Problem message="Your decision was not recorded." />}
      <UnsentComments job={job} unsent={unsent} />
      {job.status === 'rejected' && lacksInstaller(job) && (
        <>
          <TakerField
            job={job}
            value={undefined}
            onChange={(assigneeId) => run(() => updateJob(job.id, { assigneeId }))}
          />
          <Problem message={problem} />
        </>
      )}
      <Button
        guarded
        variant={unsent.length > 0 ? 'secondary' : 'primary'}
        {...(onNext
          ? { label: 'Next job', icon: ArrowRight, onPress: onNext }
          : { label: 'Back to the queue', onPress: () => openSection('/qa') })}
      />
      <UndoApproval job={job} label="Send a task back" />
      <Button guarded variant="link" label="Open this job" onPress={() => openJob(job.id)} />
      <JobHistory job={job} />
    </Pane>
  );
}

function Standing({ job, own }: Pick<Props, 'job' | 'own'>): ReactElement {
  const { id } = useMember();
  const unit = unitName(job.unitLabel);
  const outcome = outcomeOf(job);
  if (!outcome) return <EmptyState icon={Hourglass} title={`${unit} is not submitted yet`} />;
  const { verb, icon, tone, memberId, memberName } = outcome;
  const look =
    own && memberId === id
      ? { icon, tone, title: `${unit} ${verb}` }
      : { icon: Info, title: `${memberId === id ? 'You' : memberName} already ${verb} ${unit}` };
  return <EmptyState {...look} message={whatFollows(job)} />;
}
