import { timeline } from '@smart-home/domain/rules/history';
import type { JobDetail } from '@smart-home/domain/schemas/job';
import type { Review } from '@smart-home/domain/schemas/review';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column, Row, SectionTitle } from '@/components/ui/Layout';
import { Tag } from '@/components/ui/Tag';
import { JOB_STATUS } from '@/constants/statuses';
import { dateTime } from '@/services/format';
import { useOrganization } from '@/stores/session';
import { HistoryCard } from './HistoryCard';

/** A job's reviews and exceptions, the latest first. */
export function JobHistory({ job }: { job: JobDetail }): ReactElement | null {
  const items = timeline(job).reverse();
  if (items.length === 0) return null;
  return (
    <Column role="region" aria-label="History">
      <SectionTitle>History</SectionTitle>
      {items.map((item) =>
        'kind' in item ? (
          <HistoryCard key={item.id} entry={item} />
        ) : (
          <RoundCard key={`round ${item.round}`} job={job} review={item} />
        ),
      )}
    </Column>
  );
}

function RoundCard({ job, review }: { job: JobDetail; review: Review }): ReactElement {
  const organization = useOrganization();
  return (
    <Card>
      <Column gap="xs">
        <Row spread>
          <AppText variant="strong">Round {job.reviews.indexOf(review) + 1}</AppText>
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
  );
}
