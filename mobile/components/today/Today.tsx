import type { JobDetail } from '@smart-home/domain/schemas/job';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import KeyRound from 'lucide-react-native/icons/key-round';
import { type ReactElement, useState } from 'react';
import { JobCard } from '@/components/jobs/JobCard';
import { Button } from '@/components/ui/Button';
import { CardList } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { FoldRow } from '@/components/ui/FoldRow';
import { SectionTitle } from '@/components/ui/Layout';
import { NotLoaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { useTodayJobs } from '@/hooks/useTodayJobs';
import { useFirstSync, useToday } from '@/hooks/useWork';
import { nearDate } from '@/services/format';
import { openSection } from '@/services/navigation';
import { syncNow } from '@/services/work';
import { SummaryStrip } from './SummaryStrip';

type Item = JobDetail | 'empty' | 'attention' | 'ready';

const NO_REPLY = { message: 'The server did not answer, so your jobs are not on this phone yet.' };

export function Today(): ReactElement {
  const date = useToday();
  const firstSync = useFirstSync();
  const { today, attention } = useTodayJobs();
  const [readyOpen, setReadyOpen] = useState(false);

  // Units can stand empty for weeks, so those waiting for a resident fold into one row.
  const ready = attention.filter(({ status }) => status === 'approved');
  const items: Item[] = today.length > 0 ? [...today] : ['empty'];
  if (attention.length > 0)
    items.push('attention', ...attention.filter(({ status }) => status !== 'approved'));
  if (ready.length > 0) items.push('ready', ...(readyOpen ? ready : []));

  const renderItem = ({ item }: { item: Item }): ReactElement => {
    switch (item) {
      case 'empty':
        return (
          <EmptyState icon={CalendarCheck} title="No jobs scheduled today">
            <Button variant="link" label="Open Schedule" onPress={() => openSection('/schedule')} />
          </EmptyState>
        );
      case 'attention':
        return <SectionTitle>Needs attention</SectionTitle>;
      case 'ready':
        return (
          <FoldRow
            icon={KeyRound}
            tone="approved"
            label={`${ready.length} ready for move-in`}
            open={readyOpen}
            onToggle={() => setReadyOpen(!readyOpen)}
          />
        );
      default:
        return (
          <JobCard
            job={item}
            aside={
              item.scheduledDate && item.scheduledDate !== date
                ? nearDate(item.scheduledDate, date)
                : undefined
            }
          />
        );
    }
  };

  return (
    <Screen title="Today" scroll={false}>
      {firstSync === 'done' || today.length > 0 ? (
        <CardList
          data={items}
          renderItem={renderItem}
          keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
          getItemType={(item) => (typeof item === 'string' ? item : 'job')}
          ListHeaderComponent={<SummaryStrip today={today} attention={attention} />}
        />
      ) : (
        <NotLoaded error={firstSync === 'failed' ? NO_REPLY : null} refetch={syncNow} />
      )}
    </Screen>
  );
}
