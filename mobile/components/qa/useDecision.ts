import { installTasks } from '@smart-home/domain/rules/jobs';
import { commentProblem } from '@smart-home/domain/rules/review';
import type { JobDetail } from '@smart-home/domain/schemas/job';
import type { ButtonProps } from '@/components/ui/Button';
import { useAction } from '@/hooks/useAction';
import { useOnline } from '@/hooks/useSync';
import { reviewJob } from '@/queries/qa';
import { buzz } from '@/services/haptics';
import { draftKey, type Marks, setDraft, useDrafts } from '@/stores/qa';
import { useMember } from '@/stores/session';

interface Decision {
  marks: Marks;
  /** The key under which the marks are stored. */
  draft: string;
  /** The pinned button, which says what it will do. */
  button: ButtonProps;
  problem: string | undefined;
}

const NO_MARKS: Marks = {};

function labelFor(approved: number, rejected: number): string {
  if (rejected === 0) return approved > 1 ? `Approve all ${approved}` : 'Approve job';
  return approved === 0 ? `Send back ${rejected}` : `Approve ${approved}, send back ${rejected}`;
}

/** A job's verdicts in progress, and sending them. Unmarked tasks count as approved. */
export function useDecision(job: JobDetail): Decision {
  const { run, busy, problem } = useAction();
  const online = useOnline();
  const key = draftKey(useMember().id, job);
  const marks = useDrafts(({ drafts }) => drafts[key] ?? NO_MARKS);
  const verdicts = installTasks(job).map(({ id: taskId }) => {
    const mark = marks[taskId];
    return mark?.verdict === 'rejected' ? { taskId, ...mark } : { taskId, verdict: 'approved' as const };
  });
  const rejected = verdicts.filter(({ verdict }) => verdict === 'rejected').length;

  const send = async (): Promise<void> => {
    await reviewJob(job.id, { reviewRound: job.reviewRound, verdicts });
    buzz('success');
    setDraft(key);
  };

  return {
    marks,
    draft: key,
    problem,
    button: {
      label: labelFor(verdicts.length - rejected, rejected),
      variant: rejected > 0 ? 'danger' : 'primary',
      busy,
      disabledBecause: online
        ? commentProblem(job, verdicts)
        : 'Connect to send your decision. Your verdicts are kept.',
      onPress: () => run(send),
    },
  };
}
