import type {ReactElement} from 'react';
import {
  Platform,
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import {useDirection} from '../i18n/useLanguage';
import type {ColorName} from '../theme/colors';
import {
  FONT_FAMILY,
  MAX_FONT_SCALE,
  TYPOGRAPHY,
  type FontWeight,
  type TextVariant,
} from '../theme/tokens';
import {useColors} from '../theme/useColors';

/** On both phone platforms, `left` means the start of the layout direction. */
const START_ALIGNMENT = Platform.select({native: 'left' as const});

/** Android ignores `writingDirection` and follows the first strong character, so the text starts with one. */
const DIRECTION_MARKS = Platform.select({
  android: {ltr: '\u200E', rtl: '\u200F', auto: ''},
});

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  weight,
  color = 'textPrimary',
  isCentered,
  style,
  children,
  ...props
}: TextProps): ReactElement {
  const colors = useColors();
  const appDirection = useDirection();
  const writingDirection =
    StyleSheet.flatten(style)?.writingDirection ?? appDirection;

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        TYPOGRAPHY[variant],
        weight && {fontFamily: FONT_FAMILY[weight]},
        {
          color: colors[color],
          writingDirection,
          textAlign: isCentered ? 'center' : START_ALIGNMENT,
        },
        style,
      ]}
      {...props}>
      {DIRECTION_MARKS?.[writingDirection]}
      {children}
    </NativeText>
  );
}

export function Caption(props: TextProps): ReactElement {
  return <Text variant="caption" color="textSecondary" {...props} />;
}

export function Heading(props: TextProps): ReactElement {
  return <Text variant="heading" role="heading" {...props} />;
}
