import { router, useLocalSearchParams } from 'expo-router';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { Frame, Pane } from '@/components/ui/Screen';
import { color, size } from '@/constants/theme';
import { useWide } from '@/hooks/useWide';
import { QueuePane } from './QueuePane';
import { ReviewDeck } from './ReviewDeck';

/** The queue and a review: one at a time on a phone, side by side on a wide screen. */
export function QaScreen(): ReactElement {
  const { jobId } = useLocalSearchParams<{ jobId?: string }>();
  const wide = useWide();
  // Beside the queue a review opens in place, so the list keeps its position.
  const open = (id: string): void =>
    jobId || wide ? router.setParams({ jobId: id }) : router.push(`/qa/${id}`);
  const reviewOnly = jobId !== undefined && !wide;
  return (
    <Frame title={reviewOnly ? 'Review' : 'QA Queue'} back={reviewOnly ? '/qa' : undefined}>
      <View style={styles.split}>
        {!reviewOnly && (
          <View style={wide ? styles.queue : styles.fill}>
            <QueuePane openId={jobId} onOpen={open} />
          </View>
        )}
        {jobId ? (
          <ReviewDeck jobId={jobId} onOpen={open} />
        ) : (
          wide && (
            <Pane>
              <EmptyState icon={ClipboardCheck} title="Choose a unit to review" />
            </Pane>
          )
        )}
      </View>
    </Frame>
  );
}

const styles = StyleSheet.create({
  split: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  queue: { width: size.queue, borderRightWidth: 1, borderRightColor: color.border },
});
