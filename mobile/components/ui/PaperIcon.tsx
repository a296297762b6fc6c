import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';

const ICONS: Record<string, LucideIcon> = {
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
  const Icon = ICONS[name];
  return Icon ? <Icon aria-hidden size={size} color={color} /> : null;
}
