import { isOverdue } from '@smart-home/domain/rules/projects';
import type { Project } from '@smart-home/domain/schemas/project';
import type { ReactElement, ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Layout';
import { ProgressLine } from '@/components/ui/ProgressLine';
import { Tag } from '@/components/ui/Tag';
import { useToday } from '@/hooks/useSync';
import { fullDate } from '@/services/format';

interface Props {
  project: Project;
  /** Goes beside the count of jobs that need an installer. */
  children?: ReactNode;
}

/** The inside of a project's card. */
export function ProjectSummary({ project, children }: Props): ReactElement {
  const { name, propertyName, deadline, status, jobsCompleted, jobsTotal, percentComplete } = project;
  const { jobsInstalled, jobsNeedingInstaller: waiting } = project;
  const overdue = isOverdue(project, useToday());
  return (
    <>
      <Column gap="xs">
        <Row spread>
          <AppText variant="title">{name}</AppText>
          {overdue && <Tag tone="failed" label="Overdue" />}
          {status === 'completed' && <Tag tone="done" label="Completed" />}
          {status === 'archived' && <Tag tone="waiting" label="Archived" />}
        </Row>
        <AppText ink="muted" numberOfLines={2}>
          {propertyName}
        </AppText>
      </Column>
      <ProgressLine done={jobsCompleted} total={jobsTotal} />
      <Row spread wrap>
        <Row>
          <AppText variant="label">{percentComplete}%</AppText>
          <AppText variant="caption" ink="muted">
            {jobsTotal === 0
              ? 'No jobs yet'
              : `${jobsCompleted} of ${jobsTotal} completed · ${jobsInstalled} installed`}
          </AppText>
        </Row>
        <AppText variant="caption" ink={overdue ? 'danger' : 'muted'}>
          Due {fullDate(deadline)}
        </AppText>
      </Row>
      {waiting > 0 && status !== 'archived' && (
        <Row spread wrap>
          <Tag tone="pending" label={`${waiting} ${waiting === 1 ? 'needs' : 'need'} an installer`} />
          {children}
        </Row>
      )}
    </>
  );
}
