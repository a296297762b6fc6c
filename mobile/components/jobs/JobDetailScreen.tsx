import { canHold } from '@smart-home/domain/rules/jobs';
import { nextStep } from '@smart-home/domain/rules/nextStep';
import type { JobDetail } from '@smart-home/domain/schemas/job';
import { useLocalSearchParams } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { UnitDevices } from '@/components/devices/UnitDevices';
import { useBeneath } from '@/components/shell/coveredScreens';
import { UndoBar } from '@/components/tasks/UndoBar';
import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { ProgressLine } from '@/components/ui/ProgressLine';
import { Pane } from '@/components/ui/Screen';
import { JobHistory } from '@/components/waysForward/JobHistory';
import { useMember } from '@/stores/session';
import { HoldButton } from './HoldButton';
import { taskCount } from './JobCard';
import { JobFacts } from './JobFacts';
import { JobTags } from './JobTag';
import { NextStepButton } from './NextStepButton';
import { NextUnitButton, useNextUnit } from './NextUnitButton';
import { OpenJob } from './OpenJob';
import { TaskRows } from './TaskRows';

export function JobDetailScreen(): ReactElement {
  const { jobId } = useLocalSearchParams<{ jobId: string }>();
  return (
    <OpenJob jobId={jobId} back="/">
      {(job) => <PaneBeneath key={job.id} job={job} />}
    </OpenJob>
  );
}

// Job Detail stays mounted beneath the Task Runner.
function PaneBeneath({ job }: { job: JobDetail }): ReactElement {
  return <JobPane job={useBeneath(job)} />;
}

const JobPane = memo(function JobPane({ job }: { job: JobDetail }): ReactElement {
  const mine = useMember().id === job.assigneeId;
  const footer = (
    <>
      <UndoBar jobId={job.id} />
      {mine && canHold(job) && !job.hold && nextStep(job).kind !== 'submit' && <HoldButton job={job} />}
      <NextStepButton job={job} />
      {job.status === 'submitted' && <Onward job={job} />}
    </>
  );
  return (
    <Pane footer={footer}>
      <Column gap="sm">
        <AppText variant="page">{job.propertyName}</AppText>
        <Row spread>
          <AppText ink="muted">{taskCount(job)}</AppText>
          <JobTags job={job} />
        </Row>
        <ProgressLine done={job.tasksDone} total={job.tasksTotal} />
      </Column>
      {job.hold && (
        <Notice tone="pending" title="Why it is on hold" message={job.hold.reason}>
          <AppText variant="caption">A new date, or any work on the unit, ends the hold.</AppText>
        </Notice>
      )}
      {job.deviceAlerts.length > 0 && (
        <Notice tone="pending" message="This unit’s devices differ from its tasks. See Devices, below." />
      )}
      <TaskRows job={job}>
        {job.notes !== '' && <Notice tone="progress" title="Manager’s notes" message={job.notes} />}
        <JobFacts job={job} />
      </TaskRows>
      <UnitDevices job={job} />
      <JobHistory job={job} />
    </Pane>
  );
});

function Onward({ job }: { job: JobDetail }): ReactElement | undefined {
  const next = useNextUnit(job);
  return next && <NextUnitButton next={next} />;
}
