import { unitName } from '@smart-home/domain/rules/wording';
import type { JobDetail, JobStatus } from '@smart-home/domain/schemas/job';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { ReviewHistory } from '@/components/jobs/ReviewHistory';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Pane } from '@/components/ui/Screen';
import { openJob, openSection } from '@/services/navigation';
import { useMember } from '@/stores/session';

const WHAT_FOLLOWS: Partial<Record<JobStatus, string>> = {
  rejected: 'The installer sees the comments on Today.',
  approved: 'The resident can now be moved in.',
  completed: 'The job is completed.',
};

/** Its buttons sit at the top, far from where the decision was tapped, so a double tap cannot reach them. */
export function ReviewResult({
  job,
  onNext,
}: {
  job: JobDetail;
  onNext: (() => void) | undefined;
}): ReactElement {
  const { id: memberId } = useMember();
  const unit = unitName(job.unitLabel);
  const review = job.reviews.at(-1);
  const approved = review?.outcome === 'approved';
  return (
    <Pane>
      {review ? (
        <EmptyState
          icon={approved ? CircleCheck : Undo2}
          tone={approved ? 'done' : 'failed'}
          title={
            review.reviewerId === memberId
              ? `${unit} ${approved ? 'approved' : 'sent back'}`
              : `${review.reviewerName} already ${review.outcome} ${unit}`
          }
          message={WHAT_FOLLOWS[job.status]}
        />
      ) : (
        <EmptyState icon={Hourglass} title={`${unit} is not submitted yet`} />
      )}
      {onNext ? (
        <Button guarded label="Next job" icon={ArrowRight} onPress={onNext} />
      ) : (
        <Button guarded label="Back to the queue" onPress={() => openSection('/qa')} />
      )}
      <Button guarded variant="link" label="Open this job" onPress={() => openJob(job.id)} />
      <ReviewHistory reviews={job.reviews} />
    </Pane>
  );
}
