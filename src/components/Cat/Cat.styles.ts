import { PAGE_MARGIN, RADII } from '../../constants/theme';
import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(({ colors }) => ({
  mascot: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.artworkBackground,
  },
  mascotOnTint: { backgroundColor: colors.artworkOnTint },

  switcher: { marginHorizontal: -PAGE_MARGIN },
  switcherContent: { alignItems: 'center', gap: 8, paddingHorizontal: PAGE_MARGIN },
  switcherChip: { maxWidth: 240 },
  allChip: { paddingHorizontal: 17 },

  streakBadge: {
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: RADII.pill,
    backgroundColor: colors.page,
  },
  activeStreakBadge: { backgroundColor: colors.notice },
}));
