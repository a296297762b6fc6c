import { nextOpenTask } from '@smart-home/domain/rules/nextStep';
import type { TaskType } from '@smart-home/domain/schemas/taskDefinition';
import type { JobDetail } from '@smart-home/domain/schemas/job';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { type ComponentType, type ReactElement, useCallback, useEffect, useState } from 'react';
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

// Functions, so that a type's code runs only when a task of that type opens.
const BODIES: Record<TaskType, () => ComponentType<TaskProps>> = {
  checklist: () => ChecklistTask,
  photo: () => PhotoTask,
  pairing: () => PairingTask,
  note: () => NoteTask,
  move_in: () => MoveInTask,
};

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
    const Body = BODIES[task.type]();
    return <Body key={task.id} job={job} task={task} />;
  };

  return (
    <Advance value={advance}>
      <OpenJob jobId={jobId} back={`/jobs/${jobId}`}>
        {body}
      </OpenJob>
    </Advance>
  );
}
