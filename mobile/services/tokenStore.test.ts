import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { signInWithFixedToken } from '@/testing/fixedSession';
import { sync } from './device';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only',
  getItemAsync: jest.fn(async () => 'fixed-refresh-token'),
  setItemAsync: jest.fn(async () => undefined),
  deleteItemAsync: jest.fn(async () => undefined),
}));

const OPTIONS = { keychainAccessible: 'this device only' };
const renewAfterRestart = () => sync.restore().then(sync.accessToken);

beforeEach(() => signInWithFixedToken());
afterEach(() => sync.signOut());

test('the refresh token goes to the secure store, and no token to AsyncStorage', async () => {
  await sync.flush();
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('refreshToken', 'fixed-refresh-token', OPTIONS);
  const stored = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  expect(stored).toContain('Ivy Chen');
  expect(stored).not.toContain('fixed-refresh-token');
  expect(stored).not.toContain(await sync.accessToken());
});

test('after a restart the stored token renews the session', async () => {
  await renewAfterRestart();
  expect(fetch).toHaveBeenLastCalledWith(
    '/api/auth/refresh',
    expect.objectContaining({ body: '{"refreshToken":"fixed-refresh-token"}' }),
  );
});

test('a secure store that cannot be read signs nobody out', async () => {
  jest.mocked(SecureStore.getItemAsync).mockRejectedValueOnce(new Error('User interaction is not allowed'));
  await expect(renewAfterRestart()).rejects.toThrow();
  expect(sync.session.getState().state).toBe('signedIn');
});

test('a phone restored from a backup, which has no token, asks for sign-in', async () => {
  jest.mocked(SecureStore.getItemAsync).mockResolvedValueOnce(null);
  await expect(renewAfterRestart()).rejects.toThrow('Sign in again');
  expect(sync.session.getState().state).toBe('signedOut');
});

test('signing out deletes the token', async () => {
  jest.mocked(SecureStore.deleteItemAsync).mockClear();
  await sync.signOut();
  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('refreshToken', OPTIONS);
});
