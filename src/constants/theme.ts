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
export const TAB_BAR_HEIGHT = 68;

/** Text follows the system size without limit, except where that would hide other content. */
export const MAX_FONT_SCALES = {
  /** Cells of a fixed width, such as those of the tab bar or a calendar. */
  grid: 1.2,
  /** Headers, toasts and other text that does not scroll. */
  pinned: 1.3,
  /** Titles and button labels, which are large to begin with. */
  title: 1.5,
};

/** The horizontal layout of every page. On a tablet it is a centered column. */
export const PAGE_COLUMN = {
  alignSelf: 'center',
  width: '100%',
  maxWidth: 640,
  paddingHorizontal: PAGE_MARGIN,
} as const;
