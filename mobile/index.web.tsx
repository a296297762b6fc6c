// Fast Refresh needs this import first.
import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';
import { FetchLaterCode } from '@/later/load.web';
import { routes } from '@/later/routes';

/** Expo Router's own entry would put every screen in the start-up bundle. */
function App(): ReactElement {
  // No state here: ExpoRoot mounts the whole app anew whenever it is rendered again.
  return (
    <>
      <ExpoRoot context={routes} />
      <FetchLaterCode />
    </>
  );
}

registerRootComponent(App);
