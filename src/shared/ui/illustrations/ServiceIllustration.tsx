import type {ReactElement} from 'react';
import {Circle, Path, Rect} from 'react-native-svg';
import type {ServiceType} from '@domain/order';
import {ILLUSTRATION_COLORS as COLORS} from '@/shared/theme/colors';
import {IllustrationCanvas} from './IllustrationCanvas';

function Wheel({x}: {x: number}): ReactElement {
  return (
    <>
      <Circle cx={x} cy={58} r={10} fill={COLORS.slateLight} />
      <Circle cx={x} cy={58} r={4} fill={COLORS.grayLight} />
    </>
  );
}

const SHAPES: Record<ServiceType, ReactElement> = {
  delivery: (
    <>
      <Path d="M6 44h9M2 51h10" stroke={COLORS.gray} strokeWidth={3} />
      <Rect x={17} y={15} width={27} height={24} rx={4} fill={COLORS.amber} />
      <Path d="M17 22h27v3H17z" fill={COLORS.amberDark} />
      <Wheel x={31} />
      <Wheel x={77} />
      <Path
        d="M17 55c0-10 7-14 15-14h19v9h10c4-6 5-14 3-24h7c2 8 4 14 7 19 6 1 10 4 11 9H72l-6 4H44l-2-3z"
        fill={COLORS.crimson}
      />
      <Path d="M39 39h13" stroke={COLORS.slateLight} strokeWidth={6} />
      <Path d="M68 27l-3-10h-8" stroke={COLORS.slateLight} strokeWidth={4} />
      <Circle cx={73} cy={26} r={3.5} fill={COLORS.amber} />
    </>
  ),
  purchase: (
    <>
      <Path d="M59.5 11.3L54 30.6" stroke={COLORS.amber} strokeWidth={10} />
      <Circle cx={40} cy={24} r={10} fill={COLORS.green} />
      <Circle cx={33} cy={20} r={6} fill={COLORS.greenLight} />
      <Path
        d="M25 28h46l4 36a4 4 0 0 1-4 4H25a4 4 0 0 1-4-4z"
        fill={COLORS.crimson}
      />
      <Path d="M63 28h8l4 36a4 4 0 0 1-4 4h-5z" fill={COLORS.crimsonDark} />
      <Path
        d="M35 39c0 14 19 14 19 0"
        stroke={COLORS.white}
        strokeWidth={3.5}
      />
    </>
  ),
  parcel: (
    <>
      <Path d="M48 8l28 13-28 13-28-13z" fill={COLORS.amberLight} />
      <Path d="M20 21l28 13v35L20 55z" fill={COLORS.amber} />
      <Path d="M76 21L48 34v35l28-14z" fill={COLORS.amberDark} />
      <Path d="M31 16l8-4 28 13v14l-8 4V29z" fill={COLORS.crimson} />
      <Path d="M26 45l12 6v7l-12-6z" fill={COLORS.white} />
    </>
  ),
  ride: (
    <>
      <Path
        d="M6 50c0-7 3-10 11-11l10-14c2-2 4-3 7-3h22c3 0 5 1 7 3l11 13c11 1 16 5 16 12v5a3 3 0 0 1-3 3H9a3 3 0 0 1-3-3z"
        fill={COLORS.crimson}
      />
      <Path d="M25 38l8-11h11v11zM48 27h10l9 11H48z" fill={COLORS.blueLight} />
      <Rect x={82} y={44} width={8} height={5} rx={2} fill={COLORS.amber} />
      <Wheel x={26} />
      <Wheel x={71} />
    </>
  ),
};

export function ServiceIllustration({
  serviceType,
  width = 52,
}: {
  serviceType: ServiceType;
  width?: number;
}): ReactElement {
  return (
    <IllustrationCanvas width={width}>{SHAPES[serviceType]}</IllustrationCanvas>
  );
}
