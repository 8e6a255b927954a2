import { createStylesHook } from '../../../hooks/createStylesHook';

export const useStyles = createStylesHook(() => ({
  field: {
    flexGrow: 4,
    flexShrink: 1,
    flexDirection: 'column',
    alignItems: 'stretch',
    gap: 0,
    height: 132,
    paddingVertical: 10,
  },
  input: { fontSize: 15, textAlignVertical: 'top' },
  counter: { flexShrink: 0, textAlign: 'right' },
}));
