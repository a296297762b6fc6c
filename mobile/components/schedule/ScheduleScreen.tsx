import { JOB_STATUSES } from '@smart-home/domain/rules/jobs';
import type { Job, JobStatus } from '@smart-home/domain/schemas/job';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { JobSearchField } from '@/components/editing/JobSearchField';
import { JobCard } from '@/components/jobs/JobCard';
import { PropertyChips } from '@/components/jobs/PropertyChips';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { CardList } from '@/components/ui/CardList';
import { Chips } from '@/components/ui/Chips';
import { EmptyState, Loading } from '@/components/ui/EmptyState';
import { Loaded, NotLoaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { JOB_STATUS } from '@/constants/statuses';
import { space } from '@/constants/theme';
import { useOnline, useToday } from '@/hooks/useSync';
import type { PagedList } from '@/queries/paging';
import { nearDate } from '@/services/format';
import { useMember } from '@/stores/session';
import { type ScheduleFilter, useSchedule, useScheduleProperties } from './useSchedule';
import { useSettled } from './useSettled';

const STATUSES = [
  { value: undefined, label: 'Any status' },
  ...JOB_STATUSES.map((value) => ({ value, label: JOB_STATUS[value].label })),
];

const EMPTY = {
  upcoming: { title: 'No upcoming jobs', message: 'Jobs dated after today appear here.' },
  past: { title: 'No past jobs', message: 'Earlier and completed jobs appear here.' },
};

const ELSEWHERE = {
  upcoming: 'Today’s jobs are on Today. Earlier and completed ones are under Past.',
  past: 'Today’s jobs are on Today. Later ones are under Upcoming.',
};

export function ScheduleScreen(): ReactElement {
  const [filter, setFilter] = useState<ScheduleFilter>({ view: 'upcoming' });
  const { view, propertyId, status } = filter;
  const [typed, setTyped] = useState('');
  const search = useSettled(typed.trim()) || undefined;
  const list = useSchedule({ ...filter, search });
  const properties = useScheduleProperties();
  const today = useToday();
  const member = useMember();

  const aside = (job: Job): string =>
    [
      job.assigneeId !== member.id && job.assigneeName,
      job.scheduledDate && nearDate(job.scheduledDate, today),
    ]
      .filter(Boolean)
      .join(' · ');
  const isOffered = (value: JobStatus | undefined, tab = view): boolean =>
    value === 'completed' ? tab === 'past' : value !== 'unassigned' || member.role !== 'installer';
  const clear = (): void => {
    setTyped('');
    setFilter({ view });
  };

  return (
    <Screen title="Schedule" scroll={false}>
      <View style={styles.filters}>
        <View style={styles.tabs}>
          <Segments<ScheduleFilter['view']>
            tabs
            label="When"
            value={view}
            onChange={(chosen) =>
              setFilter({ propertyId, view: chosen, status: isOffered(status, chosen) ? status : undefined })
            }
            options={[
              { value: 'upcoming', label: 'Upcoming' },
              { value: 'past', label: 'Past' },
            ]}
          />
          <JobSearchField value={typed} onChange={setTyped} />
        </View>
        <PropertyChips
          properties={properties}
          value={propertyId}
          onChange={(chosen) => setFilter({ ...filter, propertyId: chosen })}
        />
        <Chips
          label="Status"
          options={STATUSES.filter(({ value }) => isOffered(value))}
          value={status}
          onChange={(chosen) => setFilter({ ...filter, status: chosen })}
        />
      </View>
      <Loaded from={list}>
        {(jobs) => (
          <CardList
            key={JSON.stringify([filter, search])}
            data={jobs}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <JobCard job={item} aside={aside(item)} />}
            onEndReached={list.loadMore}
            ListFooterComponent={<ListEnd list={list} />}
            ListEmptyComponent={
              propertyId || status || search ? (
                <EmptyState
                  icon={CalendarDays}
                  title="No jobs match these filters"
                  message={search && ELSEWHERE[view]}
                >
                  <Button variant="link" label="Clear filters" onPress={clear} />
                </EmptyState>
              ) : (
                <EmptyState icon={CalendarDays} {...EMPTY[view]} />
              )
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}

/** Says why the list may stop short. */
function ListEnd({ list }: { list: PagedList<Job> }): ReactElement | null {
  if (!useOnline()) {
    return (
      <AppText variant="caption" ink="muted" center style={styles.note}>
        These are the jobs on this phone. Any others load when you are back online.
      </AppText>
    );
  }
  if (list.loadingMore) return <Loading />;
  return list.error ? <NotLoaded error={list.error} refetch={list.refetch} /> : null;
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: space.lg, paddingTop: space.lg },
  tabs: { gap: space.sm, marginBottom: space.xs },
  note: { padding: space.lg },
});
