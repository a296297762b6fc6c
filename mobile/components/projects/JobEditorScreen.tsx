import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Loaded } from '@/components/ui/Loaded';
import { Frame } from '@/components/ui/Screen';
import { useJobToEdit } from '@/queries/jobs';
import { useAssignees } from '@/queries/members';
import { JobForm } from './JobForm';

export function JobEditorScreen(): ReactElement {
  const { projectId, jobId } = useLocalSearchParams<{ projectId: string; jobId: string }>();
  const job = useJobToEdit(jobId);
  const assignees = useAssignees();
  return (
    <Frame title="Edit job" back={`/projects/${projectId}`}>
      <Loaded from={job}>
        {(loaded) => (
          <Loaded from={assignees}>
            {(options) => <JobForm job={loaded} reread={job.reread} assignees={options} />}
          </Loaded>
        )}
      </Loaded>
    </Frame>
  );
}
