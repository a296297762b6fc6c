import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { color, grounds, radius } from '@/constants/theme';
import { AppText } from './AppText';

export function Initials({ name }: { name: string }): ReactElement {
  const letters = name.split(' ', 2).map((word) => [...word][0]);
  return (
    <View aria-hidden style={styles.circle}>
      <AppText variant="label" maxFontSizeMultiplier={1.2}>
        {letters.join('').toUpperCase()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: grounds.blue.muted,
    borderRadius: radius.pill,
    backgroundColor: color.glass,
  },
});
