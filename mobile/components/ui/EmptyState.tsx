import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { radius, space, tint, type Tone, tones } from '@/constants/theme';
import { AppText } from './AppText';
import { useAnnouncement } from './useAnnouncement';

interface Props {
  icon: LucideIcon;
  title: string;
  message?: string;
  tone?: Tone;
  /** What to do next. */
  children?: ReactNode;
}

/** An icon and a line: for nothing to show, and for a result. */
export function EmptyState({ icon: Icon, title, message, tone = 'waiting', children }: Props): ReactElement {
  useAnnouncement(tone === 'failed' && title);
  return (
    <View style={styles.state}>
      <View style={[styles.halo, { backgroundColor: tint(tones[tone]) }]}>
        <Icon aria-hidden size={32} color={tones[tone]} />
      </View>
      <AppText variant="header" center>
        {title}
      </AppText>
      {message ? (
        <AppText ink="muted" center>
          {message}
        </AppText>
      ) : null}
      {children}
    </View>
  );
}

export function Loading(): ReactElement {
  return <ActivityIndicator aria-label="Loading" style={styles.state} />;
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', gap: space.sm, paddingVertical: space.xl, paddingHorizontal: space.lg },
  halo: { padding: space.lg, marginBottom: space.xs, borderRadius: radius.pill },
});
