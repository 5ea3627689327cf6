import { createContext, useContext } from 'react';
import { getTheme } from '../theme';

export const ThemeContext = createContext(getTheme({ isDark: false }));

/** Returns `{ colors, gradients, tones, isDark }` of the nearest `ThemeScope`. */
export function useTheme() {
  return useContext(ThemeContext);
}
