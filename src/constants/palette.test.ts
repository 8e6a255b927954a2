import Color from 'color';
import { ACCENTS } from '../types/settings';
import { ACCENT_COLORS, BASE_COLORS } from './palette';

/** WCAG level AA for text of normal size. */
const MIN_CONTRAST = 4.5;

/** The backgrounds on which components draw each text color. */
const BACKGROUNDS_BY_TEXT_COLOR = {
  text: ['page', 'card', 'tint'],
  mutedText: ['page', 'card'],
  action: ['page', 'card'],
  error: ['page', 'card'],
  onAction: ['action'],
  onTint: ['tint'],
  onNotice: ['notice', 'card'],
  onError: ['error'],
  onEvening: ['evening'],
  onNight: ['night'],
};

const THEMES = ACCENTS.flatMap(accent => [
  [accent, 'light'],
  [accent, 'dark'],
]);

describe.each(THEMES)('text contrast in the %s %s theme', (accent, colorScheme) => {
  const colors = { ...BASE_COLORS[colorScheme], ...ACCENT_COLORS[accent][colorScheme] };

  it('is at least 4.5 on every background', () => {
    const pairs = Object.entries(BACKGROUNDS_BY_TEXT_COLOR).flatMap(([textColor, backgrounds]) =>
      backgrounds.map(background => ({
        textColor,
        background,
        contrast: Color(colors[textColor]).contrast(Color(colors[background])),
      })),
    );

    expect(pairs.filter(({ contrast }) => contrast < MIN_CONTRAST)).toEqual([]);
  });

  it('is at least 4.5 on the backdrop over a white photo', () => {
    const backdrop = Color(colors.backdrop);

    const background = Color('white').mix(backdrop.alpha(1), backdrop.alpha());

    expect(Color(colors.onPhoto).contrast(background)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });
});
