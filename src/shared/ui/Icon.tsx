import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDirection} from '../i18n/useLanguage';
import {TONE_COLORS, type ColorName, type Tone} from '../theme/colors';
import {RADIUS} from '../theme/tokens';
import {useColors} from '../theme/useColors';

/** Icons that point along the reading direction. */
const DIRECTIONAL_ICON_PATTERN =
  /^((Arrow|Chevron)(Left|Right)|SendHorizontal|Undo2|LogOut)$/;

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
}

export function Icon({
  icon: Glyph,
  size = 20,
  color = 'textPrimary',
  isFilled,
}: IconProps): ReactElement {
  const colors = useColors();
  const isMirrored =
    useDirection() === 'rtl' &&
    DIRECTIONAL_ICON_PATTERN.test(Glyph.displayName ?? '');

  return (
    <View aria-hidden style={isMirrored && styles.mirrored}>
      <Glyph
        size={size}
        color={colors[color]}
        fill={isFilled ? colors[color] : 'none'}
      />
    </View>
  );
}

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconTile({
  icon,
  tone = 'neutral',
  size = 40,
  isRound,
}: IconTileProps): ReactElement {
  const colors = useColors();
  const {text, tint} = TONE_COLORS[tone];

  return (
    <View
      style={[
        styles.tile,
        {width: size, height: size, backgroundColor: colors[tint]},
        isRound && styles.round,
      ]}>
      <Icon icon={icon} size={size / 2} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: {transform: [{scaleX: -1}]},
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
  round: {borderRadius: RADIUS.full},
});
