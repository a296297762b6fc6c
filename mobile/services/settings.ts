import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { Linking, Platform } from 'react-native';

/** Opens this app's page in the system settings, where the camera can be allowed. */
export async function openAppSettings(): Promise<void> {
  if (Platform.OS !== 'android') return Linking.openSettings();
  await startActivityAsync(ActivityAction.APPLICATION_DETAILS_SETTINGS, {
    data: `package:${Constants.expoConfig?.android?.package}`,
  });
}
