import { createStylesHook } from '../../../hooks/createStylesHook';

export const useStyles = createStylesHook(() => ({
  // The caption sits beside the sticker in a card that fills its row, and wraps under it otherwise.
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-start',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    padding: 12,
  },
  caption: { flexGrow: 1, flexBasis: 170, maxWidth: '100%' },
  progress: { marginTop: 2, paddingHorizontal: 8 },
}));
