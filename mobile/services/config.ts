import Constants from 'expo-constants';

/** The server's origin. Empty on the web, where the server also serves the app. */
export const API_URL: string = String(Constants.expoConfig?.extra?.apiUrl ?? '').replace(/\/+$/, '');
