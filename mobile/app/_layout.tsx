import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { ThemeProvider } from 'react-native-paper';
import { GuardedRoutes } from '@/components/shell/GuardedRoutes';
import { Shell } from '@/components/shell/Shell';
import { TapShield } from '@/components/shell/TapShield';
import { OverlayHost } from '@/components/ui/Overlay';
import { paperTheme } from '@/constants/paperTheme';
import { useAppFonts } from '@/hooks/useAppFonts';
import { queryClient } from '@/queries/client';
import { restoreSession, useSession } from '@/stores/session';

export { AppFailure as ErrorBoundary } from '@/components/shell/Failure';

void SplashScreen.preventAutoHideAsync();
void restoreSession();

export default function RootLayout(): ReactElement | null {
  const restored = useSession(({ state }) => state !== 'loading');
  const ready = useAppFonts() && restored;
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);
  if (!ready) return null;
  return (
    <QueryClientProvider client={queryClient}>
      <ThemeProvider theme={paperTheme}>
        <StatusBar style="light" />
        <TapShield>
          <OverlayHost>
            <Shell>
              <GuardedRoutes />
            </Shell>
          </OverlayHost>
        </TapShield>
      </ThemeProvider>
    </QueryClientProvider>
  );
}
