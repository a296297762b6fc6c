import { verdictNeeded } from '@smart-home/domain/rules/flags';
import { commentProblem, lacksInstaller, sinceLastReview } from '@smart-home/domain/rules/review';
import { countOf } from '@smart-home/domain/rules/wording';
import type { JobDetail } from '@smart-home/domain/schemas/job';
import type { ReviewInput } from '@smart-home/domain/schemas/review';
import type { Draft } from './drafts';
import { givenVerdict, standsApproved } from './marking';
import type { ReviewEvidence } from './useEvidence';

interface Decision {
  /** Holds only the verdicts that were given. The server counts the other tasks as approved. */
  input: ReviewInput;
  /** Says what the button will do. */
  label: string;
  sendsBack: boolean;
  needsTaker: boolean;
  /** What keeps it from being sent. */
  obstacle: string | undefined;
}

/** A deleted task has no verdict, so its mark only says that the reviewer has seen it. */
export const deletionMarkId = ({ id }: { id: string }): string => `deleted-${id}`;

function labelFor(approved: number, rejected: number): string {
  if (rejected === 0) return approved > 1 ? `Approve all ${approved}` : 'Approve job';
  return approved === 0 ? `Send back ${rejected}` : `Approve ${approved}, send back ${rejected}`;
}

/** What the pinned button would send, as the marks stand. */
export function decisionOn(
  job: JobDetail,
  { items, gapIn }: ReviewEvidence,
  { marks, unsent }: Draft,
  takerId: string | undefined,
): Decision {
  const judged = items.map((item) => ({ item, given: givenVerdict(item, marks[item.task.id]) }));
  const verdicts = judged.flatMap(({ given }) => given ?? []);
  const rejected = verdicts.filter(({ verdict }) => verdict === 'rejected').length;
  const needsTaker = rejected > 0 && lacksInstaller(job);

  // Unseen evidence is never approved by default. Without Before the flags are unknown, so not by hand either.
  const unseen = judged.flatMap(({ item, given }) => {
    const gap = standsApproved(item) ? undefined : gapIn(item);
    const isSettled = given && (given.verdict === 'rejected' || gap?.part === 'photos');
    return gap && !isSettled ? { ...gap, title: item.task.title } : [];
  });
  const failed = unseen.find((gap) => gap.failed);
  const flagged = judged.filter(({ item, given }) => item.flags.length > 0 && !given);
  const deletions = sinceLastReview(job).filter(
    (entry) => entry.kind === 'task_deleted' && !marks[deletionMarkId(entry)],
  );
  const unanswered = flagged.length + deletions.length;

  const obstacles = [
    commentProblem(job, verdicts),
    unsent.length > 0 && 'Use or discard your earlier comments first.',
    failed && `The evidence of “${failed.title}” did not load.`,
    deletions[0] && `“${deletions[0].title}” was deleted. Tick that you have seen it.`,
    flagged[0] && verdictNeeded(flagged[0].item.task),
    unseen.length > 0 && 'Loading the evidence…',
    needsTaker && !takerId && 'Choose who takes this unit.',
  ];
  return {
    input: { reviewRound: job.reviewRound, verdicts, assigneeId: needsTaker ? takerId : undefined },
    label:
      unanswered > 0
        ? `${countOf(unanswered, 'flagged task')} left`
        : labelFor(items.length - rejected, rejected),
    sendsBack: rejected > 0,
    needsTaker,
    obstacle: obstacles.find((obstacle): obstacle is string => typeof obstacle === 'string'),
  };
}
