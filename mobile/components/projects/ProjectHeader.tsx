import { needsInstaller } from '@smart-home/domain/rules/assigning';
import type { Job } from '@smart-home/domain/schemas/job';
import type { Project } from '@smart-home/domain/schemas/project';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ProjectSummary } from './ProjectSummary';

interface Props {
  project: Project;
  jobs: Job[];
  onSelect: (jobs: Job[]) => void;
}

export function ProjectHeader({ project, jobs, onSelect }: Props): ReactElement {
  const waiting = jobs.filter(needsInstaller);
  return (
    <Card>
      {/* Counted from the rows, so that the number is that of the jobs which the button selects. */}
      <ProjectSummary project={{ ...project, jobsNeedingInstaller: waiting.length }}>
        <Button variant="link" label="Select them" onPress={() => onSelect(waiting)} />
      </ProjectSummary>
    </Card>
  );
}
