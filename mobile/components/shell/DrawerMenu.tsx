import { hasRole } from '@smart-home/domain/rules/roles';
import { usePathname } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import LogOut from 'lucide-react-native/icons/log-out';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/ui/AppText';
import { Ground } from '@/components/ui/Ground';
import { IconButton } from '@/components/ui/IconButton';
import { Initials } from '@/components/ui/Initials';
import { Column, Row } from '@/components/ui/Layout';
import { Touch } from '@/components/ui/Touch';
import { ROLE_NAME } from '@/constants/statuses';
import { color, grounds, type Ink, radius, size, space } from '@/constants/theme';
import { useTodayCount } from '@/hooks/useSync';
import { useQaCount } from '@/queries/qa';
import { useBlockedCount } from '@/queries/waysForward';
import { openSection } from '@/services/navigation';
import { useMember, useOrganization } from '@/stores/session';
import { SECTIONS } from './sections';
import { SignOut } from './SignOut';

/** `onClose` is left out where the drawer is permanent. */
export function DrawerMenu({ onClose }: { onClose?: () => void }): ReactElement {
  const member = useMember();
  const organization = useOrganization();
  const insets = useSafeAreaInsets();
  const path = usePathname();
  // A tablet has no room for the full drawer beside both the queue and a review, so it keeps only the icons.
  const { width } = useWindowDimensions();
  const rail = !onClose && path.startsWith('/qa') && width < size.wideFrom + size.drawer;
  const manages = hasRole(member.role, 'manager');
  const counts: Record<string, number | undefined> = {
    '/': useTodayCount(),
    '/qa': (useQaCount(manages) ?? 0) + (useBlockedCount(manages) ?? 0),
  };
  return (
    <Ground value="blue">
      <View
        role="navigation"
        style={[styles.drawer, rail && styles.rail, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        <Row spread style={styles.top}>
          {!rail && (
            <AppText variant="title" numberOfLines={2}>
              {organization.name}
            </AppText>
          )}
          {onClose && <IconButton glass icon={X} label="Close menu" onPress={onClose} />}
        </Row>
        <ScrollView contentContainerStyle={styles.rows}>
          {!rail && (
            <Row gap="md" style={styles.member}>
              <Initials name={member.displayName} />
              <Column grow gap="xs">
                <AppText variant="strong" numberOfLines={2}>
                  {member.displayName}
                </AppText>
                <AppText variant="caption" ink="muted">
                  {ROLE_NAME[member.role]}
                </AppText>
              </Column>
            </Row>
          )}
          {SECTIONS.filter(({ role }) => hasRole(member.role, role)).map(({ label, href, icon }) => (
            <MenuRow
              key={href}
              label={label}
              icon={icon}
              count={counts[href]}
              rail={rail}
              ink={path === href || path.startsWith(`${href}/`) ? 'link' : 'muted'}
              onPress={() => {
                onClose?.();
                if (path !== href) openSection(href);
              }}
            />
          ))}
        </ScrollView>
        <View style={styles.bottom}>
          <SignOut>
            {(ask) => <MenuRow label="Sign out" icon={LogOut} ink="danger" rail={rail} onPress={ask} />}
          </SignOut>
        </View>
      </View>
    </Ground>
  );
}

interface RowProps {
  label: string;
  icon: LucideIcon;
  ink: Ink;
  count?: number;
  rail: boolean;
  onPress: () => void;
}

function MenuRow({ label, icon: Icon, ink, count, rail, onPress }: RowProps): ReactElement {
  const active = ink === 'link';
  return (
    <Touch
      aria-label={rail ? label : undefined}
      aria-current={active ? 'page' : undefined}
      onPress={onPress}
      style={[styles.row, active && styles.active]}
    >
      <Icon aria-hidden size={20} color={grounds.blue[ink]} />
      {!rail && (
        <AppText variant="strong" ink={ink} style={styles.label}>
          {label}
        </AppText>
      )}
      {count && !rail ? (
        <AppText variant="badge" style={styles.count}>
          {count}
        </AppText>
      ) : null}
    </Touch>
  );
}

const styles = StyleSheet.create({
  drawer: {
    width: size.drawer,
    maxWidth: '100%',
    height: '100%',
    borderRightWidth: 1,
    borderRightColor: color.glass,
    backgroundColor: color.navy,
  },
  rail: { width: size.rail },
  top: { minHeight: size.header, paddingLeft: space.xl, paddingRight: space.md },
  rows: { gap: space.xs, padding: space.md },
  member: {
    marginBottom: space.md,
    padding: space.md,
    borderWidth: 1,
    borderColor: color.glass,
    borderRadius: radius.control,
  },
  row: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
  },
  active: { backgroundColor: color.faintGlass },
  label: { flex: 1 },
  count: {
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.pill,
    overflow: 'hidden',
    backgroundColor: color.glass,
  },
  bottom: { padding: space.md, borderTopWidth: 1, borderTopColor: color.glass },
});
