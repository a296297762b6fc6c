import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar, ThemeProvider } from 'react-native-paper';
import { stillTheme } from '@/constants/paperTheme';
import { color, tones } from '@/constants/theme';

/** A thin bar that repeats a count shown in words beside it, so screen readers skip it. */
export function ProgressLine({ done, total }: { done: number; total: number }): ReactElement {
  const share = total === 0 ? 0 : done / total;
  return (
    <View aria-hidden style={styles.track}>
      <ThemeProvider theme={stillTheme}>
        <ProgressBar progress={share} color={share === 1 ? tones.done : tones.progress} />
      </ThemeProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 4, borderRadius: 2, overflow: 'hidden', backgroundColor: color.border },
});
