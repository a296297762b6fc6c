import type { JobDetail } from '@smart-home/domain/schemas/job';
import { useIsFocused } from 'expo-router';
import { type ReactElement, useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { keepDecision } from '@/queries/qa';
import { shieldTap } from '@/stores/tapShield';
import { Backstage } from './Backstage';
import { LastUnit } from './LastUnit';
import { ReviewPane } from './ReviewPane';
import { useNextJob } from './useNextJob';

/** The address, the cache and the queue follow a decision this much later, so the next unit is drawn first. */
const FOLLOW_MS = 100;

interface Props {
  jobId: string;
  onOpen: (jobId: string) => void;
}

/** One unit's review, with the next one ready behind it. */
export function ReviewDeck({ jobId, onOpen }: Props): ReactElement {
  const nextId = useNextJob(jobId);
  const focused = useIsFocused();
  const [last, setLast] = useState<JobDetail>();
  const [ahead, setAhead] = useState<{ from: string; to: string }>();
  if (ahead && ahead.from !== jobId) setAhead(undefined);
  const shownId = ahead?.from === jobId ? ahead.to : jobId;

  // A reply may find the manager on another unit or screen, and must not move them.
  const present = useRef<Props & { nextId: string | undefined }>(undefined);
  useEffect(() => {
    present.current = focused ? { jobId, nextId, onOpen } : undefined;
    return () => (present.current = undefined);
  });
  const open = useCallback((id: string) => present.current?.onOpen(id), []);
  const moveOn = useCallback(async (decided: JobDetail) => {
    const isOpen = (): boolean => present.current?.jobId === decided.id;
    const to = isOpen() ? present.current?.nextId : undefined;
    setLast(decided);
    if (to) {
      // The next unit's button appears where this one's was.
      shieldTap();
      setAhead({ from: decided.id, to });
      await new Promise((resolve) => setTimeout(resolve, FOLLOW_MS));
      if (isOpen()) present.current?.onOpen(to);
      else setAhead(undefined);
    }
    keepDecision(decided);
  }, []);

  const behindId = shownId === jobId ? nextId : shownId;
  return (
    <View style={styles.fill}>
      {last && last.id !== shownId && <LastUnit decided={last} onOpen={open} />}
      <View style={styles.fill}>
        {[jobId, ...(behindId ? [behindId] : [])].map((id) => (
          <Backstage key={id} hidden={id !== shownId}>
            <ReviewPane
              jobId={id}
              nextId={id === jobId ? nextId : undefined}
              decidedHere={id === last?.id && id === shownId}
              onDecided={moveOn}
              onOpen={open}
            />
          </Backstage>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
