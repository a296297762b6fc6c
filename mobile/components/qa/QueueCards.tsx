import { unitName } from '@smart-home/domain/rules/wording';
import type { Job } from '@smart-home/domain/schemas/job';
import type { BlockedTask } from '@smart-home/domain/schemas/qa';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import type { ReactElement, ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column, Hairline, Row } from '@/components/ui/Layout';
import { Tag } from '@/components/ui/Tag';
import { JOB_STATUS, type StatusLook, TASK_STATUS } from '@/constants/statuses';
import { useServerNow } from '@/hooks/useServerNow';
import { openJob } from '@/services/navigation';

const MINUTE_MS = 60_000;

export function submissionLook({ reviewRound }: Job): StatusLook {
  return reviewRound > 0 ? { label: 'Resubmitted', tone: 'pending' } : JOB_STATUS.submitted;
}

export function QueueCard({
  job,
  open,
  onOpen,
}: {
  job: Job;
  open: boolean;
  onOpen: (jobId: string) => void;
}): ReactElement {
  return (
    <Card onPress={() => onOpen(job.id)} tone={open ? 'progress' : undefined}>
      <Waiting job={job} look={submissionLook(job)} since={job.submittedAt ?? job.updatedAt} />
    </Card>
  );
}

export function BlockedCard({ blocked }: { blocked: BlockedTask }): ReactElement {
  return (
    <Card onPress={() => openJob(blocked.job.id)}>
      <Waiting job={blocked.job} look={TASK_STATUS.blocked} since={blocked.updatedAt}>
        <Column gap="xs">
          <AppText variant="strong">{blocked.title}</AppText>
          <AppText tone="pending">{blocked.blockReason}</AppText>
        </Column>
      </Waiting>
    </Card>
  );
}

interface Props {
  job: Job;
  look: StatusLook;
  since: string;
  children?: ReactNode;
}

function Waiting({ job, look, since, children }: Props): ReactElement {
  const now = useServerNow(MINUTE_MS);
  const waited =
    now - Date.parse(since) < MINUTE_MS ? 'Just now' : `Waiting ${formatDistanceStrict(since, now)}`;
  return (
    <>
      <Column gap="xs">
        <Row spread>
          <AppText variant="title">{unitName(job.unitLabel)}</AppText>
          <Tag {...look} />
        </Row>
        <AppText ink="muted">{job.propertyName}</AppText>
      </Column>
      {children}
      <Hairline />
      <Row spread wrap>
        <AppText variant="caption" ink="muted">
          {job.assigneeName ?? 'No installer'}
        </AppText>
        <AppText variant="caption" ink="muted">
          {waited}
        </AppText>
      </Row>
    </>
  );
}
