// One font file per weight. Setting `fontWeight` on them makes Android fall back to its own font.
export const FONTS = {
  regular: 'Outfit-Regular',
  medium: 'Outfit-Medium',
  semiBold: 'Outfit-SemiBold',
  bold: 'Outfit-Bold',
  extraBold: 'Outfit-ExtraBold',
};

export const TEXT_VARIANTS = {
  display: { fontFamily: FONTS.extraBold, fontSize: 40, lineHeight: 46 },
  hero: { fontFamily: FONTS.extraBold, fontSize: 32, lineHeight: 38 },
  figure: { fontFamily: FONTS.extraBold, fontSize: 24, lineHeight: 30 },
  title: { fontFamily: FONTS.bold, fontSize: 24, lineHeight: 30 },
  subtitle: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 26 },
  heading: { fontFamily: FONTS.bold, fontSize: 18, lineHeight: 24 },
  button: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 20 },
  rowTitle: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 21 },
  bodyLarge: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 19 },
  label: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: FONTS.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
};
