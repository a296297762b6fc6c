import type { Job } from '@smart-home/domain/schemas/job';
import type { BlockedTask } from '@smart-home/domain/schemas/qa';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { PropertyChips } from '@/components/jobs/PropertyChips';
import { CardList } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Layout';
import { Loaded } from '@/components/ui/Loaded';
import { Pane } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { space } from '@/constants/theme';
import { usePreloadedJob } from '@/queries/jobs';
import { useProperties } from '@/queries/projects';
import { useBlockedTasks, useQaQueue } from '@/queries/qa';
import { useQaProperty } from '@/stores/qa';
import { BlockedCard, QueueCard } from './QueueCards';

interface Props {
  openId: string | undefined;
  onOpen: (jobId: string) => void;
}

const counted = (label: string, total: number | undefined): string => (total ? `${label} (${total})` : label);

export function QueuePane({ openId, onOpen }: Props): ReactElement {
  const [tab, setTab] = useState<'queue' | 'blocked'>('queue');
  const { propertyId } = useQaProperty();
  const properties = useProperties().data;
  const queue = useQaQueue();
  const blocked = useBlockedTasks();
  const list = tab === 'queue' ? queue : blocked;

  // The first job is nearly always the one that is opened.
  usePreloadedJob(queue.data?.[0]);

  return (
    <Pane scroll={false}>
      <Column gap="xs" style={styles.filters}>
        <Segments
          tabs
          label="QA lists"
          value={tab}
          onChange={setTab}
          options={[
            { value: 'queue', label: counted('To review', queue.total) },
            { value: 'blocked', label: counted('Blocked', blocked.total), tone: 'pending' },
          ]}
        />
        <PropertyChips
          properties={properties}
          value={propertyId}
          onChange={(id) => useQaProperty.setState({ propertyId: id })}
        />
      </Column>
      <Loaded<(Job | BlockedTask)[]> from={list}>
        {(items) => (
          <CardList
            key={tab}
            data={items}
            extraData={openId}
            keyExtractor={(item) => ('taskId' in item ? item.taskId : item.id)}
            renderItem={({ item }) =>
              'taskId' in item ? (
                <BlockedCard blocked={item} />
              ) : (
                <QueueCard job={item} open={item.id === openId} onOpen={onOpen} />
              )
            }
            onEndReached={list.loadMore}
            ListEmptyComponent={
              tab === 'queue' ? (
                <EmptyState
                  icon={CircleCheck}
                  tone="done"
                  title="Nothing to review"
                  message="Units appear here as installers submit them."
                />
              ) : (
                <EmptyState icon={CircleCheck} tone="done" title="No blocked tasks" />
              )
            }
          />
        )}
      </Loaded>
    </Pane>
  );
}

const styles = StyleSheet.create({ filters: { paddingHorizontal: space.lg, paddingTop: space.lg } });
