import type {ReactElement} from 'react';
import {Text} from './Text';

/** The logo, which is Arabic in both languages. */
export function Wordmark({fontSize = 72}: {fontSize?: number}): ReactElement {
  return (
    <Text
      aria-hidden
      weight="bold"
      color="onAccent"
      isCentered
      allowFontScaling={false}
      style={{fontSize, lineHeight: fontSize * 1.5}}>
      بكام؟
    </Text>
  );
}
