import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card as PaperCard } from 'react-native-paper';
import { color, radius, space, type Tone, tones } from '@/constants/theme';
import { Touch } from './Touch';

interface Props {
  children: ReactNode;
  onPress?: () => void;
  /** Colours the border, to pick the card out. */
  tone?: Tone;
}

export function Card({ tone, onPress, children }: Props): ReactElement {
  return (
    <PaperCard mode="contained" style={[styles.card, tone && { borderColor: tones[tone] }]}>
      {/* Paper's own onPress has no role and shows no press. */}
      {onPress ? (
        <Touch onPress={onPress} style={styles.content}>
          {children}
        </Touch>
      ) : (
        <View style={styles.content}>{children}</View>
      )}
    </PaperCard>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, borderWidth: 1, borderColor: color.border, backgroundColor: color.card },
  content: { gap: space.md, padding: space.lg, borderRadius: radius.card },
});
