import { RADII } from '../../constants/theme';
import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(({ colors }) => ({
  ring: { alignItems: 'center', justifyContent: 'center' },
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  track: { overflow: 'hidden', borderRadius: RADII.pill, backgroundColor: colors.line },
  bar: { height: 9, borderRadius: RADII.pill, backgroundColor: colors.indicator },
}));
