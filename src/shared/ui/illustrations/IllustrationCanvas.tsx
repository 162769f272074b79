import type {ReactElement} from 'react';
import Svg from 'react-native-svg';

/** The 96 × 72 canvas of every illustration. */
export function IllustrationCanvas({
  width,
  children,
}: {
  width: number;
  children: ReactElement;
}): ReactElement {
  return (
    <Svg
      aria-hidden
      width={width}
      height={width * 0.75}
      viewBox="0 0 96 72"
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round">
      {children}
    </Svg>
  );
}
