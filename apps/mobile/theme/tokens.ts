import type { VenueCategory } from '@pet-friends/core/venue-kinds';
import { Platform, type TextStyle, type ViewStyle } from 'react-native';

export interface Palette {
  isDark: boolean;
  background: string;
  card: string;
  /** Behind chips, icon tiles and quiet buttons. */
  fill: string;
  hairline: string;
  scrim: string;
  text: string;
  secondary: string;
  blue: string;
  green: string;
  orange: string;
  red: string;
  /** Labels on any of the colours above, and on the categories'. */
  onColour: string;
  category: Record<VenueCategory, string>;
}

export type Tone = 'text' | 'secondary' | 'blue' | 'green' | 'orange' | 'red' | 'onColour';

export const LIGHT: Palette = {
  isDark: false,
  background: '#f2f2f7',
  card: '#ffffff',
  fill: 'rgba(118, 118, 128, 0.1)',
  hairline: 'rgba(60, 60, 67, 0.18)',
  scrim: 'rgba(0, 0, 0, 0.4)',
  text: '#000000',
  secondary: 'rgba(60, 60, 67, 0.8)',
  blue: '#0064c7',
  green: '#007627',
  orange: '#935800',
  red: '#ce000a',
  onColour: '#ffffff',
  category: {
    cafe: '#a86300',
    restaurant: '#a60023',
    park: '#005608',
    vet: '#2e6ddc',
    groomer: '#8b0068',
    pet_shop: '#563b9c',
    other: '#63676d',
  },
};

export const DARK: Palette = {
  isDark: true,
  background: '#000000',
  card: '#1c1c1e',
  fill: 'rgba(118, 118, 128, 0.22)',
  hairline: 'rgba(84, 84, 88, 0.6)',
  scrim: 'rgba(0, 0, 0, 0.65)',
  text: '#ffffff',
  secondary: 'rgba(235, 235, 245, 0.66)',
  blue: '#4b9bff',
  green: '#30d158',
  orange: '#ff9f0a',
  red: '#ff695a',
  onColour: '#000000',
  category: {
    cafe: '#e9b053',
    restaurant: '#e15a1b',
    park: '#a0f5a4',
    vet: '#447dfd',
    groomer: '#ef73ae',
    pet_shop: '#b991ff',
    other: '#b8c7d8',
  },
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const corner = { tile: 8, control: 12, card: 16, sheet: 24, round: 999 } as const;
export const size = { target: 44, button: 50, tile: 30, column: 480 } as const;

export const cardShadow: ViewStyle = { boxShadow: '0 2px 8px rgba(0, 0, 0, 0.06)' };
export const floatingShadow: ViewStyle = { boxShadow: '0 2px 10px rgba(0, 0, 0, 0.2)' };
/** Under a pointer it shows at half strength, which leaves every label its contrast. */
export const rippleColour = 'rgba(118, 118, 128, 0.22)';
export const pressedLook: ViewStyle = { opacity: 0.6 };

// The browser draws with the system's face until ours has loaded.
const FALLBACK = Platform.OS === 'web' ? ', system-ui, sans-serif' : '';
export const face = {
  regular: `Inter_400Regular${FALLBACK}`,
  semibold: `Inter_600SemiBold${FALLBACK}`,
  bold: `Inter_700Bold${FALLBACK}`,
} as const;

export const textStyles = {
  largeTitle: { fontFamily: face.bold, fontSize: 34, lineHeight: 41, letterSpacing: -0.8 },
  title: { fontFamily: face.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  heading: { fontFamily: face.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  headline: { fontFamily: face.semibold, fontSize: 17, lineHeight: 22, letterSpacing: -0.3 },
  body: { fontFamily: face.regular, fontSize: 17, lineHeight: 22, letterSpacing: -0.3 },
  detail: { fontFamily: face.regular, fontSize: 15, lineHeight: 20, letterSpacing: -0.2 },
  footnote: { fontFamily: face.regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: face.regular, fontSize: 12, lineHeight: 16 },
  sectionLabel: {
    fontFamily: face.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  metric: {
    fontFamily: face.bold,
    fontSize: 28,
    lineHeight: 34,
    letterSpacing: -0.8,
    fontVariant: ['tabular-nums'],
  },
} satisfies Record<string, TextStyle>;
export type TypeScale = keyof typeof textStyles;
