import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip as PaperChip } from 'react-native-paper';
import { color, grounds, radius, size, space, type } from '@/constants/theme';
import { useWide } from '@/hooks/useWide';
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

/** Paper's chip is 32 px high and tells a browser no state, so a Touch around it takes the tap and the role. */
export function Chip({ label, onPress, selected }: ChipProps): ReactElement {
  return (
    <Touch
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      aria-label={label}
      onPress={onPress}
      style={styles.target}
    >
      <PaperChip
        aria-hidden
        accessibilityRole="none"
        pointerEvents="none"
        style={[styles.pill, selected && styles.selected]}
        textStyle={[styles.label, selected === false && styles.passedOver]}
      >
        {label}
      </PaperChip>
    </Touch>
  );
}

/** Filter pills: one line that a thumb scrolls sideways. A mouse cannot do that, so on a wide screen they wrap. */
export function Chips<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactElement {
  const wide = useWide();
  const group = (
    <View role="radiogroup" aria-label={label} style={[styles.group, wide && styles.wraps]}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  return (
    <ScrollView horizontal={!wide} showsHorizontalScrollIndicator={false} style={styles.frame}>
      {group}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Many wrapped lines would leave the list no room. Half a line shows that there are more.
  frame: { flexGrow: 0, flexShrink: 0, maxHeight: size.touch * 4.5 },
  group: { flexDirection: 'row', columnGap: space.sm },
  wraps: { flexWrap: 'wrap' },
  target: { minHeight: size.touch, maxWidth: 240, justifyContent: 'center', borderRadius: radius.pill },
  pill: { borderColor: color.border, borderRadius: radius.pill, backgroundColor: color.raised },
  label: { ...type.label, flexShrink: 1, marginVertical: space.sm, color: grounds.dark.text },
  passedOver: { color: grounds.dark.muted },
  selected: { borderColor: color.button, backgroundColor: color.button },
});
