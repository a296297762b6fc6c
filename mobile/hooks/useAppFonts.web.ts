import accents400 from '@fontsource/inter/files/inter-latin-ext-400-normal.woff2';
import accents600 from '@fontsource/inter/files/inter-latin-ext-600-normal.woff2';
import accents700 from '@fontsource/inter/files/inter-latin-ext-700-normal.woff2';
import latin400 from '@fontsource/inter/files/inter-latin-400-normal.woff2';
import latin600 from '@fontsource/inter/files/inter-latin-600-normal.woff2';
import latin700 from '@fontsource/inter/files/inter-latin-700-normal.woff2';
import vietnamese400 from '@fontsource/inter/files/inter-vietnamese-400-normal.woff2';
import vietnamese600 from '@fontsource/inter/files/inter-vietnamese-600-normal.woff2';
import vietnamese700 from '@fontsource/inter/files/inter-vietnamese-700-normal.woff2';
import ranges from '@fontsource/inter/unicode.json';

// A browser fetches a part only when a letter in its range is drawn. Other scripts use the system's font.
const PARTS: Record<string, Partial<Record<keyof typeof ranges, string>>> = {
  'Inter-Regular': { 'latin-ext': accents400, vietnamese: vietnamese400, latin: latin400 },
  'Inter-SemiBold': { 'latin-ext': accents600, vietnamese: vietnamese600, latin: latin600 },
  'Inter-Bold': { 'latin-ext': accents700, vietnamese: vietnamese700, latin: latin700 },
};

for (const [family, parts] of Object.entries(PARTS)) {
  for (const [part, url] of Object.entries(parts)) {
    const unicodeRange = ranges[part as keyof typeof ranges];
    document.fonts.add(new FontFace(family, `url("${url}")`, { unicodeRange, display: 'swap' }));
  }
}

/** A browser swaps the font in when it arrives, so text can always be drawn. */
export function useAppFonts(): boolean {
  return true;
}
