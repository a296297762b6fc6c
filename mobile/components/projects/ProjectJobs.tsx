import { JOB_STATUSES } from '@smart-home/domain/rules/jobs';
import type { Job, JobStatus } from '@smart-home/domain/schemas/job';
import DoorOpen from 'lucide-react-native/icons/door-open';
import { type ReactElement, useMemo } from 'react';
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
  ticked: ReadonlySet<string>;
  onSelect: (jobs: Job[], on: boolean) => void;
  header: ReactElement;
  /** Shares the line with "Select all". */
  action: ReactElement;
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
export function ProjectJobs({ jobs, ticked, onSelect, header, action }: Props): ReactElement {
  const today = useToday();
  const rows = useMemo(() => groupedByStatus(jobs), [jobs]);

  const groupBox = (label: string, group: Job[], tone?: Tone): ReactElement => {
    const checked = group.every(({ id }) => ticked.has(id));
    return (
      <Touch
        role="checkbox"
        aria-checked={checked}
        onPress={() => onSelect(group, !checked)}
        style={styles.group}
      >
        <CheckMark checked={checked} />
        <AppText variant="strong" tone={tone}>
          {label}
        </AppText>
      </Touch>
    );
  };

  return (
    <CardList
      data={rows}
      keyExtractor={({ id }) => id}
      getItemType={(row) => ('jobs' in row ? 'group' : 'job')}
      renderItem={({ item }) =>
        'jobs' in item ? (
          groupBox(`${JOB_STATUS[item.id].label} (${item.jobs.length})`, item.jobs, JOB_STATUS[item.id].tone)
        ) : (
          <ProjectJobRow job={item} today={today} selected={ticked.has(item.id)} onSelect={onSelect} />
        )
      }
      ItemSeparatorComponent={Gap}
      ListHeaderComponentStyle={undefined}
      ListHeaderComponent={
        <>
          {header}
          <Row spread style={styles.tools}>
            {jobs.length > 0 ? groupBox('Select all', jobs) : <View />}
            {action}
          </Row>
        </>
      }
      ListEmptyComponent={
        <EmptyState icon={DoorOpen} title="No jobs yet" message="Each unit that you add becomes a job." />
      }
    />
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
