import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { color, radius, size, space, tint, type Tone, tones } from '@/constants/theme';
import { AppText } from './AppText';
import type { ChoiceProps, Option } from './Chips';
import { Row } from './Layout';
import { Touch } from './Touch';

interface Props<Value> extends Omit<ChoiceProps<Value>, 'options' | 'value'> {
  options: (Option<Value> & { tone?: Tone })[];
  value: Value | undefined;
  /** The choice switches the content below it. */
  tabs?: boolean;
}

/**
 * Two or three choices side by side. Paper's SegmentedButtons are plain buttons to a browser's screen reader,
 * with none marked as chosen, so these are Paper's ripples with the right roles.
 */
export function Segments<Value>({ label, options, value, onChange, tabs }: Props<Value>): ReactElement {
  return (
    <Row role={tabs ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.group}>
      {options.map(({ tone = 'progress', ...option }) => {
        const chosen = option.value === value;
        return (
          <Touch
            key={String(option.value)}
            {...(tabs ? { role: 'tab', 'aria-selected': chosen } : { role: 'radio', 'aria-checked': chosen })}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              chosen && { borderWidth: 2, borderColor: tones[tone], backgroundColor: tint(tones[tone]) },
            ]}
          >
            <AppText variant="strong" tone={chosen ? tone : undefined} center>
              {option.label}
            </AppText>
          </Touch>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  group: { alignItems: 'stretch' },
  segment: {
    flex: 1,
    minHeight: size.touch,
    justifyContent: 'center',
    padding: space.xs,
    borderWidth: 1,
    borderColor: color.border,
    borderRadius: radius.control,
    backgroundColor: color.card,
  },
});
