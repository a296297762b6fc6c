import { Platform, type TextStyle } from 'react-native';

export const color = {
  canvas: '#0B0F19',
  card: '#161D30',
  raised: '#1F2A45',
  border: '#2A3958',
  navy: '#133767',
  blue: '#1E3A8A',
  button: '#2563EB',
  dangerButton: '#B91C1C',
  accent: '#FFD27A',
  white: '#FFFFFF',
  black: '#000000',
  glass: 'rgba(255, 255, 255, 0.15)',
  faintGlass: 'rgba(255, 255, 255, 0.06)',
  scrim: 'rgba(0, 0, 0, 0.7)',
} as const;

/** What text and fields look like on each kind of ground. */
export const grounds = {
  dark: {
    text: '#F3F4F6',
    muted: '#9CA3AF',
    link: '#60A5FA',
    danger: '#F87171',
    field: color.card,
    edge: '#5B6B8C',
  },
  blue: {
    text: '#F3F4F6',
    muted: '#CBD5E1',
    link: color.accent,
    danger: '#FCA5A5',
    field: color.glass,
    edge: color.glass,
  },
  light: {
    text: '#111827',
    muted: '#4B5563',
    link: '#1D4ED8',
    danger: '#B91C1C',
    field: '#F1F5F9',
    edge: '#8492A6',
  },
} as const;
export type GroundName = keyof typeof grounds;
export type Ink = 'text' | 'muted' | 'link' | 'danger';

export const tones = {
  waiting: '#9CA3AF',
  progress: '#60A5FA',
  submitted: '#C4B5FD',
  pending: '#FBBF24',
  failed: '#F87171',
  approved: '#67E8F9',
  done: '#34D399',
} as const;
export type Tone = keyof typeof tones;

/** A colour at 15%, as the ground for that colour's text. */
export const tint = (hex: string): string => `${hex}26`;

const family = (name: string): string => (Platform.OS === 'web' ? `${name}, system-ui, sans-serif` : name);
export const font = {
  regular: family('Inter-Regular'),
  semibold: family('Inter-SemiBold'),
  bold: family('Inter-Bold'),
};

export const type = {
  page: { fontFamily: font.bold, fontSize: 22, lineHeight: 28 },
  header: { fontFamily: font.bold, fontSize: 18, lineHeight: 24 },
  title: { fontFamily: font.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: font.regular, fontSize: 15, lineHeight: 21 },
  strong: { fontFamily: font.semibold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: font.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: font.semibold, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: font.semibold, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export const radius = { badge: 4, control: 8, card: 12, sheet: 16, signIn: 28, pill: 999 } as const;
export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const size = {
  touch: 48,
  header: 56,
  drawer: 280,
  rail: 72,
  queue: 300,
  wideFrom: 768,
  content: 720,
} as const;
