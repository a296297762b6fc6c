import type { JobDetail } from '@smart-home/domain/schemas/job';
import { useLocalSearchParams } from 'expo-router';
import { memo, type ReactElement, useDeferredValue } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Column, Row, SectionTitle } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { ProgressLine } from '@/components/ui/ProgressLine';
import { Pane } from '@/components/ui/Screen';
import { taskCount } from './JobCard';
import { JobFacts } from './JobFacts';
import { JobTag } from './JobTag';
import { NextStepButton } from './NextStepButton';
import { OpenJob } from './OpenJob';
import { ReviewHistory } from './ReviewHistory';
import { TaskRow } from './TaskRow';

export function JobDetailScreen(): ReactElement {
  const { jobId } = useLocalSearchParams<{ jobId: string }>();
  return (
    <OpenJob jobId={jobId} back="/">
      {(job) => <DeferredPane key={job.id} job={job} />}
    </OpenJob>
  );
}

// Job Detail stays mounted beneath the Task Runner. Deferring lets a tap there draw first.
function DeferredPane({ job }: { job: JobDetail }): ReactElement {
  return <JobPane job={useDeferredValue(job)} />;
}

const JobPane = memo(function JobPane({ job }: { job: JobDetail }): ReactElement {
  const rejected = job.tasks.filter(({ status }) => status === 'rejected');
  const others = job.tasks.filter(({ status }) => status !== 'rejected');
  return (
    <Pane footer={<NextStepButton job={job} />}>
      <Column gap="sm">
        <AppText variant="page">{job.propertyName}</AppText>
        <Row spread>
          <AppText ink="muted">{taskCount(job)}</AppText>
          <JobTag job={job} />
        </Row>
        <ProgressLine done={job.tasksDone} total={job.tasksTotal} />
      </Column>
      {rejected.length > 0 && <SectionTitle>Sent back by QA</SectionTitle>}
      {rejected.map((task) => (
        <TaskRow key={task.id} task={task} />
      ))}
      {job.notes !== '' && <Notice tone="progress" title="Manager’s notes" message={job.notes} />}
      <JobFacts job={job} />
      {others.length > 0 && <SectionTitle>{rejected.length > 0 ? 'Other tasks' : 'Tasks'}</SectionTitle>}
      <Column gap="sm">
        {others.map((task) => (
          <TaskRow key={task.id} task={task} />
        ))}
      </Column>
      <ReviewHistory reviews={job.reviews} />
    </Pane>
  );
});
