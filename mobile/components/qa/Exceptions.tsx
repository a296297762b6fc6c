import { sinceLastReview } from '@smart-home/domain/rules/review';
import type { HistoryEntry } from '@smart-home/domain/schemas/history';
import type { JobDetail } from '@smart-home/domain/schemas/job';
import type { ReactElement, ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { HISTORY_LOOK } from '@/components/waysForward/HistoryCard';

/** A task's own card shows these for as long as they matter. */
const ON_THE_TASK: HistoryEntry['kind'][] = ['waived', 'redo_asked', 'sent_back'];

/** A unit under review is neither any more. */
const IN_THE_PAST: Partial<Record<HistoryEntry['kind'], string>> = {
  blocked: 'Was blocked',
  held: 'Was on hold',
};

interface Props {
  job: JobDetail;
  /** Goes under a deleted task. */
  underDeletion?: (entry: HistoryEntry) => ReactNode;
}

/** What went wrong in the unit since its last review. */
export function Exceptions({ job, underDeletion }: Props): ReactElement | null {
  const entries = sinceLastReview(job).filter(({ kind }) => !ON_THE_TASK.includes(kind));
  if (entries.length === 0) return null;
  return (
    <Column role="region" aria-label="Exceptions" gap="xs">
      {entries.map((entry) => {
        const { id, kind, title, reason, memberName } = entry;
        const { label, tone } = HISTORY_LOOK[kind];
        const account = [memberName, reason].filter(Boolean).join(': ');
        return kind === 'task_deleted' ? (
          <Notice key={id} tone="pending" title={`${label}: ${title}`} message={account}>
            {underDeletion?.(entry)}
          </Notice>
        ) : (
          <AppText key={id} variant="caption" numberOfLines={2}>
            <AppText variant="label" tone={tone}>
              {IN_THE_PAST[kind] ?? label}
            </AppText>
            {['', title, account].filter((part) => part !== null).join(' · ')}
          </AppText>
        );
      })}
    </Column>
  );
}
