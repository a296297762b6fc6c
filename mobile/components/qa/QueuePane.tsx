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
import { BlockedList } from '@/components/waysForward/BlockedList';
import { space } from '@/constants/theme';
import { usePreloadedJob } from '@/queries/jobs';
import { useProperties } from '@/queries/projects';
import { useQaQueue } from '@/queries/qa';
import { useBlockedCount } from '@/queries/waysForward';
import { setQaProperty, useQaProperty } from '@/stores/qa';
import { useMember } from '@/stores/session';
import { QueueCard } from './QueueCard';
import { UnsentReminders } from './UnsentReminders';

interface Props {
  openId: string | undefined;
  onOpen: (jobId: string) => void;
}

const counted = (label: string, total: number | undefined): string => (total ? `${label} (${total})` : label);

export function QueuePane({ openId, onOpen }: Props): ReactElement {
  const [tab, setTab] = useState<'queue' | 'blocked'>('queue');
  const { id: memberId } = useMember();
  const propertyId = useQaProperty();
  const properties = useProperties().data;
  const queue = useQaQueue();
  const blocked = useBlockedCount(true, propertyId);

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
            { value: 'blocked', label: counted('Blocked', blocked), tone: 'pending' },
          ]}
        />
        <PropertyChips
          properties={properties}
          value={propertyId}
          onChange={(id) => setQaProperty(memberId, id)}
        />
        <UnsentReminders exceptId={openId} onOpen={onOpen} />
      </Column>
      {tab === 'blocked' ? (
        <BlockedList propertyId={propertyId} />
      ) : (
        <Loaded from={queue}>
          {(jobs) => (
            <CardList
              data={jobs}
              extraData={openId}
              keyExtractor={({ id }) => id}
              renderItem={({ item }) => <QueueCard job={item} open={item.id === openId} onOpen={onOpen} />}
              onEndReached={queue.loadMore}
              ListEmptyComponent={
                <EmptyState
                  icon={CircleCheck}
                  tone="done"
                  title={propertyId ? 'Nothing to review at this property' : 'Nothing to review'}
                  message="Units appear here as installers submit them."
                />
              }
            />
          )}
        </Loaded>
      )}
    </Pane>
  );
}

const styles = StyleSheet.create({ filters: { paddingHorizontal: space.lg, paddingTop: space.lg } });
