import { installTasks } from '@smart-home/domain/rules/jobs';
import { countOf, unitName } from '@smart-home/domain/rules/wording';
import type { JobDetail } from '@smart-home/domain/schemas/job';
import type { Task } from '@smart-home/domain/schemas/task';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactElement, useState } from 'react';
import { ReviewHistory } from '@/components/jobs/ReviewHistory';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FoldRow } from '@/components/ui/FoldRow';
import { Column, Row } from '@/components/ui/Layout';
import { Notice, Problem } from '@/components/ui/Notice';
import { Pane } from '@/components/ui/Screen';
import { Tag } from '@/components/ui/Tag';
import { useEarlierReview } from '@/queries/qa';
import { submissionLook } from './QueueCards';
import { TaskReview } from './TaskReview';
import { useDecision } from './useDecision';

export function ReviewForm({ job }: { job: JobDetail }): ReactElement {
  const { marks, draft, button, problem } = useDecision(job);
  const earlier = useEarlierReview(job);
  const [unfolded, setUnfolded] = useState(false);
  const withVerdict = (wanted: Task['verdict']): Task[] =>
    installTasks(job).filter(({ verdict }) => verdict === wanted);
  const approved = withVerdict('approved');

  const card = (task: Task): ReactElement => (
    <TaskReview
      key={task.id}
      task={task}
      before={earlier?.evidence.find(({ id }) => id === task.id)}
      mark={marks[task.id]}
      draft={draft}
    />
  );
  const footer = (
    <>
      <Problem message={problem} />
      <Button {...button} guarded />
    </>
  );
  return (
    <Pane footer={footer}>
      <Column gap="xs">
        <Row spread>
          <AppText role="heading" aria-level={2} variant="page">
            {unitName(job.unitLabel)}
          </AppText>
          <Tag {...submissionLook(job)} />
        </Row>
        <AppText ink="muted">{[job.propertyName, job.assigneeName].filter(Boolean).join(' · ')}</AppText>
      </Column>
      {job.notes !== '' && <Notice tone="progress" title="Manager’s notes" message={job.notes} />}
      {[...withVerdict('rejected'), ...withVerdict(null)].map(card)}
      {approved.length > 0 && (
        <FoldRow
          icon={CircleCheck}
          tone="done"
          label={`${countOf(approved.length, 'task')} approved earlier`}
          open={unfolded}
          onToggle={() => setUnfolded(!unfolded)}
        />
      )}
      {/* A task marked Reject stays in view when the rest are folded. */}
      {approved.filter(({ id }) => unfolded || marks[id]?.verdict === 'rejected').map(card)}
      <ReviewHistory reviews={job.reviews} />
    </Pane>
  );
}
