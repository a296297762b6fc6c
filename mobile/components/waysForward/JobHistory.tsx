import { timeline } from '@smart-home/domain/rules/history';
import type { JobDetail } from '@smart-home/domain/schemas/job';
import type { ReactElement } from 'react';
import { RoundCard } from '@/components/qa/RoundCard';
import { Column, SectionTitle } from '@/components/ui/Layout';
import { HistoryCard } from './HistoryCard';

/** A job's reviews and exceptions, the latest first. */
export function JobHistory({ job }: { job: JobDetail }): ReactElement | null {
  const items = timeline(job).reverse();
  if (items.length === 0) return null;
  return (
    <Column role="region" aria-label="History">
      <SectionTitle>History</SectionTitle>
      {items.map((item) =>
        'kind' in item ? (
          <HistoryCard key={item.id} entry={item} />
        ) : (
          <RoundCard key={`round ${item.round}`} job={job} review={item} />
        ),
      )}
    </Column>
  );
}
