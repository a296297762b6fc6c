import { hasRole } from '@smart-home/domain/rules/roles';
import type { JobDetail } from '@smart-home/domain/schemas/job';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import KeyRound from 'lucide-react-native/icons/key-round';
import { Fragment, memo, type ReactElement, useState } from 'react';
import { JobCard } from '@/components/jobs/JobCard';
import { useBeneath } from '@/components/shell/coveredScreens';
import { UndoBar, useLastUndoable } from '@/components/tasks/UndoBar';
import { Button } from '@/components/ui/Button';
import { CardList } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { FoldRow } from '@/components/ui/FoldRow';
import { SectionTitle } from '@/components/ui/Layout';
import { NotLoaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { useTodayJobs } from '@/hooks/useTodayJobs';
import { useFirstSync, useMyJobs, useToday, useWaitingJobIds } from '@/hooks/useSync';
import { useLaterCode } from '@/later/load';
import { nearDate } from '@/services/format';
import { openSection } from '@/services/navigation';
import { syncNow } from '@/services/edits';
import { useMember } from '@/stores/session';
import { SummaryStrip } from './SummaryStrip';

type Item = JobDetail | 'empty' | 'attention' | 'ready' | 'crew';

interface Props {
  jobs: JobDetail[];
  waitingIds: string[];
  canUndo: boolean;
  firstSync: ReturnType<typeof useFirstSync>;
}

/** Up to this many rows are drawn directly, which is sooner than a virtual list that must measure itself. */
const MOST_DRAWN_AT_ONCE = 16;
const keyOf = (item: Item): string => (typeof item === 'string' ? item : item.id);

const NO_REPLY = { message: 'The server did not answer, so your jobs are not on this phone yet.' };

export function Today(): ReactElement {
  // Today stays mounted beneath the Task Runner.
  return (
    <TodayList
      jobs={useBeneath(useMyJobs())}
      waitingIds={useBeneath(useWaitingJobIds())}
      canUndo={useBeneath(useLastUndoable() !== undefined)}
      firstSync={useBeneath(useFirstSync())}
    />
  );
}

const TodayList = memo(function TodayList({ jobs, waitingIds, canUndo, firstSync }: Props): ReactElement {
  const date = useToday();
  const { today, attention } = useTodayJobs(jobs, waitingIds);
  const isManager = hasRole(useMember().role, 'manager');
  const [readyOpen, setReadyOpen] = useState(false);

  // Units can stand empty for weeks, so those waiting for a resident fold into one row.
  const ready = attention.filter(({ status }) => status === 'approved');
  const items: Item[] = today.length > 0 ? [...today] : ['empty'];
  if (attention.length > 0)
    items.push('attention', ...attention.filter(({ status }) => status !== 'approved'));
  if (ready.length > 0) items.push('ready');
  // Counted before unfolding, so that the tap does not swap the list and lose its place.
  const long = items.length + ready.length > MOST_DRAWN_AT_ONCE;
  if (readyOpen) items.push(...ready);
  if (isManager) items.push('crew');

  const renderItem = ({ item }: { item: Item }): ReactElement => {
    switch (item) {
      case 'empty':
        return (
          <EmptyState
            icon={CalendarCheck}
            title="No jobs scheduled today"
            message={isManager ? 'None of today’s units is assigned to you.' : undefined}
          >
            <Button variant="link" label="Open Schedule" onPress={() => openSection('/schedule')} />
          </EmptyState>
        );
      case 'crew':
        return <Crew />;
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

  if (firstSync !== 'done' && today.length === 0) {
    return (
      <Screen title="Today">
        <NotLoaded error={firstSync === 'failed' ? NO_REPLY : null} refetch={syncNow} />
      </Screen>
    );
  }
  // Above the crew's units, a manager's own zeros would read as the crew's.
  const hasFigures = !isManager || today.length + attention.length > 0;
  const summary = hasFigures ? <SummaryStrip today={today} attention={attention} /> : null;
  const footer = canUndo && <UndoBar />;
  return long ? (
    <Screen title="Today" scroll={false} footer={footer}>
      <CardList
        data={items}
        renderItem={renderItem}
        keyExtractor={keyOf}
        getItemType={(item) => (typeof item === 'string' ? item : 'job')}
        ListHeaderComponent={summary}
      />
    </Screen>
  ) : (
    <Screen title="Today" footer={footer}>
      {summary}
      {items.map((item) => (
        <Fragment key={keyOf(item)}>{renderItem({ item })}</Fragment>
      ))}
    </Screen>
  );
});

/** Its code comes after the first screen, which installers share. */
function Crew(): ReactElement | null {
  const later = useLaterCode();
  return later ? <later.CrewDay /> : null;
}
