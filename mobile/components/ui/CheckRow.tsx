import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { color, grounds, radius, space } from '@/constants/theme';
import { AppText } from './AppText';
import { Column } from './Layout';

interface Props {
  label: string;
  detail?: string;
  checked: boolean;
  /** Left out, the row is read-only. */
  onToggle?: () => void;
  role?: 'checkbox' | 'radio';
}

/**
 * A whole row as the target, for a gloved thumb. It is not Paper's checkbox and ripple, with which a tick
 * takes half as long again to show.
 */
export function CheckRow({ label, detail, checked, onToggle, role = 'checkbox' }: Props): ReactElement {
  return (
    <Pressable
      role={role}
      aria-checked={checked}
      disabled={!onToggle}
      onPress={() => onToggle?.()}
      style={({ pressed }) => [styles.row, checked && styles.checkedRow, pressed && styles.pressed]}
    >
      <CheckMark checked={checked} round={role === 'radio'} />
      {detail ? (
        <Column gap="xs" grow>
          <AppText>{label}</AppText>
          <AppText variant="caption" ink="muted">
            {detail}
          </AppText>
        </Column>
      ) : (
        <AppText>{label}</AppText>
      )}
    </Pressable>
  );
}

export function CheckMark({ checked, round }: { checked: boolean; round?: boolean }): ReactElement {
  return (
    <View style={[styles.box, round && styles.round, checked && styles.checkedBox]}>
      {checked && <View style={styles.tick} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderWidth: 1,
    borderColor: color.border,
    borderRadius: radius.card,
    backgroundColor: color.card,
  },
  pressed: { opacity: 0.7 },
  checkedRow: { backgroundColor: color.raised },
  box: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: grounds.dark.muted,
    borderRadius: 6,
  },
  // Two borders draw the tick sooner than an icon does.
  tick: {
    width: 7,
    height: 13,
    marginTop: -3,
    borderRightWidth: 3,
    borderBottomWidth: 3,
    borderColor: color.white,
    transform: [{ rotate: '45deg' }],
  },
  round: { borderRadius: radius.pill },
  checkedBox: { borderColor: color.button, backgroundColor: color.button },
});
