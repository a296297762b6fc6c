import { type Href, router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Menu from 'lucide-react-native/icons/menu';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SyncIndicator } from '@/components/sync/SyncIndicator';
import { AppText } from '@/components/ui/AppText';
import { Ground } from '@/components/ui/Ground';
import { IconButton } from '@/components/ui/IconButton';
import { Initials, initialsOf } from '@/components/ui/Initials';
import { Touch } from '@/components/ui/Touch';
import { color, radius, size, space } from '@/constants/theme';
import { useWide } from '@/hooks/useWide';
import { goBack } from '@/services/navigation';
import { useDrawerOpen } from '@/stores/drawer';
import { useMember } from '@/stores/session';

export const TopBar = memo(function TopBar({ title, back }: { title: string; back?: Href }): ReactElement {
  const { top } = useSafeAreaInsets();
  const { displayName } = useMember();
  const hasMenu = !useWide() && !back;
  return (
    <Ground value="blue">
      <View role="banner" style={[styles.bar, { paddingTop: top, minHeight: size.header + top }]}>
        {back && <IconButton glass icon={ChevronLeft} label="Back" onPress={() => goBack(back)} />}
        {hasMenu && (
          <IconButton glass icon={Menu} label="Open menu" onPress={() => useDrawerOpen.setState(true)} />
        )}
        <AppText role="heading" aria-level={1} variant="header" numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
        <SyncIndicator />
        {hasMenu && (
          <Touch
            aria-label={`Your profile, ${initialsOf(displayName)}`}
            onPress={() => router.navigate('/profile')}
            style={styles.avatar}
          >
            <Initials name={displayName} />
          </Touch>
        )}
      </View>
    </Ground>
  );
});

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.md,
    backgroundColor: color.navy,
  },
  title: { flex: 1, marginHorizontal: space.sm },
  avatar: { padding: space.xs, borderRadius: radius.pill },
});
