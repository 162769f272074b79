import type {ReactElement} from 'react';
import {
  Platform,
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
  ...props
}: TextProps): ReactElement {
  const colors = useColors();
  const writingDirection = useDirection();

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
      {...props}
    />
  );
}

export function Caption(props: TextProps): ReactElement {
  return <Text variant="caption" color="textSecondary" {...props} />;
}

export function Heading(props: TextProps): ReactElement {
  return <Text variant="heading" role="heading" {...props} />;
}
