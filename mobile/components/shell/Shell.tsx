import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { color, space } from '@/constants/theme';
import { useWide } from '@/hooks/useWide';
import { useDrawerOpen } from '@/stores/drawer';
import { useSession } from '@/stores/session';
import { useToast } from '@/stores/toast';
import { DrawerMenu } from './DrawerMenu';
import { SlidingDrawer } from './SlidingDrawer';

/** What surrounds every screen: the drawer and the toast. */
export function Shell({ children }: { children: ReactNode }): ReactElement {
  const signedIn = useSession(({ state }) => state === 'signedIn');
  const wide = useWide();
  const open = useDrawerOpen();
  const toast = useToast(({ message }) => message);
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.shell, { paddingLeft: left, paddingRight: right }]}>
      {signedIn && (wide ? <DrawerMenu /> : open && <SlidingDrawer />)}
      <View style={styles.screens}>
        {children}
        {toast !== null && (
          // Over the header, because the bottom belongs to the pinned button, and the page's title must show.
          <Snackbar
            key={toast}
            visible
            duration={4000}
            wrapperStyle={[styles.toast, { top: top - space.sm }]}
            onDismiss={() => useToast.setState({ message: null })}
          >
            {toast}
          </Snackbar>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  shell: { flex: 1, flexDirection: 'row', backgroundColor: color.canvas },
  screens: { flex: 1 },
  toast: { bottom: undefined, pointerEvents: 'none' },
});
