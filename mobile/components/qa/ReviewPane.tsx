import { holdsDecision } from '@smart-home/domain/rules/decided';
import type { JobDetail } from '@smart-home/domain/schemas/job';
import type { ReviewInput } from '@smart-home/domain/schemas/review';
import { memo, type ReactElement, useCallback, useEffect, useState } from 'react';
import { JobGone } from '@/components/sync/JobGone';
import { NotLoaded } from '@/components/ui/Loaded';
import { Pane } from '@/components/ui/Screen';
import { useAction } from '@/hooks/useAction';
import { useOpenJob } from '@/hooks/useSync';
import { sendDecision } from '@/queries/qa';
import { buzz } from '@/services/haptics';
import { useMember } from '@/stores/session';
import { dropSpentMarks } from './drafts';
import { ReviewForm } from './ReviewForm';
import { ReviewResult } from './ReviewResult';

interface Props {
  jobId: string;
  nextId: string | undefined;
  /** The manager's last decision on this screen was this unit's. */
  decidedHere: boolean;
  onSending: (sending: boolean) => void;
  onDecided: (decided: JobDetail) => Promise<void>;
  onOpen: (jobId: string) => void;
}

/** One job's review, or its result once anyone has decided. */
export const ReviewPane = memo(function ReviewPane(props: Props): ReactElement {
  const { jobId, nextId, decidedHere, onSending, onDecided, onOpen } = props;
  const { id: memberId } = useMember();
  const { job: live, error, retry, gone } = useOpenJob(jobId);
  const { run, busy, problem } = useAction();
  const [sent, setSent] = useState<{ job: JobDetail; input: ReviewInput }>();
  // Until the reply says whose decision stands, the form stays as it was sent.
  const sending = busy && sent !== undefined;
  const job = sending ? sent.job : live;
  useEffect(() => {
    if (!sending) return;
    onSending(true);
    return () => onSending(false);
  }, [sending, onSending]);
  const [firstRound, setFirstRound] = useState<number>();
  if (firstRound === undefined && job?.status === 'submitted') setFirstRound(job.reviewRound);

  const decide = useCallback(
    (seen: JobDetail, input: ReviewInput) =>
      run(async () => {
        setSent(undefined);
        // The request leaves first, and the screen changes while it travels.
        setTimeout(() => setSent({ job: seen, input }));
        const decided = await sendDecision(seen.id, input, memberId);
        buzz('success');
        await onDecided(decided);
        dropSpentMarks(memberId, decided);
      }),
    [run, memberId, onDecided],
  );

  if (!job) return <Pane>{gone ? <JobGone {...gone} /> : <NotLoaded error={error} refetch={retry} />}</Pane>;
  if (job.status === 'submitted') {
    return (
      <ReviewForm
        key={job.reviewRound}
        job={job}
        overtaken={job.reviewRound !== firstRound}
        busy={sending}
        problem={problem}
        onDecide={decide}
      />
    );
  }
  const refused = sent !== undefined && !holdsDecision(job, sent.input, memberId);
  return (
    <ReviewResult
      job={job}
      own={decidedHere && !refused}
      refused={refused}
      onNext={nextId ? () => onOpen(nextId) : undefined}
    />
  );
});
