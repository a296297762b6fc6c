import { moveInLocks } from '@smart-home/domain/rules/moveIn';
import { unitName } from '@smart-home/domain/rules/wording';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DemoMark } from '@/components/pairing/DemoMark';
import type { TaskProps } from '@/components/tasks/runner';
import { TaskFrame } from '@/components/tasks/TaskFrame';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { useMoveIn } from '@/queries/moveIns';
import { openSection } from '@/services/navigation';
import { EraseResident } from './EraseResident';
import { MoveInChanges } from './MoveInChanges';
import { MoveInForm } from './MoveInForm';
import { ResidentFacts } from './ResidentFacts';

const RESENT =
  'The move-in is saved, and is sent again until the platform answers. You can leave this screen.';

export function MoveInTask({ job, task }: TaskProps): ReactElement {
  const moveIn = useMoveIn(job, job.moveIn);
  if (job.moveIn && job.moveIn.state !== 'failed') {
    const { state, change } = job.moveIn;
    const isSettled = state === 'done' && !change;
    // One tree for waiting and done, so that an open correction keeps its text while the platform answers.
    return (
      <TaskFrame
        job={job}
        task={task}
        footer={<Button label="Back to Today" onPress={() => openSection('/')} guarded />}
      >
        <View role="status">
          {isSettled ? (
            <EmptyState
              icon={CircleCheck}
              tone="done"
              title="Resident moved in"
              message={`${unitName(job.unitLabel)} is complete.`}
            >
              <DemoMark />
            </EmptyState>
          ) : (
            <EmptyState
              icon={Hourglass}
              tone="pending"
              title="Waiting for the platform"
              message={change ? undefined : RESENT}
            />
          )}
        </View>
        {isSettled && moveIn?.projectCompleted && (
          <Notice tone="done" title="Project complete" message="Every unit in it is finished." />
        )}
        {isSettled && <ResidentFacts job={job} resident={moveIn} />}
        <MoveInChanges job={job} status={job.moveIn} />
        {isSettled ? <EraseResident moveIn={moveIn} /> : <ResidentFacts job={job} resident={moveIn} />}
      </TaskFrame>
    );
  }

  const locks = moveInLocks(job);
  const ended = moveIn?.state === 'failed' ? moveIn : undefined;
  // Erasing the details starts the form afresh.
  if (locks.length === 0)
    return <MoveInForm key={String(ended?.firstName === '')} {...{ job, task, ended }} />;
  return (
    <TaskFrame
      job={job}
      task={task}
      footer={<Button label="Move in resident" disabledBecause="Finish the steps above first" />}
    >
      <EmptyState icon={Lock} title="Move-in is locked" message="It opens after these steps." />
      <Card>
        {locks.map((lock, index) => (
          <Row key={index} gap="md">
            <AppText variant="strong" ink="muted">
              {index + 1}
            </AppText>
            <AppText>{lock}</AppText>
          </Row>
        ))}
      </Card>
      <EraseResident moveIn={ended} />
    </TaskFrame>
  );
}
