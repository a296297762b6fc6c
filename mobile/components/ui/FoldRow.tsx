import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { color, grounds, radius, size, space, type Tone, tones } from '@/constants/theme';
import { AppText } from './AppText';
import { Touch } from './Touch';

interface Props {
  label: string;
  icon: LucideIcon;
  tone: Tone;
  open: boolean;
  onToggle: () => void;
}

/** One row that stands for several, until it is opened. */
export function FoldRow({ label, icon: Icon, tone, open, onToggle }: Props): ReactElement {
  const Chevron = open ? ChevronUp : ChevronDown;
  return (
    <Touch aria-expanded={open} onPress={onToggle} style={styles.row}>
      <Icon aria-hidden size={20} color={tones[tone]} />
      <AppText variant="strong" style={styles.label}>
        {label}
      </AppText>
      <Chevron aria-hidden size={20} color={grounds.dark.muted} />
    </Touch>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.touch + space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    backgroundColor: color.raised,
  },
  label: { flex: 1 },
});
