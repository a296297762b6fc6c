import type { JobDetail } from '@smart-home/domain/schemas/job';
import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Loaded } from '@/components/ui/Loaded';
import { Frame } from '@/components/ui/Screen';
import { api } from '@/services/http';
import { JobForm } from './JobForm';
import { useAssignees } from './queries';

export function JobEditorScreen(): ReactElement {
  const { projectId, jobId } = useLocalSearchParams<{ projectId: string; jobId: string }>();
  // Never a kept copy: a form that began from an old task list would save it back.
  const job = useQuery({
    queryKey: ['job', jobId],
    queryFn: () => api.get<JobDetail>(`/jobs/${jobId}`),
    gcTime: 0,
  });
  const assignees = useAssignees();
  return (
    <Frame title="Edit job" back={`/projects/${projectId}`}>
      <Loaded from={job}>
        {(loaded) => (
          <Loaded from={assignees}>{(options) => <JobForm job={loaded} assignees={options} />}</Loaded>
        )}
      </Loaded>
    </Frame>
  );
}
