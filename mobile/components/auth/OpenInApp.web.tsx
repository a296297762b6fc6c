import Constants from 'expo-constants';
import { openURL } from 'expo-linking';
import type { FC } from 'react';
import { Button } from '@/components/ui/Button';

/** Mail carries web links, since mail apps do not open other schemes. On a phone, this hands one to the app. */
export const OpenInApp: FC<{ path: string }> = ({ path }) =>
  window.matchMedia('(pointer: coarse)').matches && (
    <Button
      variant="link"
      label="Have the app? Open it there"
      onPress={() => void openURL(`${String(Constants.expoConfig?.scheme)}://${path}`)}
    />
  );
