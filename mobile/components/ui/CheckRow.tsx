import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Checkbox, RadioButton, ThemeProvider } from 'react-native-paper';
import { stillTheme } from '@/constants/paperTheme';
import { color, grounds, radius, space } from '@/constants/theme';
import { AppText } from './AppText';
import { Touch } from './Touch';

interface Props {
  label: string;
  checked: boolean;
  /** Left out, the row is read-only. */
  onToggle?: () => void;
  role?: 'checkbox' | 'radio';
}

/** A whole row as the target, for a gloved thumb. */
export function CheckRow({ label, checked, onToggle, role = 'checkbox' }: Props): ReactElement {
  return (
    <Touch
      role={role}
      aria-checked={checked}
      disabled={!onToggle}
      onPress={onToggle}
      style={[styles.row, checked && styles.checkedRow]}
    >
      <CheckMark checked={checked} round={role === 'radio'} />
      <AppText>{label}</AppText>
    </Touch>
  );
}

/** Only the mark: the row around it has the role, the state and the tap. */
export function CheckMark({ checked, round }: { checked: boolean; round?: boolean }): ReactElement {
  const mark = {
    role: 'none',
    status: checked ? 'checked' : 'unchecked',
    uncheckedColor: grounds.dark.muted,
  } as const;
  return (
    <View aria-hidden style={styles.mark}>
      <ThemeProvider theme={stillTheme}>
        {round ? (
          <RadioButton.Android {...mark} value="" />
        ) : (
          <Checkbox.Android {...mark} color={color.button} />
        )}
      </ThemeProvider>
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
  checkedRow: { backgroundColor: color.raised },
  // Paper's mark is 20 px in a 36 px box; ours is 26 px.
  mark: { margin: -5, transform: [{ scale: 1.3 }], pointerEvents: 'none' },
});
