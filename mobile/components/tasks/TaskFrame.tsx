import { workRefusal } from '@smart-home/domain/rules/jobs';
import { nextOpenTask } from '@smart-home/domain/rules/nextStep';
import { isMoveIn } from '@smart-home/domain/rules/taskTypes';
import type { Task } from '@smart-home/domain/schemas/task';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { memo, type ReactElement, type ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Pane } from '@/components/ui/Screen';
import { Tag } from '@/components/ui/Tag';
import { Rulings } from '@/components/waysForward/Rulings';
import { type StatusLook, taskLook } from '@/constants/statuses';
import { TASK_TYPE } from '@/constants/taskTypes';
import { FinishedBy } from './FinishedBy';
import { QaComment } from './QaComment';
import { remarksOn } from './remarks';
import { type TaskProps, useAdvance } from './runner';
import { TaskTools } from './TaskTools';
import { UndoBar } from './UndoBar';

interface Props extends TaskProps {
  children: ReactNode;
  /** The task's own main button. Left out, the footer leads on to the next task. */
  footer?: ReactNode;
}

/** What every task type shares: its heading, what people have said about it, its tools and the pinned footer. */
export function TaskFrame({ job, task, children, footer }: Props): ReactElement {
  const advance = useAdvance();
  const refusal = workRefusal(job, task);
  const pinned = (
    <>
      <UndoBar jobId={job.id} />
      <TaskTools job={job} task={task} />
      {footer ?? (
        <Button
          label={nextOpenTask(job, task.id) ? 'Next task' : 'Continue'}
          icon={ArrowRight}
          onPress={advance}
        />
      )}
    </>
  );
  return (
    <>
      {!refusal && task.qaComment !== null && <QaComment comment={task.qaComment} />}
      <Pane footer={pinned}>
        <Column gap="xs">
          <Heading
            number={job.tasks.findIndex(({ id }) => id === task.id) + 1}
            total={job.tasks.length}
            type={task.type}
            look={taskLook(task)}
            title={task.title}
          />
          <FinishedBy task={task} />
        </Column>
        {task.instructions !== '' && (
          <Notice tone="progress" title="Instructions" message={task.instructions} />
        )}
        {remarksOn({ job, task }).map(({ title, words, tone }) => (
          <Notice key={title} tone={tone} title={title} message={words} />
        ))}
        {refusal && task.status !== 'done' && !isMoveIn(task) && (
          <Notice tone="waiting" message={refusal.message} />
        )}
        {children}
        <Rulings job={job} task={task} />
      </Pane>
    </>
  );
}

type HeadingProps = Pick<Task, 'type' | 'title'> & { look: StatusLook; number: number; total: number };

const Heading = memo(function Heading({ number, total, type, look, title }: HeadingProps): ReactElement {
  return (
    <>
      <Row spread>
        <AppText variant="caption" ink="muted">
          {`Task ${number} of ${total} · ${TASK_TYPE[type].label}`}
        </AppText>
        <Tag {...look} />
      </Row>
      <AppText role="heading" aria-level={2} variant="page">
        {title}
      </AppText>
    </>
  );
});
