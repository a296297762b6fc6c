import { startActivityAsync } from 'expo-intent-launcher';
import { Linking, Platform } from 'react-native';
import { openAppSettings } from './settings';

jest.mock('expo-constants', () => ({ expoConfig: { android: { package: 'app.example' } } }));
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { APPLICATION_DETAILS_SETTINGS: 'details' },
  startActivityAsync: jest.fn(),
}));

test('opens the app’s own page in the settings, the platform’s way', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await openAppSettings();
  const android = Platform.OS === 'android';
  expect(jest.mocked(startActivityAsync).mock.calls).toEqual(
    android ? [['details', { data: 'package:app.example' }]] : [],
  );
  expect(openSettings).toHaveBeenCalledTimes(android ? 0 : 1);
});
