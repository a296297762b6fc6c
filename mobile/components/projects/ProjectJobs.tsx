import { JOB_STATUSES } from '@smart-home/domain/rules/jobs';
import type { Job, JobStatus } from '@smart-home/domain/schemas/job';
import DoorOpen from 'lucide-react-native/icons/door-open';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { CardList } from '@/components/ui/CardList';
import { CheckMark } from '@/components/ui/CheckRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Layout';
import { Touch } from '@/components/ui/Touch';
import { JOB_STATUS } from '@/constants/statuses';
import { size, space, type Tone } from '@/constants/theme';
import { useToday } from '@/hooks/useSync';
import { ProjectJobRow } from './ProjectJobRow';

interface Props {
  jobs: Job[];
  /** `jobs` are those that match a search. */
  searching: boolean;
  ticked: ReadonlySet<string>;
  /** These jobs are selected, and no others. */
  isAllTicked: boolean;
  onSelect: (jobs: Job[], on: boolean) => void;
  onSelectOnly: (jobs: Job[]) => void;
  header: ReactNode;
  /** Shares the line with "Select all". */
  action: ReactNode;
}

interface Group {
  id: JobStatus;
  jobs: Job[];
}

function groupedByStatus(jobs: Job[]): (Group | Job)[] {
  return JOB_STATUSES.flatMap((id) => {
    const group = jobs.filter(({ status }) => status === id);
    return group.length > 0 ? [{ id, jobs: group }, ...group] : [];
  });
}

/** Only the rows in view are drawn, so neither opening nor selecting grows with the project. */
export function ProjectJobs(props: Props): ReactElement {
  const { jobs, searching, ticked, isAllTicked, onSelect, onSelectOnly, header, action } = props;
  const today = useToday();
  const rows = useMemo(() => groupedByStatus(jobs), [jobs]);

  const groupBox = ({ id: status, jobs: group }: Group): ReactElement => {
    const { label, tone } = JOB_STATUS[status];
    const checked = group.every(({ id }) => ticked.has(id));
    return (
      <GroupBox
        label={`${label} (${group.length})`}
        tone={tone}
        checked={checked}
        onToggle={() => onSelect(group, !checked)}
      />
    );
  };
  const selectAll = (
    <GroupBox
      label={searching ? `Select all ${jobs.length} found` : 'Select all'}
      checked={isAllTicked}
      onToggle={() => onSelectOnly(isAllTicked ? [] : jobs)}
    />
  );

  return (
    <CardList
      data={rows}
      keyExtractor={({ id }) => id}
      getItemType={(row) => ('jobs' in row ? 'group' : 'job')}
      renderItem={({ item }) =>
        'jobs' in item ? (
          groupBox(item)
        ) : (
          <ProjectJobRow job={item} today={today} selected={ticked.has(item.id)} onSelect={onSelect} />
        )
      }
      ItemSeparatorComponent={Gap}
      ListHeaderComponentStyle={undefined}
      ListHeaderComponent={
        <>
          {header}
          <Row spread style={!searching && styles.tools}>
            {jobs.length > 0 ? selectAll : <View />}
            {action}
          </Row>
        </>
      }
      ListEmptyComponent={
        searching ? (
          <EmptyState
            icon={SearchX}
            title="No jobs match"
            message="Try part of a unit, an installer’s name, or a date such as Mar 14."
          />
        ) : (
          <EmptyState icon={DoorOpen} title="No jobs yet" message="Each unit that you add becomes a job." />
        )
      }
    />
  );
}

interface GroupBoxProps {
  label: string;
  tone?: Tone;
  checked: boolean;
  onToggle: () => void;
}

function GroupBox({ label, tone, checked, onToggle }: GroupBoxProps): ReactElement {
  return (
    <Touch role="checkbox" aria-checked={checked} onPress={onToggle} style={styles.group}>
      <CheckMark checked={checked} />
      <AppText variant="strong" tone={tone}>
        {label}
      </AppText>
    </Touch>
  );
}

function Gap(): ReactElement {
  return <View style={styles.gap} />;
}

const styles = StyleSheet.create({
  group: {
    minHeight: size.touch,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.md,
  },
  tools: { marginTop: space.sm },
  gap: { height: space.sm },
});
