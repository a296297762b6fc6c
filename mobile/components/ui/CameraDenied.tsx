import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { openAppSettings } from '@/services/settings';

export function CameraDenied({ instead }: { instead: string }): ReactElement {
  return (
    <Notice tone="pending" title="The camera is not available" message={`${instead}.`}>
      {Platform.OS === 'web' ? (
        <AppText ink="muted">Or allow the camera in the browser’s settings for this site.</AppText>
      ) : (
        <Button variant="link" label="Open settings" onPress={openAppSettings} />
      )}
    </Notice>
  );
}
