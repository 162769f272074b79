import Check from 'lucide-react-native/icons/check';
import type {ReactElement} from 'react';
import type {StopKind} from '@domain/order';
import type {ColorName} from '../theme/colors';
import {useColors} from '../theme/useColors';
import {Icon} from './Icon';
import {Column} from './Layout';
import {Text} from './Text';

const APPEARANCE: Record<
  StopKind,
  {background: ColorName; content: ColorName; radiusRatio: number}
> = {
  pickup: {background: 'textPrimary', content: 'textInverse', radiusRatio: 0.5},
  dropoff: {background: 'accent', content: 'onAccent', radiusRatio: 0.3},
};

interface StopNumberProps {
  seq: number;
  kind: StopKind;
  isDone?: boolean;
  /** Larger and outlined. */
  isOnMap?: boolean;
}

/** A pickup is a dark circle and a drop-off is a crimson square, in lists and on the map. */
export function StopNumber({
  seq,
  kind,
  isDone,
  isOnMap,
}: StopNumberProps): ReactElement {
  const colors = useColors();
  const {background, content, radiusRatio} = APPEARANCE[kind];
  const size = isOnMap ? 30 : 24;

  return (
    <Column
      align="center"
      justify="center"
      style={{
        width: size,
        height: size,
        borderRadius: size * radiusRatio,
        borderWidth: isOnMap ? 2 : 0,
        borderColor: colors.card,
        backgroundColor: colors[isDone ? 'positiveText' : background],
      }}>
      {isDone ? (
        <Icon icon={Check} size={15} color="textInverse" />
      ) : (
        <Text
          variant="caption"
          weight="bold"
          color={content}
          allowFontScaling={false}>
          {seq}
        </Text>
      )}
    </Column>
  );
}
