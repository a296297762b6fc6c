import { useLocalSearchParams } from 'expo-router';
import ListX from 'lucide-react-native/icons/list-x';
import type { ReactElement } from 'react';
import { OpenJob } from '@/components/jobs/OpenJob';
import { KeptDrafts } from '@/components/tasks/KeptDrafts';
import { EmptyState } from '@/components/ui/EmptyState';
import { Pane } from '@/components/ui/Screen';
import { GuideSteps } from './GuideSteps';

export function TroubleshootScreen(): ReactElement {
  const { jobId, taskId } = useLocalSearchParams<{ jobId: string; taskId: string }>();
  return (
    <OpenJob jobId={jobId} back={`/jobs/${jobId}/tasks/${taskId}`}>
      {(job) => {
        const task = job.tasks.find(({ id }) => id === taskId);
        return task ? (
          <GuideSteps job={job} task={task} />
        ) : (
          <Pane>
            <EmptyState icon={ListX} title="This task was removed" />
            <KeptDrafts jobId={jobId} taskId={taskId} />
          </Pane>
        );
      }}
    </OpenJob>
  );
}
