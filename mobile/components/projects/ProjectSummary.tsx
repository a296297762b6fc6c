import { isOverdue } from '@smart-home/domain/rules/projects';
import { countOf } from '@smart-home/domain/rules/wording';
import type { Project } from '@smart-home/domain/schemas/project';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Layout';
import { ProgressLine } from '@/components/ui/ProgressLine';
import { Tag } from '@/components/ui/Tag';
import { useToday } from '@/hooks/useSync';
import { fullDate } from '@/services/format';

/** The inside of a project's card. */
export function ProjectSummary({ project }: { project: Project }): ReactElement {
  const { name, propertyName, deadline, status, jobsCompleted, jobsTotal, percentComplete } = project;
  const overdue = isOverdue(project, useToday());
  return (
    <>
      <Column gap="xs">
        <Row spread>
          <AppText variant="title">{name}</AppText>
          {overdue && <Tag tone="failed" label="Overdue" />}
          {status === 'completed' && <Tag tone="done" label="Completed" />}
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
            {jobsTotal === 0 ? 'No jobs yet' : `${jobsCompleted} of ${countOf(jobsTotal, 'job')}`}
          </AppText>
        </Row>
        <AppText variant="caption" ink={overdue ? 'danger' : 'muted'}>
          Due {fullDate(deadline)}
        </AppText>
      </Row>
    </>
  );
}
