export const fontFamilies = {
  regular: 'SourceSans3_400Regular',
  semibold: 'SourceSans3_600SemiBold',
  bold: 'SourceSans3_700Bold',
} as const;

export const textVariants = {
  display: { fontSize: 48, lineHeight: 56, fontFamily: fontFamilies.bold },
  total: { fontSize: 36, lineHeight: 42, fontFamily: fontFamilies.bold },
  headline: { fontSize: 26, lineHeight: 32, fontFamily: fontFamilies.bold },
  title: { fontSize: 22, lineHeight: 28, fontFamily: fontFamilies.bold },
  heading: { fontSize: 18, lineHeight: 24, fontFamily: fontFamilies.semibold },
  lead: { fontSize: 18, lineHeight: 26, fontFamily: fontFamilies.regular },
  body: { fontSize: 16, lineHeight: 22, fontFamily: fontFamilies.regular },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontFamily: fontFamilies.semibold },
  caption: { fontSize: 14, lineHeight: 20, fontFamily: fontFamilies.regular },
  captionStrong: { fontSize: 14, lineHeight: 20, fontFamily: fontFamilies.semibold },
  overline: { fontSize: 12, lineHeight: 16, fontFamily: fontFamilies.bold },
} as const;

export type TextVariant = keyof typeof textVariants;

/** The system font scale enlarges text up to this size, so body text doubles and headings fit. */
export const MAX_SCALED_FONT_SIZE = 36;
