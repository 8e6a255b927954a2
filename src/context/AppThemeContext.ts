import { createContext } from 'react';
import { buildTheme } from '../constants/theme';

export const AppThemeContext = createContext(buildTheme('light', 'green'));
