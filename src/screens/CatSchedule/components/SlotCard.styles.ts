import { RADII } from '../../../constants/theme';
import { createStylesHook } from '../../../hooks/createStylesHook';

export const useStyles = createStylesHook(({ colors }) => ({
  card: { gap: 6, paddingVertical: 11 },
  switch: { justifyContent: 'center' },
  quietNotice: { padding: 10, borderRadius: RADII.field, backgroundColor: colors.notice },
}));
