import type {ViewStyle} from 'react-native';
import type {Colors} from './colors';

export const SPACING = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
} as const;

export type SpacingName = keyof typeof SPACING;

export const RADIUS = {control: 12, card: 16, sheet: 28, full: 999} as const;

export const SIZE = {header: 56, button: 52, touchTarget: 44} as const;

/** Each name is both the font's file name (Android) and its PostScript name (iOS). */
export const FONT_FAMILY = {
  regular: 'IBMPlexSansArabic-Regular',
  medium: 'IBMPlexSansArabic-Medium',
  bold: 'IBMPlexSansArabic-Bold',
} as const;

export type FontWeight = keyof typeof FONT_FAMILY;

export const TYPOGRAPHY = {
  display: {fontSize: 36, lineHeight: 46, fontFamily: FONT_FAMILY.bold},
  title: {fontSize: 24, lineHeight: 34, fontFamily: FONT_FAMILY.bold},
  heading: {fontSize: 18, lineHeight: 26, fontFamily: FONT_FAMILY.bold},
  button: {fontSize: 16, lineHeight: 24, fontFamily: FONT_FAMILY.bold},
  body: {fontSize: 15, lineHeight: 22, fontFamily: FONT_FAMILY.regular},
  caption: {fontSize: 13, lineHeight: 19, fontFamily: FONT_FAMILY.regular},
  small: {fontSize: 12, lineHeight: 17, fontFamily: FONT_FAMILY.medium},
} as const;

export type TextVariant = keyof typeof TYPOGRAPHY;

export const MAX_FONT_SCALE = 1.6;

/** The edge of anything that floats over a map. The border stands in for the shadow before Android 9. */
export function createShadow(colors: Colors): ViewStyle {
  return {
    boxShadow: `0 2px 10px ${colors.shadow}`,
    borderWidth: 0.5,
    borderColor: colors.outline,
  };
}
