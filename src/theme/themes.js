import mapValues from 'lodash/mapValues';
import { darkColors, lightColors, TONE_TOKENS } from './colors';

function createTheme(isDark, isOnSurface) {
  const colors = isDark ? darkColors : lightColors;
  return {
    isDark,
    colors: { ...colors, card: isOnSurface ? colors.background : colors.surface },
    tones: mapValues(TONE_TOKENS, ({ color, tint }) => ({
      color: colors[color],
      tint: colors[tint],
    })),
    gradients: {
      hero: [colors.gradientStart, colors.gradientEnd],
      travel: ['#182338', '#35619F'],
      identity: ['#12282A', '#26706A'],
    },
  };
}

const THEMES = {
  light: { onBackground: createTheme(false, false), onSurface: createTheme(false, true) },
  dark: { onBackground: createTheme(true, false), onSurface: createTheme(true, true) },
};

/** Returns a stable theme object. `isOnSurface` selects a `colors.card` that shows on a surface. */
export function getTheme({ isDark, isOnSurface = false }) {
  return THEMES[isDark ? 'dark' : 'light'][isOnSurface ? 'onSurface' : 'onBackground'];
}
