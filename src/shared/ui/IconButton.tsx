import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ColorName} from '../theme/colors';
import {createShadow, RADIUS, SIZE} from '../theme/tokens';
import {useColors} from '../theme/useColors';
import {CountBadge} from './Badge';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

type IconButtonVariant =
  'filled' | 'plain' | 'primary' | 'info' | 'card' | 'floating' | 'onHeader';

const VARIANT_COLORS: Record<
  IconButtonVariant,
  {background?: ColorName; content: ColorName}
> = {
  filled: {background: 'fill', content: 'textPrimary'},
  plain: {content: 'textSecondary'},
  primary: {background: 'accent', content: 'onAccent'},
  info: {background: 'infoTint', content: 'infoText'},
  card: {background: 'card', content: 'textPrimary'},
  floating: {background: 'card', content: 'textPrimary'},
  onHeader: {content: 'onAccent'},
};

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  badgeCount?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'filled',
  badgeCount = 0,
  isDisabled,
}: IconButtonProps): ReactElement {
  const colors = useColors();
  const {background, content} = VARIANT_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        background && {backgroundColor: colors[background]},
        variant === 'floating' && createShadow(colors),
      ]}>
      <Icon
        icon={icon}
        color={content}
        size={variant === 'onHeader' ? 24 : 20}
      />
      <View style={styles.badge}>
        <CountBadge count={badgeCount} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
  badge: {position: 'absolute', top: -4, end: -4},
});
