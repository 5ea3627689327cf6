import { ThemeContext, useTheme } from '../../hooks/useTheme';
import { getTheme } from '../../theme';

/** Sets the theme of a subtree. `isDark` defaults to the enclosing theme's. */
export default function ThemeScope({ isDark, isOnSurface, children }) {
  const parentTheme = useTheme();
  const theme = getTheme({ isDark: isDark ?? parentTheme.isDark, isOnSurface });
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
