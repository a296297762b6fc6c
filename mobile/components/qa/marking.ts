import { answersFlags } from '@smart-home/domain/rules/flags';
import type { ReviewItem } from '@smart-home/domain/rules/reviewOrder';
import type { VerdictInput } from '@smart-home/domain/schemas/review';
import type { Mark } from '@/stores/marks';

export type OnMark = (id: string, mark: Mark | undefined) => void;

/** The verdict that a mark gives. An approval gives none once a flag has come after it. */
export function givenVerdict({ task, flags }: ReviewItem, mark: Mark | undefined): VerdictInput | undefined {
  if (!mark) return undefined;
  const { verdict, comment, photoIds, flagsSeen = [] } = mark;
  const given = {
    taskId: task.id,
    verdict,
    ...(verdict === 'rejected' ? { comment, photoIds } : { flagsSeen }),
  };
  return answersFlags(given, flags) ? given : undefined;
}

/** Which of the two buttons is on. */
export function shownVerdict(item: ReviewItem, mark: Mark | undefined): Mark['verdict'] | undefined {
  return givenVerdict(item, mark)?.verdict ?? (standsApproved(item) ? 'approved' : undefined);
}

export function standsApproved({ task, flags }: ReviewItem): boolean {
  return task.verdict === 'approved' && flags.length === 0;
}

export function withVerdict(
  { task, flags }: ReviewItem,
  mark: Mark | undefined,
  verdict: Mark['verdict'],
): Mark {
  // Rejecting grants a request to redo, so its reason is the comment to start from.
  const comment = mark?.comment || (task.redoRequest?.reason ?? '');
  return { ...mark, verdict, comment, flagsSeen: flags.map(({ id }) => id) };
}

export function wrongIdsOf(mark: Mark | undefined): string[] {
  return (mark?.verdict === 'rejected' && mark.photoIds) || [];
}
