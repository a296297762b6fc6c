import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { STILL } from '@/constants/paperTheme';
import { color, tones } from '@/constants/theme';

/** A thin bar that repeats a count shown in words beside it, so screen readers skip it. */
export function ProgressLine({ done, total }: { done: number; total: number }): ReactElement {
  const share = total === 0 ? 0 : done / total;
  return (
    <View aria-hidden style={styles.track}>
      <ProgressBar progress={share} color={share === 1 ? tones.done : tones.progress} theme={STILL} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 4, borderRadius: 2, overflow: 'hidden', backgroundColor: color.border },
});
