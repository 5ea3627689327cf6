export const fontFamilies = {
  regular: 'WorkSans_400Regular',
  semiBold: 'WorkSans_600SemiBold',
  bold: 'WorkSans_700Bold',
};

function createTextStyle(weight, fontSize, lineHeight, letterSpacing = 0) {
  return { fontFamily: fontFamilies[weight], fontSize, lineHeight, letterSpacing };
}

export const typography = {
  numberLarge: createTextStyle('bold', 34, 42, 0.5),
  display: createTextStyle('bold', 28, 34, -0.7),
  title: createTextStyle('bold', 22, 28, -0.4),
  heading: createTextStyle('semiBold', 17, 22, -0.2),
  input: createTextStyle('regular', 16, 20, -0.2),
  button: createTextStyle('semiBold', 16, 20, -0.2),
  body: createTextStyle('regular', 15, 20),
  bodyStrong: createTextStyle('semiBold', 15, 20, -0.15),
  bodySmall: createTextStyle('regular', 13, 18, -0.1),
  label: createTextStyle('semiBold', 13, 18),
  caption: createTextStyle('regular', 12, 16),
  badge: createTextStyle('semiBold', 12, 16),
  overline: { ...createTextStyle('bold', 12, 16, 0.7), textTransform: 'uppercase' },
};
