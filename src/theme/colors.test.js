import { getTheme, TONE_TOKENS } from '.';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((channel) => {
    const value = parseInt(channel, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_PAIRS = [
  ['onPrimary', 'primary'],
  ['onPrimary', 'accent'],
  ['onLight', 'onGradient'],
  ['onLight', 'heroLabel'],
  ['heroLabel', 'gradientStart'],
  ['heroLabel', 'gradientEnd'],
  ['accent', 'surfaceMuted'],
  ...Object.values(TONE_TOKENS).flatMap(({ color, tint }) => [
    [color, 'background'],
    [color, 'surface'],
    [color, tint],
    ['textPrimary', tint],
    ['textSecondary', tint],
  ]),
  ['textPrimary', 'background'],
  ['textPrimary', 'surface'],
];

describe.each([
  ['light', false],
  ['dark', true],
])('%s theme', (_name, isDark) => {
  const { colors, gradients } = getTheme({ isDark });

  it('gives every text colour a contrast of 4.5 on its backgrounds', () => {
    const failingPairs = TEXT_PAIRS.filter(
      ([text, ground]) => getContrast(colors[text], colors[ground]) < MIN_TEXT_CONTRAST,
    );

    expect(failingPairs).toEqual([]);
  });

  it('gives muted text a contrast of 4.5 on every gradient stop', () => {
    const contrasts = Object.values(gradients)
      .flat()
      .map((stop) => getContrast(colors.onGradientMuted, stop));

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it.each(['background', 'surface'])('gives outlines a contrast of 3 on %s', (ground) => {
    expect(getContrast(colors.outline, colors[ground])).toBeGreaterThanOrEqual(
      MIN_CONTROL_CONTRAST,
    );
  });
});
