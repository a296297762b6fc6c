import { configureFonts, type MD3Theme } from 'react-native-paper';
import { MD3DarkTheme } from 'react-native-paper/lib/module/styles/themes';
import { color, font, grounds } from './theme';

export const paperTheme: MD3Theme = {
  ...MD3DarkTheme,
  roundness: 2,
  fonts: configureFonts({ config: { fontFamily: font.regular, fontWeight: 'normal', letterSpacing: 0 } }),
  colors: {
    ...MD3DarkTheme.colors,
    primary: grounds.dark.link,
    onPrimary: color.canvas,
    primaryContainer: color.raised,
    background: color.canvas,
    surface: color.card,
    surfaceVariant: color.border,
    onSurface: grounds.dark.text,
    // The calendar dims this one further, and paints its headings' ground with the third elevation.
    onSurfaceVariant: grounds.dark.text,
    elevation: { ...MD3DarkTheme.colors.elevation, level3: color.canvas },
    outline: color.border,
    outlineVariant: color.border,
    error: grounds.dark.danger,
    inverseSurface: grounds.dark.text,
    inverseOnSurface: grounds.light.text,
    inversePrimary: grounds.light.link,
  },
};

/**
 * For a control in a list, whose rows are reused as they scroll: it changes at once. Give it to a ThemeProvider,
 * since Paper deep-merges a `theme` prop for every instance.
 */
export const stillTheme: MD3Theme = { ...paperTheme, animation: { scale: 0 } };
