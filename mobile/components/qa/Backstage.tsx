import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { color } from '@/constants/theme';

export interface BackstageProps {
  /** One that is `ready` is drawn already, under the one that is `shown`. That one then turns `clear`, and still takes the taps. */
  state: 'waiting' | 'ready' | 'shown' | 'clear';
  children: ReactNode;
}

/** One of a pile of screens. Those out of sight are laid out and load their photos all the same. */
export function Backstage({ state, children }: BackstageProps): ReactElement {
  const shown = state === 'shown';
  return (
    <View
      aria-hidden={!shown}
      collapsable={false}
      style={[StyleSheet.absoluteFill, styles.sheet, !shown && styles.hidden]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { backgroundColor: color.canvas },
  hidden: { opacity: 0 },
});
