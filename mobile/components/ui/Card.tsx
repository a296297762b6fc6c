import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { color, radius, space, type Tone, tones } from '@/constants/theme';
import { Touch } from './Touch';

interface Props {
  children: ReactNode;
  onPress?: () => void;
  /** Colours the border, to pick the card out. */
  tone?: Tone;
}

export function Card({ tone, onPress, ...rest }: Props): ReactElement {
  const style = [styles.card, tone && { borderColor: tones[tone] }];
  return onPress ? (
    <Touch {...rest} onPress={() => onPress()} style={style} />
  ) : (
    <View {...rest} style={style} />
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: color.border,
    backgroundColor: color.card,
  },
});
