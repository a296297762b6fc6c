import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { type Ink, type Tone, tones, type } from '@/constants/theme';
import { useGround } from './Ground';

interface Props extends TextProps {
  variant?: keyof typeof type;
  ink?: Ink;
  tone?: Tone;
  center?: boolean;
}

export function AppText({
  variant = 'body',
  ink = 'text',
  tone,
  center,
  style,
  ...rest
}: Props): ReactElement {
  const ground = useGround();
  const color = tone ? tones[tone] : ground[ink];
  return (
    <Text {...rest} style={[styles[variant], styles.wraps, center && styles.center, { color }, style]} />
  );
}

const styles = StyleSheet.create({
  ...type,
  wraps: { flexShrink: 1, minWidth: 0 },
  center: { textAlign: 'center' },
});
