import { unitName } from '@smart-home/domain/rules/wording';
import type { Job } from '@smart-home/domain/schemas/job';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column, Hairline, Row } from '@/components/ui/Layout';
import { Tag } from '@/components/ui/Tag';
import { JOB_STATUS, type StatusLook } from '@/constants/statuses';
import { useServerNow } from '@/hooks/useServerNow';

const MINUTE_MS = 60_000;

/** A task sent back in the middle of the job counts too, though the unit was never submitted before. */
export function submissionLook({ reviewRound }: Job): StatusLook {
  return reviewRound > 0 ? { label: 'Reworked', tone: 'pending' } : JOB_STATUS.submitted;
}

interface Props {
  job: Job;
  open: boolean;
  onOpen: (jobId: string) => void;
}

export function QueueCard({ job, open, onOpen }: Props): ReactElement {
  const now = useServerNow(MINUTE_MS);
  const since = job.submittedAt ?? job.updatedAt;
  const waited =
    now - Date.parse(since) < MINUTE_MS ? 'Just now' : `Waiting ${formatDistanceStrict(since, now)}`;
  return (
    <Card onPress={() => onOpen(job.id)} tone={open ? 'progress' : undefined}>
      <Column gap="xs">
        <Row spread>
          <AppText variant="title">{unitName(job.unitLabel)}</AppText>
          <Tag {...submissionLook(job)} />
        </Row>
        <AppText ink="muted">{job.propertyName}</AppText>
      </Column>
      <Hairline />
      <Row spread wrap>
        <AppText variant="caption" ink="muted">
          {job.assigneeName ?? 'No installer'}
        </AppText>
        <AppText variant="caption" ink="muted">
          {waited}
        </AppText>
      </Row>
    </Card>
  );
}
