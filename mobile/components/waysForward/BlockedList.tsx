import type { Job } from '@smart-home/domain/schemas/job';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactElement, useState } from 'react';
import { CardList } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loaded } from '@/components/ui/Loaded';
import { useBlockedUnits } from '@/queries/waysForward';
import { BlockedCard } from './BlockedCard';
import type { Ruling } from './kinds';
import { RescheduleSheet } from './RescheduleSheet';
import { RulingSheet } from './RulingSheet';

/** The sheets belong to the list, so that typing goes on when someone else clears the card. */
export function BlockedList({ propertyId }: { propertyId: string | undefined }): ReactElement {
  const list = useBlockedUnits(propertyId);
  const [ruling, setRuling] = useState<Ruling>();
  const [moving, setMoving] = useState<Job>();
  return (
    <>
      <Loaded from={list}>
        {(units) => (
          <CardList
            data={units}
            keyExtractor={({ job }) => job.id}
            renderItem={({ item }) => <BlockedCard unit={item} onRule={setRuling} onReschedule={setMoving} />}
            onEndReached={list.loadMore}
            ListEmptyComponent={
              <EmptyState
                icon={CircleCheck}
                tone="done"
                title="Nothing is blocked"
                message="Blocked tasks, requests to redo and units on hold appear here."
              />
            }
          />
        )}
      </Loaded>
      {ruling && <RulingSheet ruling={ruling} onClose={() => setRuling(undefined)} />}
      {moving && <RescheduleSheet job={moving} onClose={() => setMoving(undefined)} />}
    </>
  );
}
