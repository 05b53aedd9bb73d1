import type {TextStyle} from 'react-native';

/** PostScript names. Each weight is its own file, so fontWeight is never set. */
export const fonts = {
  light: 'Inter-Light',
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
};

export const typography = {
  balance: {fontFamily: fonts.regular, fontSize: 48, lineHeight: 58},
  keypadAmount: {fontFamily: fonts.light, fontSize: 56, lineHeight: 68},
  figure: {fontFamily: fonts.light, fontSize: 32, lineHeight: 40},
  key: {fontFamily: fonts.regular, fontSize: 26, lineHeight: 32},
  title: {
    fontFamily: fonts.medium,
    fontSize: 24,
    lineHeight: 30,
    letterSpacing: -0.3,
  },
  sheetTitle: {
    fontFamily: fonts.semiBold,
    fontSize: 20,
    lineHeight: 26,
    letterSpacing: -0.2,
  },
  section: {fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22},
  bodyMedium: {fontFamily: fonts.medium, fontSize: 16, lineHeight: 22},
  body: {fontFamily: fonts.regular, fontSize: 16, lineHeight: 22},
  labelStrong: {fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 20},
  label: {fontFamily: fonts.medium, fontSize: 14, lineHeight: 20},
  secondary: {fontFamily: fonts.regular, fontSize: 14, lineHeight: 20},
  captionStrong: {fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16},
  captionMedium: {fontFamily: fonts.medium, fontSize: 12, lineHeight: 16},
  caption: {fontFamily: fonts.regular, fontSize: 12, lineHeight: 16},
  overline: {
    fontFamily: fonts.medium,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** How far text follows the system's text size setting. */
export const maxFontScale = {
  body: 2,
  /** Large text, and text in a grid or chart that cannot grow. */
  compact: 1.25,
};
