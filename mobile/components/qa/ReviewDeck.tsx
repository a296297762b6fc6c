import type { JobDetail } from '@smart-home/domain/schemas/job';
import { useIsFocused } from 'expo-router';
import { type ReactElement, useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { keepDecision } from '@/queries/qa';
import { shieldTap } from '@/stores/tapShield';
import { Backstage, type BackstageProps } from './Backstage';
import { LastUnit } from './LastUnit';
import { ReviewPane } from './ReviewPane';
import { useNextJob } from './useNextJob';

/** The address, the queue and the line back follow a decision this much later, so the next unit is drawn first. */
const FOLLOW_MS = 100;

interface Props {
  jobId: string;
  onOpen: (jobId: string) => void;
}

interface PileProps extends Props {
  nextId: string | undefined;
  focused: boolean;
}

/** One unit's review, with the next one ready behind it. */
export function ReviewDeck(props: Props): ReactElement {
  return <Pile {...props} nextId={useNextJob(props.jobId)} focused={useIsFocused()} />;
}

function Pile({ jobId, nextId, focused, onOpen }: PileProps): ReactElement {
  const [sending, setSending] = useState(false);
  const [lastId, setLastId] = useState<string>();
  const [ahead, setAhead] = useState<{ from: string; to: string }>();
  if (ahead && ahead.from !== jobId) setAhead(undefined);
  const shownId = ahead?.to ?? jobId;

  // A reply may find the manager on another unit or screen, and must not move them.
  const present = useRef<Omit<PileProps, 'focused'>>(undefined);
  useEffect(() => {
    present.current = focused ? { jobId, nextId, onOpen } : undefined;
    return () => (present.current = undefined);
  });
  const open = useCallback((id: string) => present.current?.onOpen(id), []);
  const moveOn = useCallback(async (decided: JobDetail) => {
    const isOpen = (): boolean => present.current?.jobId === decided.id;
    const to = isOpen() ? present.current?.nextId : undefined;
    if (to) {
      setAhead({ from: decided.id, to });
      await new Promise((resolve) => setTimeout(resolve, FOLLOW_MS));
      // The next unit's button is where this one's was.
      shieldTap();
      if (isOpen()) present.current?.onOpen(to);
      else setAhead(undefined);
    }
    keepDecision(decided);
    setLastId(decided.id);
  }, []);

  function stateOf(id: string): BackstageProps['state'] {
    if (id === shownId) return 'shown';
    if (id === jobId) return 'clear';
    return sending ? 'ready' : 'waiting';
  }
  const behindId = ahead?.to ?? nextId;
  return (
    <View style={styles.fill}>
      {lastId && lastId !== shownId && <LastUnit jobId={lastId} onOpen={open} />}
      <View style={styles.fill}>
        {(behindId && behindId !== jobId ? [behindId, jobId] : [jobId]).map((id) => (
          <Backstage key={id} state={stateOf(id)}>
            <ReviewPane
              jobId={id}
              nextId={id === jobId ? nextId : undefined}
              decidedHere={id === lastId}
              onSending={setSending}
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
