import { StyleSheet } from 'react-native';
import { weakMapMemoize } from 'reselect';
import type { Theme } from '../constants/theme';
import { useAppTheme } from './useAppTheme';

/** Returns a hook for a themed style sheet. `buildStyles` runs once per theme, not per component. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const getStyleSheet = weakMapMemoize((theme: Theme) => StyleSheet.create(buildStyles(theme)));
  return function useStyles() {
    return getStyleSheet(useAppTheme());
  };
}
