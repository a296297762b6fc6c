import { countOf, unitName } from '@smart-home/domain/rules/wording';
import type { Job } from '@smart-home/domain/schemas/job';
import { memo, type ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { ProgressLine } from '@/components/ui/ProgressLine';
import { openJob } from '@/services/navigation';
import { JobTag } from './JobTag';

interface Props {
  job: Job;
  /** Text at the right of the footer, such as a date or an installer. */
  aside?: string;
}

export function taskCount({ tasksDone, tasksTotal }: Job): string {
  return tasksTotal === 0 ? 'No tasks yet' : `${tasksDone} of ${countOf(tasksTotal, 'task')} done`;
}

export const JobCard = memo(function JobCard({ job, aside }: Props): ReactElement {
  return (
    <Card onPress={() => openJob(job.id)} tone={job.status === 'rejected' ? 'failed' : undefined}>
      <Column gap="xs">
        <Row spread>
          <AppText variant="title">{unitName(job.unitLabel)}</AppText>
          <JobTag job={job} />
        </Row>
        <AppText ink="muted" numberOfLines={2}>
          {job.propertyName}
        </AppText>
      </Column>
      <ProgressLine done={job.tasksDone} total={job.tasksTotal} />
      <Row spread wrap>
        <AppText variant="caption" ink="muted">
          {taskCount(job)}
        </AppText>
        {aside ? (
          <AppText variant="caption" ink="muted">
            {aside}
          </AppText>
        ) : null}
      </Row>
    </Card>
  );
});
