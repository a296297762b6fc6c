import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { color, radius, size, space } from '@/constants/theme';
import { AppText } from './AppText';
import { Touch } from './Touch';

export interface Option<Value> {
  value: Value;
  label: string;
}

export interface ChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Left out, the chip is a plain button. */
  selected?: boolean;
}

export function Chip({ label, onPress, selected }: ChipProps): ReactElement {
  return (
    <Touch
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.pill, selected && styles.selected]}>
        <AppText variant="label" numberOfLines={1} ink={selected === false ? 'muted' : 'text'}>
          {label}
        </AppText>
      </View>
    </Touch>
  );
}

/** One line of filter pills that scrolls sideways. */
export function Chips<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactElement {
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.line}>
      <View role="radiogroup" aria-label={label} style={styles.group}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            label={option.label}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  line: { flexGrow: 0, flexShrink: 0 },
  group: { flexDirection: 'row', gap: space.sm },
  target: { minHeight: size.touch, minWidth: size.touch, maxWidth: 240, justifyContent: 'center' },
  pill: {
    alignItems: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderColor: color.border,
    borderRadius: radius.pill,
    backgroundColor: color.raised,
  },
  selected: { borderColor: color.button, backgroundColor: color.button },
});
