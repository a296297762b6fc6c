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
import { TASK_STATUS } from '@/constants/statuses';
import { TASK_TYPE } from '@/constants/taskTypes';
import { FinishedBy } from './FinishedBy';
import { QaComment } from './QaComment';
import { type TaskProps, useAdvance } from './runner';
import { TaskTools } from './TaskTools';

interface Props extends TaskProps {
  children: ReactNode;
  /** The task's own main button. Left out, the footer leads on to the next task. */
  footer?: ReactNode;
}

/** What every task type shares: its heading, QA's comment, Troubleshoot and Mark blocked, and the pinned footer. */
export function TaskFrame({ job, task, children, footer }: Props): ReactElement {
  const advance = useAdvance();
  const refusal = workRefusal(job, task);
  const pinned = (
    <>
      {!refusal && <TaskTools id={task.id} jobId={job.id} blocked={task.status === 'blocked'} />}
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
            status={task.status}
            title={task.title}
          />
          <FinishedBy task={task} />
        </Column>
        {task.blockReason !== null && (
          <Notice tone="pending" title="Why it is blocked" message={task.blockReason} />
        )}
        {refusal && task.status !== 'done' && !isMoveIn(task) && (
          <Notice tone="waiting" message={refusal.message} />
        )}
        {children}
      </Pane>
    </>
  );
}

type HeadingProps = Pick<Task, 'type' | 'status' | 'title'> & { number: number; total: number };

const Heading = memo(function Heading({ number, total, type, status, title }: HeadingProps): ReactElement {
  return (
    <>
      <Row spread>
        <AppText variant="caption" ink="muted">
          {`Task ${number} of ${total} · ${TASK_TYPE[type].label}`}
        </AppText>
        <Tag {...TASK_STATUS[status]} />
      </Row>
      <AppText role="heading" aria-level={2} variant="page">
        {title}
      </AppText>
    </>
  );
});
