import type { ReactElement, ReactNode } from 'react';
import { type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

interface Props extends Pick<
  PressableProps,
  'role' | 'testID' | Extract<keyof PressableProps, `aria-${string}`>
> {
  children: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Anything tappable. It ripples while pressed. */
export function Touch({ children, onPress, style, ...rest }: Props): ReactElement {
  return (
    <TouchableRipple
      borderless
      role="button"
      {...rest}
      onPress={() => onPress?.()}
      style={[styles.plain, style]}
    >
      <>{children}</>
    </TouchableRipple>
  );
}

// Paper lightens what a mouse is over, which takes a badge on a card below 4.5:1.
const styles = StyleSheet.create({ plain: { backgroundColor: 'transparent' } });
