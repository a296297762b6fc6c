import { unitName } from '@smart-home/domain/rules/wording';
import type { BlockedUnit } from '@smart-home/domain/schemas/blockedUnit';
import type { Job } from '@smart-home/domain/schemas/job';
import { router } from 'expo-router';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { DeviceAlertLines } from '@/components/devices/DeviceAlertLines';
import { taskCount } from '@/components/jobs/JobCard';
import { MoveInChanges } from '@/components/moveIn/MoveInChanges';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Hairline, Row } from '@/components/ui/Layout';
import { Tag } from '@/components/ui/Tag';
import { Touch } from '@/components/ui/Touch';
import { dateTime } from '@/services/format';
import { openJob } from '@/services/navigation';
import { useOrganization } from '@/stores/session';
import type { Ruling } from './kinds';

type Task = BlockedUnit['tasks'][number];

interface Props {
  unit: BlockedUnit;
  onRule: (ruling: Ruling) => void;
  onReschedule: (job: Job) => void;
}

/** One unit that waits for a manager: why, what was tried, and the ways forward. */
export function BlockedCard({ unit, onRule, onReschedule }: Props): ReactElement {
  const { job, tasks, moveIn } = unit;
  const organization = useOrganization();
  const blocked = tasks.filter(({ status }) => status === 'blocked');
  const asked = tasks.filter(({ redoRequest }) => redoRequest !== null);
  const done = tasks.filter(({ status }) => status === 'done');
  const action = (label: string, onPress: () => void, about = unitName(job.unitLabel)): ReactElement => (
    <Button grow variant="secondary" label={label} name={`${label}: ${about}`} onPress={onPress} />
  );
  const ruling = (label: string, kind: Ruling['kind'], task: Task): ReactElement => {
    const isLastOpen = kind === 'waive' && unit.tasksOpen === 1;
    return action(label, () => onRule({ kind, job, tasks: [task], isLastOpen }), task.title);
  };

  return (
    <Card>
      <Touch onPress={() => openJob(job.id)}>
        <Column gap="xs">
          <Row spread wrap>
            <AppText variant="title">{unitName(job.unitLabel)}</AppText>
            <AppText variant="caption" ink="muted">
              {taskCount(job)}
            </AppText>
          </Row>
          <AppText ink="muted">{`${unit.projectName} · ${job.propertyName}`}</AppText>
          <AppText variant="caption" ink="muted">
            {`${job.assigneeName ?? 'No installer'} · since ${dateTime(unit.since, organization)}`}
          </AppText>
        </Column>
      </Touch>
      {job.hold && <Cause label="On hold" title="Can’t do this unit" reason={job.hold.reason} />}
      {blocked.map((task) => (
        <Cause key={task.id} label="Blocked" title={task.title} reason={task.blockReason} tried={task}>
          <Row>{ruling('Waive', task.isMoveIn ? 'waiveMoveIn' : 'waive', task)}</Row>
        </Cause>
      ))}
      {asked.map((task) => (
        <Cause
          key={task.id}
          label="Redo asked"
          title={task.title}
          reason={task.redoRequest?.reason}
          tried={task}
        >
          <Row>
            {ruling('Send back', task.isMoveIn ? 'reopenMoveIn' : 'sendBack', task)}
            {ruling('Decline', 'decline', task)}
          </Row>
        </Cause>
      ))}
      {unit.deviceAlerts.map((alert) => (
        <Fragment key={alert.id}>
          <Hairline />
          <DeviceAlertLines job={job} alert={alert} />
        </Fragment>
      ))}
      {moveIn && (moveIn.change || moveIn.state === 'pending') && (
        <Cause label="Waiting" title="Move-in">
          <MoveInChanges job={job} status={moveIn} />
        </Cause>
      )}
      <Hairline />
      <Row>
        {job.status !== 'completed' && action('Reschedule', () => onReschedule(job))}
        {action('Edit job', () => router.push(`/projects/${job.projectId}/jobs/${job.id}`))}
      </Row>
      {blocked.length > 0 && asked.length === 0 && done.length > 0 && (
        <Button
          variant="link"
          label="Send back a done task"
          onPress={() => onRule({ kind: 'sendBack', job, tasks: done })}
        />
      )}
    </Card>
  );
}

interface CauseProps {
  label: string;
  title: string;
  reason?: string | null;
  tried?: Pick<Task, 'stepsTried' | 'notes'>;
  children?: ReactNode;
}

function Cause({ label, title, reason, tried, children }: CauseProps): ReactElement {
  const notes = tried?.notes.filter((note) => !reason?.includes(note)) ?? [];
  const lines = [...(tried?.stepsTried ?? []).map((step) => `• ${step}`), ...notes];
  return (
    <Column gap="sm">
      <Hairline />
      <Row spread>
        <Column grow>
          <AppText variant="strong">{title}</AppText>
        </Column>
        <Tag label={label} tone="pending" />
      </Row>
      {reason ? <AppText tone="pending">{reason}</AppText> : null}
      {lines.length > 0 && (
        <AppText variant="caption" ink="muted">
          {['Tried in Troubleshoot:', ...lines].join('\n')}
        </AppText>
      )}
      {children}
    </Column>
  );
}
