import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from 'react-native-paper';
import { color, grounds, type } from '@/constants/theme';

export const initialsOf = (name: string): string =>
  name
    .split(' ', 2)
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();

export function Initials({ name }: { name: string }): ReactElement {
  return (
    <Avatar.Text
      aria-hidden
      size={40}
      label={initialsOf(name)}
      color={grounds.blue.text}
      maxFontSizeMultiplier={1.2}
      labelStyle={type.label}
      style={styles.circle}
    />
  );
}

const styles = StyleSheet.create({
  circle: { borderWidth: 2, borderColor: grounds.blue.muted, backgroundColor: color.glass },
});
