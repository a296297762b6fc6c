import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { color as colors } from '@/constants/theme';

const ICONS: Record<string, LucideIcon> = {
  'checkbox-blank-outline': Square,
  'chevron-down': ChevronDown,
  'chevron-left': ChevronLeft,
  'chevron-right': ChevronRight,
  'chevron-up': ChevronUp,
};

/** Draws the icons that Paper's components ask for by name. Metro resolves Paper's icon package to this file. */
export default function PaperIcon({
  name,
  size,
  color,
}: {
  name: string;
  size: number;
  color: string;
}): ReactElement | null {
  if (name === 'checkbox-marked') {
    return (
      <Square aria-hidden size={size} color={color} fill={color}>
        <Path d="m7.5 12 3 3 6-6.5" fill="none" stroke={colors.white} strokeWidth={2.4} />
      </Square>
    );
  }
  const Icon = ICONS[name];
  return Icon ? <Icon aria-hidden size={size} color={color} /> : null;
}
