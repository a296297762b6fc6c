import type { Role } from '@smart-home/domain/schemas/account';
import type { Href } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Building from 'lucide-react-native/icons/building';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import LayoutList from 'lucide-react-native/icons/layout-list';
import Plug from 'lucide-react-native/icons/plug';
import Sun from 'lucide-react-native/icons/sun';
import UserRound from 'lucide-react-native/icons/user-round';
import Users from 'lucide-react-native/icons/users';

export interface Section {
  label: string;
  href: Href & string;
  icon: LucideIcon;
  role: Role;
}

/** The drawer's rows, in order of use. */
export const SECTIONS: Section[] = [
  { label: 'Today', href: '/', icon: Sun, role: 'installer' },
  { label: 'QA Queue', href: '/qa', icon: ClipboardCheck, role: 'manager' },
  { label: 'Schedule', href: '/schedule', icon: CalendarDays, role: 'installer' },
  { label: 'Projects', href: '/projects', icon: Building, role: 'manager' },
  { label: 'Templates', href: '/templates', icon: LayoutList, role: 'manager' },
  { label: 'Team', href: '/team', icon: Users, role: 'manager' },
  { label: 'Integration', href: '/integration', icon: Plug, role: 'admin' },
  { label: 'Profile', href: '/profile', icon: UserRound, role: 'installer' },
];
