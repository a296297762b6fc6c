import { taskIn } from '@smart-home/domain/rules/jobs';
import { nextOpenTask } from '@smart-home/domain/rules/nextStep';
import type { JobDetail } from '@smart-home/domain/schemas/job';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import {
  Activity,
  memo,
  type ReactElement,
  useCallback,
  useContext,
  useDeferredValue,
  useEffect,
  useState,
} from 'react';
import { OpenJob } from '@/components/jobs/OpenJob';
import { MoveInTask } from '@/components/moveIn/MoveInTask';
import { PairingTask } from '@/components/pairing/PairingTask';
import { useJob, useOnline } from '@/hooks/useSync';
import { currentJob } from '@/services/edits';
import { withWaitingDones } from '@/stores/pickedPhotos';
import { shieldTap } from '@/stores/tapShield';
import { ChecklistTask } from './ChecklistTask';
import { NoteTask } from './NoteTask';
import { PhotoTask } from './PhotoTask';
import { Advance, ShowTask, type TaskProps } from './runner';
import { RunnerEnd } from './RunnerEnd';

const END = 'end';
const ADDRESS_DELAY_MS = 150;

export function TaskRunner(): ReactElement {
  const { jobId, taskId: addressed } = useLocalSearchParams<{ jobId: string; taskId: string }>();
  const navigation = useNavigation<{ setParams: (params: { taskId: string }) => void }>();
  const [taskId, setTaskId] = useState(addressed);
  const online = useOnline();

  // The next task is drawn first. The address follows, so that a reload lands on it.
  useEffect(() => {
    if (taskId === addressed) return;
    const timer = setTimeout(() => navigation.setParams({ taskId }), ADDRESS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [taskId, addressed, navigation]);

  // What comes next is built unseen, in idle time, so that Done only has to show it. Its effects wait till then.
  const body = (job: JobDetail): ReactElement[] =>
    [...new Set([taskId, idAfter(job, taskId, online)])].map((id) => (
      <Activity key={id} mode={id === taskId ? 'visible' : 'hidden'}>
        {savesAsItGoes(job, id) ? <DeferredStep jobId={jobId} taskId={id} /> : <Step job={job} taskId={id} />}
      </Activity>
    ));

  return (
    <ShowTask value={setTaskId}>
      <OpenJob jobId={jobId} back={`/jobs/${jobId}`}>
        {body}
      </OpenJob>
    </ShowTask>
  );
}

function idAfter(job: JobDetail | undefined, taskId: string, online: boolean): string {
  return (job && nextOpenTask(withWaitingDones(job), taskId, online)?.id) ?? END;
}

function savesAsItGoes(job: JobDetail, taskId: string): boolean {
  const type = taskIn(job, taskId)?.type;
  return type === 'checklist' || type === 'note';
}

/**
 * Ticks and the note follow the store by themselves, so the rest of their screen can be redrawn afterwards.
 * It reads its own job: given a new one as it is revealed, React would redraw all of it before showing it.
 */
const DeferredStep = memo(function DeferredStep({ jobId, taskId }: { jobId: string; taskId: string }) {
  const job = useDeferredValue(useJob(jobId));
  return job && <Step job={job} taskId={taskId} />;
});

function Step({ job, taskId }: { job: JobDetail; taskId: string }): ReactElement {
  const jobId = job.id;
  const showTask = useContext(ShowTask);
  const online = useOnline();
  const advance = useCallback(() => {
    shieldTap();
    showTask?.(idAfter(currentJob(jobId), taskId, online));
  }, [showTask, jobId, taskId, online]);

  const task = taskIn(job, taskId);
  if (!task) return <RunnerEnd job={job} removedId={taskId === END ? undefined : taskId} />;
  return (
    <Advance value={advance}>
      <TaskBody job={job} task={task} />
    </Advance>
  );
}

const TaskBody = memo(function TaskBody({ job, task }: TaskProps): ReactElement {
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
});
