import type { ReviewItem } from '@smart-home/domain/rules/reviewOrder';
import type { Task } from '@smart-home/domain/schemas/task';
import { memo, type ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import type { Mark } from '@/stores/marks';
import { CommentField } from './CommentField';
import { type OnMark, shownVerdict, withVerdict, wrongIdsOf } from './marking';
import { TaskCard } from './TaskCard';
import { VerdictButtons } from './VerdictButtons';

export interface Marking {
  item: ReviewItem;
  mark: Mark | undefined;
  onMark: OnMark;
}

interface Props extends Marking {
  earlierWrongIds: string[] | undefined;
  onDecline: (task: Task) => void;
}

/** One task's evidence, and its verdict. */
export const TaskReview = memo(function TaskReview(props: Props): ReactElement {
  const { earlierWrongIds, onDecline, ...marking } = props;
  const { item, mark } = marking;
  const { task } = item;
  const rejected = mark?.verdict === 'rejected';
  return (
    <TaskCard
      item={item}
      verdict={<MarkButtons {...marking} />}
      rejected={rejected}
      wrongIds={wrongIdsOf(mark)}
      earlierWrongIds={earlierWrongIds}
    >
      {rejected ? (
        <MarkComment {...marking} />
      ) : (
        task.redoRequest && (
          <>
            <AppText variant="caption" ink="muted">
              Reject grants the request. Approve leaves it open under Blocked, until you decline it.
            </AppText>
            <Button variant="secondary" label="Decline the request" onPress={() => onDecline(task)} />
          </>
        )
      )}
    </TaskCard>
  );
});

export function MarkButtons({ item, mark, onMark }: Marking): ReactElement {
  return (
    <VerdictButtons
      title={item.task.title}
      value={shownVerdict(item, mark)}
      onChange={(verdict) => onMark(item.task.id, withVerdict(item, mark, verdict))}
    />
  );
}

export function MarkComment({ item: { task }, mark, onMark }: Marking): ReactElement | null {
  if (mark?.verdict !== 'rejected') return null;
  return (
    <CommentField
      type={task.type}
      comment={mark.comment}
      onChange={(comment) => onMark(task.id, { ...mark, comment })}
    />
  );
}
