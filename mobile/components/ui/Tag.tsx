import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { StatusLook } from '@/constants/statuses';
import { radius, space, tint, tones } from '@/constants/theme';
import { AppText } from './AppText';

/** A tinted badge. */
export function Tag({ label, tone }: StatusLook): ReactElement {
  return (
    <AppText variant="badge" tone={tone} style={[styles.tag, { backgroundColor: tint(tones[tone]) }]}>
      {label}
    </AppText>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexShrink: 0,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.badge,
    overflow: 'hidden',
  },
});
