import type { ErrorBoundaryProps } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { color, size, space } from '@/constants/theme';
import { openSection } from '@/services/navigation';
import { useSession } from '@/stores/session';

// Saved work and its queue live outside React, so they carry on while one of these shows.

function Explanation({ error }: { error: Error }): ReactElement {
  return (
    <EmptyState
      icon={CircleAlert}
      tone="failed"
      title="This screen could not be shown"
      message="The work saved on this phone is safe, and still syncs."
    >
      <AppText variant="caption" ink="muted" center selectable numberOfLines={4}>
        {error.message}
      </AppText>
    </EmptyState>
  );
}

/** In place of the whole app, when the error is in a sheet, the drawer or the header. */
export function AppFailure({ error, retry }: ErrorBoundaryProps): ReactElement {
  return (
    <ScrollView role="main" style={styles.app} contentContainerStyle={styles.content}>
      <Explanation error={error} />
      <Button label="Open the app again" onPress={retry} />
    </ScrollView>
  );
}

/** In place of one screen. The menu and the screens beneath it keep working. */
export function ScreenFailure({ error, retry }: ErrorBoundaryProps): ReactElement {
  const signedIn = useSession(({ state }) => state === 'signedIn');
  if (!signedIn) return <AppFailure error={error} retry={retry} />;
  const goHome = (): void => {
    openSection('/');
    void retry();
  };
  const footer = (
    <>
      <Button label="Try again" variant="secondary" onPress={retry} />
      <Button label="Back to Today" onPress={goHome} />
    </>
  );
  return (
    <Screen title="Problem" footer={footer}>
      <Explanation error={error} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  app: { backgroundColor: color.canvas },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: size.content,
    alignSelf: 'center',
    justifyContent: 'center',
    padding: space.lg,
  },
});
