export { TONE_TOKENS } from './colors';
export { radii, shadows, sizes, spacing, TRANSITION_DURATION_MS } from './metrics';
export { getTheme } from './themes';
export { fontFamilies, typography } from './typography';
