import { LIMITS } from '@smart-home/domain/rules/limits';
import type { Task } from '@smart-home/domain/schemas/task';
import type { TaskType } from '@smart-home/domain/schemas/taskDefinition';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { FinishedBy } from '@/components/tasks/FinishedBy';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chips';
import { Column, Hairline, Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Segments } from '@/components/ui/Segments';
import { Tag } from '@/components/ui/Tag';
import { TextField } from '@/components/ui/TextField';
import { type Mark, setDraft } from '@/stores/qa';
import { Evidence, TroubleshootLogs } from './Evidence';

const STARTERS: Record<TaskType, string[]> = {
  photo: ['Photo is unclear', 'Show the whole device', 'Work looks unfinished'],
  checklist: ['An item was missed', 'Check this again'],
  pairing: ['Wrong device', 'Device is offline', 'Pair it again'],
  note: ['Add more detail', 'Note is unclear'],
  move_in: [],
};

interface Props {
  task: Task;
  /** The task as the previous round judged it. */
  before: Task | undefined;
  mark: Mark | undefined;
  draft: string;
}

/** One task's evidence, and its verdict. */
export const TaskReview = memo(function TaskReview({ task, before, mark, draft }: Props): ReactElement {
  const reworked = task.verdict === 'rejected';
  const comment = mark?.comment ?? '';
  const onMark = (next: Mark): void => setDraft(draft, { [task.id]: next });
  const reject = (words: string): void => onMark({ verdict: 'rejected', comment: words });
  return (
    <View role="group" aria-label={task.title}>
      <Card tone={mark?.verdict === 'rejected' ? 'failed' : undefined}>
        <Column gap="xs">
          <Row spread>
            <AppText role="heading" aria-level={3} variant="title">
              {task.title}
            </AppText>
            {reworked && <Tag label="Reworked" tone="pending" />}
          </Row>
          <FinishedBy task={task} />
        </Column>
        {reworked && <Notice tone="pending" title="Sent back for" message={task.qaComment} />}
        {reworked && before ? (
          <>
            <Stage name="Before" task={before} />
            <Hairline />
            <Stage name="After" task={task} />
          </>
        ) : (
          <Evidence task={task} />
        )}
        <TroubleshootLogs logs={task.troubleshootLogs} />
        <Segments<Mark['verdict']>
          label={`Verdict on ${task.title}`}
          value={mark?.verdict ?? (task.verdict === 'approved' ? 'approved' : undefined)}
          onChange={(verdict) => onMark({ verdict, comment })}
          options={[
            { value: 'approved', label: 'Approve', tone: 'done' },
            { value: 'rejected', label: 'Reject', tone: 'failed' },
          ]}
        />
        {mark?.verdict === 'rejected' && (
          <Column gap="xs">
            <Row wrap style={{ rowGap: 0 }}>
              {STARTERS[task.type]
                .filter((starter) => !comment.includes(starter))
                .map((starter) => (
                  <Chip
                    key={starter}
                    label={starter}
                    onPress={() => reject(comment.trim() ? `${comment.trim()}\n${starter}` : starter)}
                  />
                ))}
            </Row>
            <TextField
              label="Comment"
              placeholder="What should the installer redo?"
              multiline
              maxLength={LIMITS.comment}
              value={comment}
              onChangeText={reject}
            />
          </Column>
        )}
      </Card>
    </View>
  );
});

function Stage({ name, task }: { name: string; task: Task }): ReactElement {
  return (
    <Column role="group" aria-label={name} gap="sm">
      <AppText variant="label" ink="muted">
        {name}
      </AppText>
      <Evidence task={task} />
    </Column>
  );
}
