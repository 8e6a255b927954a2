import { useContext } from 'react';
import type { Theme } from '../constants/theme';
import { AppThemeContext } from '../context/AppThemeContext';

export function useAppTheme(): Theme {
  return useContext(AppThemeContext);
}
