import type { Review } from '@smart-home/domain/schemas/review';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column, Row, SectionTitle } from '@/components/ui/Layout';
import { Tag } from '@/components/ui/Tag';
import { JOB_STATUS } from '@/constants/statuses';
import { dateTime } from '@/services/format';
import { useOrganization } from '@/stores/session';

/** Every QA decision on a job, the latest first. */
export function ReviewHistory({ reviews }: { reviews: Review[] }): ReactElement | null {
  const organization = useOrganization();
  if (reviews.length === 0) return null;
  return (
    <Column role="region" aria-label="QA history">
      <SectionTitle>QA history</SectionTitle>
      {[...reviews].reverse().map((review) => (
        <Card key={review.round}>
          <Column gap="xs">
            <Row spread>
              <AppText variant="strong">Round {review.round}</AppText>
              <Tag {...JOB_STATUS[review.outcome]} />
            </Row>
            <AppText variant="caption" ink="muted">
              {review.reviewerName}
              {review.ownJob ? ' (own job)' : ''} · {dateTime(review.decidedAt, organization)}
            </AppText>
          </Column>
          {review.verdicts
            .filter(({ comment }) => comment !== null)
            .map(({ taskId, title, comment }) => (
              <AppText key={taskId}>
                <AppText variant="strong">{title}: </AppText>
                {comment}
              </AppText>
            ))}
        </Card>
      ))}
    </Column>
  );
}
