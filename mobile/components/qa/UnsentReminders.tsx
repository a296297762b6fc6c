import { countOf, unitName } from '@smart-home/domain/rules/wording';
import type { JobDetail } from '@smart-home/domain/schemas/job';
import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { useOpenJob } from '@/hooks/useSync';
import { useMarks } from '@/stores/marks';
import { useMember } from '@/stores/session';
import { hasComment, useDraft } from './drafts';

interface Props {
  onOpen: (jobId: string) => void;
}

/** A unit that someone else decides leaves the queue, so this leads back to the comments typed on it. */
export function UnsentReminders({ exceptId, onOpen }: Props & { exceptId?: string }): ReactElement[] {
  const { id } = useMember();
  const jobIds = useMarks(
    useShallow(({ marks }) => {
      const own = Object.values(marks).filter((placed) => placed.memberId === id && hasComment(placed));
      return [...new Set(own.map(({ jobId }) => jobId))];
    }),
  );
  return jobIds
    .filter((jobId) => jobId !== exceptId)
    .map((jobId) => <Watched key={jobId} jobId={jobId} onOpen={onOpen} />);
}

function Watched({ jobId, onOpen }: Props & { jobId: string }): ReactElement | null {
  const { job } = useOpenJob(jobId);
  return job ? <Reminder job={job} onOpen={onOpen} /> : null;
}

function Reminder({ job, onOpen }: Props & { job: JobDetail }): ReactElement | null {
  const { unsent } = useDraft(job);
  if (unsent.length === 0) return null;
  return (
    <Card tone="pending" onPress={() => onOpen(job.id)}>
      <AppText variant="strong" tone="pending">
        {`${countOf(unsent.length, 'comment')} not sent on ${unitName(job.unitLabel)}`}
      </AppText>
    </Card>
  );
}
