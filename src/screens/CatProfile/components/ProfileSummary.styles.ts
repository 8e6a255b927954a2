import { RADII } from '../../../constants/theme';
import { createStylesHook } from '../../../hooks/createStylesHook';

export const useStyles = createStylesHook(({ colors }) => ({
  container: { borderRadius: RADII.hero, backgroundColor: colors.tint },
  toys: { height: 88, paddingHorizontal: 22 },
  card: { borderRadius: RADII.hero },
  avatar: {
    alignSelf: 'center',
    marginTop: -88,
    marginBottom: -10,
    padding: 6,
    borderRadius: RADII.pill,
    backgroundColor: colors.card,
  },
  tile: {
    flexGrow: 1,
    paddingHorizontal: 4,
    paddingVertical: 10,
    borderRadius: RADII.field,
    backgroundColor: colors.page,
  },
}));
