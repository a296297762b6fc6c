import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { color, tones } from '@/constants/theme';

/** A thin bar that repeats a count shown in words beside it, so screen readers skip it. */
export function ProgressLine({ done, total }: { done: number; total: number }): ReactElement {
  const share = total === 0 ? 0 : done / total;
  const backgroundColor = share === 1 ? tones.done : tones.progress;
  return (
    <View aria-hidden style={styles.track}>
      <View style={{ width: `${share * 100}%`, backgroundColor }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 4,
    flexDirection: 'row',
    borderRadius: 2,
    overflow: 'hidden',
    backgroundColor: color.border,
  },
});
