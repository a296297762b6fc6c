import type { JobDetail } from '@smart-home/domain/schemas/job';
import type { Review } from '@smart-home/domain/schemas/review';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Tag } from '@/components/ui/Tag';
import { JOB_STATUS } from '@/constants/statuses';
import { grounds } from '@/constants/theme';
import { dateTime } from '@/services/format';
import { useOrganization } from '@/stores/session';

interface Props {
  job: JobDetail;
  review: Review;
}

/** One QA decision in a job's history. It opens on the evidence that was judged. */
export function RoundCard({ job, review }: Props): ReactElement {
  return (
    <Card onPress={() => router.push(`/jobs/${job.id}/rounds/${review.round}`)}>
      <Row>
        <RoundTitle job={job} review={review} />
        <ChevronRight aria-hidden size={20} color={grounds.dark.muted} />
      </Row>
      {review.verdicts
        .filter(({ comment }) => comment !== null)
        .map(({ taskId, title, comment }) => (
          <AppText key={taskId}>
            <AppText variant="strong">{title}: </AppText>
            {comment}
          </AppText>
        ))}
    </Card>
  );
}

export function RoundTitle({ job, review }: Props): ReactElement {
  // A send-back raises `round` too, so that has gaps.
  const number = job.reviews.findIndex(({ round }) => round === review.round) + 1;
  const organization = useOrganization();
  return (
    <Column gap="xs" grow>
      <Row spread>
        <AppText variant="strong">Round {number}</AppText>
        <Tag {...JOB_STATUS[review.outcome]} />
      </Row>
      <AppText variant="caption" ink="muted">
        {review.reviewerName}
        {review.ownJob ? ' (own job)' : ''} · {dateTime(review.decidedAt, organization)}
      </AppText>
    </Column>
  );
}
