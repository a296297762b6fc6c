// Fast Refresh needs this import first.
import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';
import { routes } from '@/later/routes';

/** Expo Router's own entry would put every screen in the start-up bundle. */
function App(): ReactElement {
  return <ExpoRoot context={routes} />;
}

registerRootComponent(App);
