import { installTasks } from '@smart-home/domain/rules/jobs';
import { commentProblem } from '@smart-home/domain/rules/review';
import type { JobDetail } from '@smart-home/domain/schemas/job';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import type { ButtonProps } from '@/components/ui/Button';
import { useOnline } from '@/hooks/useSync';
import { buzz } from '@/services/haptics';
import { api } from '@/services/http';
import { storeJob } from '@/services/edits';
import { draftKey, type Marks, setDraft, useDrafts } from '@/stores/qa';
import { useMember } from '@/stores/session';
import { reviewQuery } from './queries';

interface Decision {
  marks: Marks;
  /** Where marks are kept. */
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
  const client = useQueryClient();
  const online = useOnline();
  const key = draftKey(useMember().id, job);
  const marks = useDrafts(({ drafts }) => drafts[key] ?? NO_MARKS);
  const verdicts = installTasks(job).map(({ id: taskId }) => {
    const mark = marks[taskId];
    return mark?.verdict === 'rejected' ? { taskId, ...mark } : { taskId, verdict: 'approved' as const };
  });
  const rejected = verdicts.filter(({ verdict }) => verdict === 'rejected').length;

  const sending = useRef(false);
  const decision = useMutation({
    mutationFn: () =>
      api.post<JobDetail>(`/jobs/${job.id}/review`, { reviewRound: job.reviewRound, verdicts }),
    onSuccess: (decided) => {
      buzz('success');
      client.setQueryData(reviewQuery(job.id).queryKey, decided);
      storeJob(decided);
      setDraft(key);
    },
    // After a refusal or a lost reply too: the job then shows who decided, and what.
    onSettled: () => {
      sending.current = false;
      void client.invalidateQueries({ queryKey: ['qa'] });
    },
  });

  return {
    marks,
    draft: key,
    problem: decision.error?.message,
    button: {
      label: labelFor(verdicts.length - rejected, rejected),
      variant: rejected > 0 ? 'danger' : 'primary',
      busy: decision.isPending,
      disabledBecause: online
        ? commentProblem(job, verdicts)
        : 'Connect to send your decision. Your verdicts are kept.',
      onPress: () => {
        if (!sending.current) decision.mutate();
        sending.current = true;
      },
    },
  };
}
