import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton as PaperIconButton } from 'react-native-paper';
import { color, type Ink, radius, size } from '@/constants/theme';
import { useGround } from './Ground';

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
    <PaperIconButton
      accessibilityLabel={label}
      disabled={disabled}
      // The target is large already, and Paper's margin around it would reach into its neighbour's.
      hitSlop={0}
      onPress={() => onPress()}
      style={[styles.target, disabled && styles.off]}
      contentStyle={styles.ripple}
      icon={() => (
        <View style={[styles.face, glass && styles.glass]}>
          <Icon aria-hidden size={22} color={ground[ink]} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  target: { width: size.touch, height: size.touch, margin: 0, overflow: 'visible' },
  ripple: { borderRadius: radius.sheet },
  face: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center', borderRadius: radius.card },
  glass: { backgroundColor: color.glass },
  off: { opacity: 0.35 },
});
