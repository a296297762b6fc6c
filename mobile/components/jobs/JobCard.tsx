import { isOnlyMoveInLeft, isSentBack, type ListedJob } from '@smart-home/domain/rules/today';
import { countOf, unitName } from '@smart-home/domain/rules/wording';
import { memo, type ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { ProgressLine } from '@/components/ui/ProgressLine';
import { openJob } from '@/services/navigation';
import { JobTags } from './JobTag';

interface Props {
  job: ListedJob;
  /** Text at the right of the footer, such as a date or an installer. */
  aside?: string;
}

export function taskCount(job: ListedJob): string {
  const { tasksDone, tasksTotal } = job;
  if (isOnlyMoveInLeft(job)) return 'Only the move-in is left';
  return tasksTotal === 0 ? 'No tasks yet' : `${tasksDone} of ${countOf(tasksTotal, 'task')} done`;
}

export const JobCard = memo(function JobCard({ job, aside }: Props): ReactElement {
  const [note] = job.notes.trim().split('\n');
  return (
    <Card onPress={() => openJob(job.id)} tone={isSentBack(job) ? 'failed' : undefined}>
      <Column gap="xs">
        <Row spread>
          <AppText variant="title">{unitName(job.unitLabel)}</AppText>
          <JobTags job={job} />
        </Row>
        <AppText ink="muted" numberOfLines={2}>
          {job.propertyName}
        </AppText>
        {note ? (
          <AppText variant="caption" numberOfLines={1}>
            {note}
          </AppText>
        ) : null}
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
