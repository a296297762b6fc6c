import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { color, type Ink, radius, size } from '@/constants/theme';
import { useGround } from './Ground';
import { Touch } from './Touch';

interface Props {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  ink?: Ink;
  /** The header's translucent rounded square. */
  glass?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  ink = 'text',
  glass,
  disabled,
}: Props): ReactElement {
  const ground = useGround();
  return (
    <Touch
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.target, disabled && styles.off]}
    >
      <View style={[styles.face, glass && styles.glass]}>
        <Icon aria-hidden size={22} color={ground[ink]} />
      </View>
    </Touch>
  );
}

const styles = StyleSheet.create({
  target: { width: size.touch, height: size.touch, padding: 4 },
  face: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.card },
  glass: { backgroundColor: color.glass },
  off: { opacity: 0.35 },
});
