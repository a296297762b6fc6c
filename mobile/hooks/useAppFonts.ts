import { FontDisplay, useFonts } from 'expo-font';
import { Platform } from 'react-native';

const display = FontDisplay.SWAP;
const FONTS = {
  'Inter-Regular': { uri: require('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'), display },
  'Inter-SemiBold': { uri: require('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'), display },
  'Inter-Bold': { uri: require('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf'), display },
};

/** Whether text can be drawn. A browser swaps the font in when it arrives, so it never waits. */
export function useAppFonts(): boolean {
  const [loaded, error] = useFonts(FONTS);
  return Platform.OS === 'web' || loaded || error !== null;
}
