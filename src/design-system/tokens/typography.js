// Each weight is its own family, named by its PostScript name, which works on both platforms.
export const fontFamilies = {
  regular: 'PlusJakartaSans-Regular',
  medium: 'PlusJakartaSans-Medium',
  semiBold: 'PlusJakartaSans-SemiBold',
  displaySemiBold: 'SpaceGrotesk-SemiBold',
  displayBold: 'SpaceGrotesk-Bold',
};

export const textStyles = {
  display: {
    fontFamily: fontFamilies.displayBold,
    fontSize: 32,
    lineHeight: 38,
    letterSpacing: -0.5,
  },
  title: {
    fontFamily: fontFamilies.displaySemiBold,
    fontSize: 24,
    lineHeight: 30,
    letterSpacing: -0.3,
  },
  amountLarge: { fontFamily: fontFamilies.displaySemiBold, fontSize: 20, lineHeight: 26 },
  amount: { fontFamily: fontFamilies.displaySemiBold, fontSize: 17, lineHeight: 22 },
  heading: { fontFamily: fontFamilies.semiBold, fontSize: 17, lineHeight: 24 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: fontFamilies.semiBold, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fontFamilies.medium, fontSize: 13, lineHeight: 18 },
  labelStrong: { fontFamily: fontFamilies.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: fontFamilies.semiBold, fontSize: 12, lineHeight: 16 },
  tabLabel: { fontFamily: fontFamilies.medium, fontSize: 11, lineHeight: 16 },
  tabLabelStrong: { fontFamily: fontFamilies.semiBold, fontSize: 11, lineHeight: 16 },
};

export const MAX_FONT_SCALE = 2;

const MAX_TITLE_LENGTH = 30;

/** A long name takes the smaller style, so that it leaves room for its record. */
export function getTitleVariant(title) {
  return title.length > MAX_TITLE_LENGTH ? 'heading' : 'title';
}
