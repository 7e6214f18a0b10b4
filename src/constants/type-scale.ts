const fontFamilies = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

const { regular, semibold, bold } = fontFamilies;

export const typeScale = {
  title: { fontFamily: bold, fontSize: 34, lineHeight: 41 },
  figure: { fontFamily: bold, fontSize: 28, lineHeight: 34 },
  heading: { fontFamily: semibold, fontSize: 20, lineHeight: 25 },
  strong: { fontFamily: semibold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: regular, fontSize: 17, lineHeight: 22 },
  detailStrong: { fontFamily: semibold, fontSize: 15, lineHeight: 20 },
  detail: { fontFamily: regular, fontSize: 15, lineHeight: 20 },
  captionStrong: { fontFamily: semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
} as const;
