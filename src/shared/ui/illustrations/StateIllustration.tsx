import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Circle, Path, Rect} from 'react-native-svg';
import {ILLUSTRATION_COLORS as COLORS} from '@/shared/theme/colors';
import {RADIUS} from '@/shared/theme/tokens';
import {useColors} from '@/shared/theme/useColors';
import {IllustrationCanvas} from './IllustrationCanvas';

const SHAPES = {
  receipt: (
    <>
      <Path
        d="M24 7a4 4 0 0 1 4-4h36a4 4 0 0 1 4 4v61l-7-5-8 5-7-5-7 5-8-5-7 5z"
        fill={COLORS.white}
      />
      <Path
        d="M24 7a4 4 0 0 1 4-4h36a4 4 0 0 1 4 4v10H24z"
        fill={COLORS.crimson}
      />
      <Path
        d="M33 28h26M33 38h18M33 48h12"
        stroke={COLORS.gray}
        strokeWidth={4}
      />
      <Circle cx={68} cy={52} r={13} fill={COLORS.amber} />
      <Circle
        cx={68}
        cy={52}
        r={7.5}
        stroke={COLORS.amberDark}
        strokeWidth={2.5}
      />
    </>
  ),
  wallet: (
    <>
      <Path d="M25 20L61 5l8 19H25z" fill={COLORS.green} />
      <Path d="M34 22l37-9 3 12H34z" fill={COLORS.greenLight} />
      <Rect x={16} y={20} width={62} height={46} rx={8} fill={COLORS.crimson} />
      <Path
        d="M66 34h13a3 3 0 0 1 3 3v12a3 3 0 0 1-3 3H66a9 9 0 0 1 0-18z"
        fill={COLORS.crimsonDark}
      />
      <Circle cx={67} cy={43} r={4} fill={COLORS.amber} />
    </>
  ),
  conversation: (
    <>
      <Path
        d="M48 28h28a9 9 0 0 1 9 9v32l-11-9H48a9 9 0 0 1-9-9V37a9 9 0 0 1 9-9z"
        fill={COLORS.amber}
      />
      <Path
        d="M21 6h34a10 10 0 0 1 10 10v17a10 10 0 0 1-10 10H24L11 53V16A10 10 0 0 1 21 6z"
        fill={COLORS.crimson}
      />
      <Path
        d="M26 25h.1M38 25h.1M50 25h.1"
        stroke={COLORS.white}
        strokeWidth={7}
      />
    </>
  ),
  map: (
    <>
      <Path d="M12 26l24-7 24 7 24-7v43l-24 7-24-7-24 7z" fill={COLORS.white} />
      <Path d="M36 19l24 7v43l-24-7z" fill={COLORS.grayLight} />
      <Path
        d="M22 56c10-14 22 4 36-8"
        stroke={COLORS.slateLight}
        strokeWidth={3}
        strokeDasharray="0.1 6"
      />
      <Circle cx={22} cy={56} r={4.5} fill={COLORS.amber} />
      <Path
        d="M62 46C52 34 48 27 48 18a14 14 0 0 1 28 0c0 9-4 16-14 28z"
        fill={COLORS.crimson}
      />
      <Circle cx={62} cy={18} r={5.5} fill={COLORS.white} />
    </>
  ),
  search: (
    <>
      <Path d="M60 48l16 16" stroke={COLORS.slateLight} strokeWidth={10} />
      <Circle
        cx={43}
        cy={31}
        r={23}
        fill={COLORS.blueLight}
        stroke={COLORS.crimson}
        strokeWidth={8}
      />
      <Path
        d="M31 29a13 13 0 0 1 10-10"
        stroke={COLORS.white}
        strokeWidth={4}
      />
    </>
  ),
  hourglass: (
    <>
      <Path
        d="M30 8h36c0 16-6 22-13 28 7 6 13 12 13 28H30c0-16 6-22 13-28-7-6-13-12-13-28z"
        fill={COLORS.white}
      />
      <Path
        d="M38 21h20c-2 6-6 9-10 13-4-4-8-7-10-13zM34 63c2-9 8-13 14-16 6 3 12 7 14 16z"
        fill={COLORS.amber}
      />
      <Path d="M27 7h42M27 65h42" stroke={COLORS.crimson} strokeWidth={8} />
    </>
  ),
  success: (
    <>
      <Circle cx={48} cy={36} r={29} fill={COLORS.green} />
      <Path d="M35 37l9 9 18-19" stroke={COLORS.white} strokeWidth={6} />
      <Path
        d="M84 8v10M79 13h10M11 52v8M7 56h8"
        stroke={COLORS.amber}
        strokeWidth={3}
      />
    </>
  ),
  error: (
    <>
      <Path d="M43 7a5 5 0 0 1 10 0l17 54H26z" fill={COLORS.amber} />
      <Path
        d="M38.3 22h19.4l3.2 10H35.1zM32 42h32l3.2 10H28.8z"
        fill={COLORS.white}
      />
      <Path d="M21 64h54" stroke={COLORS.crimson} strokeWidth={8} />
    </>
  ),
  offline: (
    <>
      <Path
        d="M28 58a16 16 0 0 1-2-32 22 22 0 0 1 42-2 17 17 0 0 1 1 34z"
        fill={COLORS.gray}
      />
      <Path d="M22 8l54 58" stroke={COLORS.crimson} strokeWidth={7} />
    </>
  ),
};

export function StateIllustration({
  name,
}: {
  name: keyof typeof SHAPES;
}): ReactElement {
  const colors = useColors();
  return (
    <View
      style={[
        styles.circle,
        {
          backgroundColor:
            name === 'success' ? colors.positiveTint : colors.accentTint,
        },
      ]}>
      <IllustrationCanvas width={100}>{SHAPES[name]}</IllustrationCanvas>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 132,
    height: 132,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
});
