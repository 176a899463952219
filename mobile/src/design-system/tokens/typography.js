// Android selects a weight by file name, so text styles set fontFamily and never fontWeight.
export const fontFamilies = {
  regular: 'PlusJakartaSans-Regular',
  medium: 'PlusJakartaSans-Medium',
  semiBold: 'PlusJakartaSans-SemiBold',
  bold: 'PlusJakartaSans-Bold',
  titleSemiBold: 'SpaceGrotesk-SemiBold',
  titleBold: 'SpaceGrotesk-Bold',
};

export const typography = {
  largeTitle: {
    fontFamily: fontFamilies.titleBold,
    fontSize: 30,
    lineHeight: 38,
    letterSpacing: -0.6,
  },
  title: {
    fontFamily: fontFamilies.titleSemiBold,
    fontSize: 24,
    lineHeight: 31,
    letterSpacing: -0.4,
  },
  heading: { fontFamily: fontFamilies.semiBold, fontSize: 20, lineHeight: 28 },
  subheading: { fontFamily: fontFamilies.semiBold, fontSize: 16, lineHeight: 24 },
  input: { fontFamily: fontFamilies.medium, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 21 },
  bodyBold: { fontFamily: fontFamilies.semiBold, fontSize: 14, lineHeight: 21 },
  label: { fontFamily: fontFamilies.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fontFamilies.medium, fontSize: 12, lineHeight: 17 },
  captionBold: { fontFamily: fontFamilies.bold, fontSize: 12, lineHeight: 17 },
};

/** Values for maxFontSizeMultiplier. `compact` is for text in a control of fixed width. */
export const maxFontScales = { body: 2, title: 1.5, compact: 1.2 };
