import type { Accent, ColorScheme } from '../types/settings';
import { ACCENT_COLORS, BASE_COLORS, type AccentColors, type BaseColors } from './palette';

export interface Theme {
  colorScheme: ColorScheme;
  colors: BaseColors & AccentColors;
}

export type ColorName = keyof Theme['colors'];

export function buildTheme(colorScheme: ColorScheme, accent: Accent): Theme {
  return {
    colorScheme,
    colors: { ...BASE_COLORS[colorScheme], ...ACCENT_COLORS[accent][colorScheme] },
  };
}

/** Each name is both the file name (Android) and the PostScript name (iOS) of a bundled font. */
export const FONTS = {
  semiBold: 'Nunito-SemiBold',
  bold: 'Nunito-Bold',
  extraBold: 'Nunito-ExtraBold',
};

export const RADII = { field: 16, card: 22, hero: 28, pill: 999 };
export const PAGE_MARGIN = 20;
export const TOUCH_TARGET = 48;

/** On a tablet, content is centered in a column of this width. */
export const MAX_CONTENT_WIDTH = 600;
