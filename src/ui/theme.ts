import { IBMPlexMono_500Medium } from '@expo-google-fonts/ibm-plex-mono/500Medium';
import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular';
import { IBMPlexSans_600SemiBold } from '@expo-google-fonts/ibm-plex-sans/600SemiBold';
import { createContext, use } from 'react';
import { useColorScheme, useWindowDimensions, type TextStyle } from 'react-native';

export const LIGHT_COLORS = {
  header: '#0F3AA6',
  onHeader: '#FFFFFF',
  background: '#F2F6FD',
  surface: '#FFFFFF',
  pressed: '#DEE8FA',
  text: '#0A1F4D',
  secondary: '#445887',
  rule: '#B9C7E6',
  outline: '#5C73AB',
  primary: '#1245C4',
  onPrimary: '#FFFFFF',
  success: '#0B6B3A',
  warning: '#854800',
  danger: '#B3172B',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

/** The colors that express a state. */
export type Tone = 'secondary' | 'primary' | 'success' | 'warning' | 'danger';

export const DARK_COLORS: Colors = {
  header: '#0B2C80',
  onHeader: '#FFFFFF',
  background: '#06163D',
  surface: '#0C245C',
  pressed: '#17367D',
  text: '#F4F8FF',
  secondary: '#B3C5EE',
  rule: '#30509A',
  outline: '#7C98D8',
  primary: '#A5DAFF',
  onPrimary: '#06163D',
  success: '#6FE3A5',
  warning: '#FFC861',
  danger: '#FFA0A8',
};

/** For panels over the camera image, in both color schemes. */
export const CAMERA_COLORS: Colors = { ...DARK_COLORS, surface: '#06163DE6' };

export const SHUTTER_COLOR = '#FF3B4E';
export const SCRIM_COLOR = '#020A1FB3';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const MIN_TOUCH_SIZE = 44;
export const DISABLED_OPACITY = 0.45;
export const PRESSED_OPACITY = 0.7;

export const FONT_ASSETS = {
  IBMPlexMono_500Medium,
  IBMPlexSans_400Regular,
  IBMPlexSans_600SemiBold,
};

const SANS = 'IBMPlexSans_400Regular';
const SANS_BOLD = 'IBMPlexSans_600SemiBold';
const MONO = 'IBMPlexMono_500Medium';

export const TYPOGRAPHY = {
  display: { fontFamily: SANS_BOLD, fontSize: 28, lineHeight: 34 },
  title: { fontFamily: SANS_BOLD, fontSize: 20, lineHeight: 26 },
  strong: { fontFamily: SANS_BOLD, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: SANS, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: SANS, fontSize: 14, lineHeight: 19 },
  control: { fontFamily: SANS_BOLD, fontSize: 14, lineHeight: 19 },
  figure: { fontFamily: MONO, fontSize: 19, lineHeight: 25 },
  code: { fontFamily: MONO, fontSize: 13, lineHeight: 19 },
  label: {
    fontFamily: MONO,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export const MAX_FONT_SCALE = 2;
const LARGE_FONT_SCALE = 1.4;

/** Lowers the limit of the system's text size for a subtree. */
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** Whether single words can be wider than the columns of a small screen. */
export function useHasLargeText(): boolean {
  return Math.min(useWindowDimensions().fontScale, use(MaxFontScaleContext)) >= LARGE_FONT_SCALE;
}

/** Overrides the colors of the system's color scheme for a subtree. */
export const ColorsContext = createContext<Colors | null>(null);

export function useColors(): Colors {
  const schemeColors = useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
  return use(ColorsContext) ?? schemeColors;
}
