import type { Accent, ColorScheme } from '../types/settings';

const LIGHT_BASE_COLORS = {
  text: '#111827',
  mutedText: '#5B6470',
  notice: '#FEF3C7',
  onNotice: '#92400E',
  error: '#B91C1C',
  onError: '#FFFFFF',
  evening: '#FFE4E0',
  onEvening: '#B4330F',
  night: '#E7E2FF',
  onNight: '#5B35D5',
  switchThumb: '#FFFFFF',
  backdrop: 'rgba(11, 17, 13, 0.62)',
  photoBackdrop: '#000000',
  onPhoto: '#FFFFFF',
};

export type BaseColors = typeof LIGHT_BASE_COLORS;

/** Colors that are the same for every accent. `onX` is the color of text and icons on `x`. */
export const BASE_COLORS: Record<ColorScheme, BaseColors> = {
  light: LIGHT_BASE_COLORS,
  dark: {
    ...LIGHT_BASE_COLORS,
    text: '#F9FAFB',
    mutedText: '#A3AEA8',
    notice: '#3D2C0C',
    onNotice: '#FCD34D',
    error: '#F87171',
    onError: '#2A0A0A',
    evening: '#43211A',
    onEvening: '#FDBA9B',
    night: '#2B2352',
    onNight: '#C4B5FD',
    backdrop: 'rgba(0, 0, 0, 0.7)',
  },
};

export interface AccentColors {
  page: string;
  card: string;
  line: string;
  /** Fills buttons and selected chips, and colors links and labels. */
  action: string;
  onAction: string;
  tint: string;
  onTint: string;
  /** Rings, bars and switches. Too light for text in the light scheme. */
  indicator: string;
  /** The area behind a drawn cat. Light in both schemes, so dark coats are visible. */
  artworkBackground: string;
  artworkOnTint: string;
}

export const ACCENT_COLORS: Record<Accent, Record<ColorScheme, AccentColors>> = {
  green: {
    light: {
      page: '#F6F9F7',
      card: '#FFFFFF',
      line: '#E3E9E5',
      action: '#047857',
      onAction: '#FFFFFF',
      tint: '#D1FAE5',
      onTint: '#064E3B',
      indicator: '#10B981',
      artworkBackground: '#D1FAE5',
      artworkOnTint: '#ECFDF5',
    },
    dark: {
      page: '#0B110D',
      card: '#16221B',
      line: '#273F32',
      action: '#34D399',
      onAction: '#06281C',
      tint: '#0B4A38',
      onTint: '#D1FAE5',
      indicator: '#34D399',
      artworkBackground: '#A7F3D0',
      artworkOnTint: '#A7F3D0',
    },
  },
  blue: {
    light: {
      page: '#F6F8FC',
      card: '#FFFFFF',
      line: '#E2E7F0',
      action: '#1D4ED8',
      onAction: '#FFFFFF',
      tint: '#DBEAFE',
      onTint: '#1E3A8A',
      indicator: '#3B82F6',
      artworkBackground: '#DBEAFE',
      artworkOnTint: '#EFF6FF',
    },
    dark: {
      page: '#0B0F16',
      card: '#161D2A',
      line: '#27344B',
      action: '#7DB5FB',
      onAction: '#0A1C3D',
      tint: '#1A3470',
      onTint: '#DBEAFE',
      indicator: '#60A5FA',
      artworkBackground: '#BFDBFE',
      artworkOnTint: '#BFDBFE',
    },
  },
  violet: {
    light: {
      page: '#F8F7FC',
      card: '#FFFFFF',
      line: '#E7E4F0',
      action: '#6D28D9',
      onAction: '#FFFFFF',
      tint: '#EDE9FE',
      onTint: '#4C1D95',
      indicator: '#8B5CF6',
      artworkBackground: '#EDE9FE',
      artworkOnTint: '#F8F6FF',
    },
    dark: {
      page: '#0F0D16',
      card: '#1D192A',
      line: '#362E4D',
      action: '#B9A3FB',
      onAction: '#1F0F45',
      tint: '#3A2173',
      onTint: '#EDE9FE',
      indicator: '#A78BFA',
      artworkBackground: '#DDD6FE',
      artworkOnTint: '#DDD6FE',
    },
  },
  orange: {
    light: {
      page: '#FBF8F5',
      card: '#FFFFFF',
      line: '#EEE6DF',
      action: '#B43C0B',
      onAction: '#FFFFFF',
      tint: '#FFE8CC',
      onTint: '#7C2D12',
      indicator: '#F97316',
      artworkBackground: '#FFE8CC',
      artworkOnTint: '#FFF7ED',
    },
    dark: {
      page: '#130F0B',
      card: '#241C16',
      line: '#433226',
      action: '#FDA55C',
      onAction: '#331404',
      tint: '#5A2A10',
      onTint: '#FFEDD5',
      indicator: '#FB923C',
      artworkBackground: '#FED7AA',
      artworkOnTint: '#FED7AA',
    },
  },
  pink: {
    light: {
      page: '#FCF7F9',
      card: '#FFFFFF',
      line: '#EFE3E9',
      action: '#BE185D',
      onAction: '#FFFFFF',
      tint: '#FCE7F3',
      onTint: '#831843',
      indicator: '#EC4899',
      artworkBackground: '#FCE7F3',
      artworkOnTint: '#FFF6FA',
    },
    dark: {
      page: '#140C10',
      card: '#25181F',
      line: '#452A38',
      action: '#F78FC5',
      onAction: '#3B0820',
      tint: '#61173A',
      onTint: '#FCE7F3',
      indicator: '#F472B6',
      artworkBackground: '#FBCFE8',
      artworkOnTint: '#FBCFE8',
    },
  },
};

/** Chart series, indexed by `Cat.colorIndex`. */
export const CHART_COLORS = [
  '#F0803C',
  '#4C8DF6',
  '#A678F0',
  '#14A89A',
  '#E9588F',
  '#C99A06',
  '#6BA82F',
  '#7C8AA0',
] as const;

export const SHADOWS = {
  card: '0 2px 10px rgba(17, 24, 39, 0.05)',
  thumb: '0 1px 3px rgba(0, 0, 0, 0.3)',
  floating: '0 8px 24px rgba(0, 0, 0, 0.14)',
};
