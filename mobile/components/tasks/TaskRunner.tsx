import { nextOpenTask } from '@smart-home/domain/rules/nextStep';
import type { JobDetail } from '@smart-home/domain/schemas/job';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { OpenJob } from '@/components/jobs/OpenJob';
import { MoveInTask } from '@/components/moveIn/MoveInTask';
import { PairingTask } from '@/components/pairing/PairingTask';
import { useOnline } from '@/hooks/useSync';
import { currentJob } from '@/services/edits';
import { ChecklistTask } from './ChecklistTask';
import { NoteTask } from './NoteTask';
import { PhotoTask } from './PhotoTask';
import { Advance, type TaskProps } from './runner';
import { RunnerEnd } from './RunnerEnd';

const END = 'end';
const ADDRESS_DELAY_MS = 150;

function TaskBody({ job, task }: TaskProps): ReactElement {
  switch (task.type) {
    case 'checklist':
      return <ChecklistTask job={job} task={task} />;
    case 'photo':
      return <PhotoTask job={job} task={task} />;
    case 'pairing':
      return <PairingTask job={job} task={task} />;
    case 'note':
      return <NoteTask job={job} task={task} />;
    case 'move_in':
      return <MoveInTask job={job} task={task} />;
  }
}

export function TaskRunner(): ReactElement {
  const { jobId, taskId: addressed } = useLocalSearchParams<{ jobId: string; taskId: string }>();
  const navigation = useNavigation<{ setParams: (params: { taskId: string }) => void }>();
  const [taskId, setTaskId] = useState(addressed);

  // The next task is drawn first. The address follows, so that a reload lands on it.
  useEffect(() => {
    if (taskId === addressed) return;
    const timer = setTimeout(() => navigation.setParams({ taskId }), ADDRESS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [taskId, addressed, navigation]);

  const online = useOnline();
  const advance = useCallback(() => {
    const job = currentJob(jobId);
    setTaskId((job && nextOpenTask(job, taskId, online)?.id) ?? END);
  }, [jobId, taskId, online]);

  const body = (job: JobDetail): ReactElement => {
    const task = job.tasks.find(({ id }) => id === taskId);
    if (!task) return <RunnerEnd job={job} removed={taskId !== END} />;
    return <TaskBody key={task.id} job={job} task={task} />;
  };

  return (
    <Advance value={advance}>
      <OpenJob jobId={jobId} back={`/jobs/${jobId}`}>
        {body}
      </OpenJob>
    </Advance>
  );
}
