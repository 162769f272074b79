import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {useIsOffline} from '../lib/connection';
import type {ColorName} from '../theme/colors';
import {RADIUS, SIZE, SPACING} from '../theme/tokens';
import {useColors} from '../theme/useColors';
import {CountBadge} from './Badge';
import {Icon} from './Icon';
import {Row} from './Layout';
import {Text} from './Text';
import {Touchable} from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'tinted' | 'text' | 'onHeader';

const VARIANT_COLORS: Record<
  ButtonVariant,
  {background?: ColorName; content: ColorName}
> = {
  primary: {background: 'accent', content: 'onAccent'},
  secondary: {background: 'fill', content: 'textPrimary'},
  tinted: {background: 'accentTint', content: 'accentText'},
  text: {content: 'accentText'},
  onHeader: {background: 'onAccent', content: 'header'},
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  badgeCount?: number;
  accessibilityLabel?: string;
  isCompact?: boolean;
  /** Shares the width of a row equally with its siblings. */
  isFlexible?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Disables the button while the app is offline. */
  requiresConnection?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  trailingIcon,
  badgeCount = 0,
  accessibilityLabel,
  isCompact,
  isFlexible,
  isLoading = false,
  isDisabled = false,
  requiresConnection = false,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const isOffline = useIsOffline();
  const {background, content} = VARIANT_COLORS[variant];

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading || (requiresConnection && isOffline)}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        isFlexible && styles.flexible,
        background && {backgroundColor: colors[background]},
      ]}>
      <Row gap="sm" justify="center" style={isLoading && styles.hidden}>
        {icon && <Icon icon={icon} color={content} />}
        <Text
          variant={isCompact ? 'body' : 'button'}
          weight="bold"
          color={content}
          isCentered
          style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} color={content} />}
        <CountBadge count={badgeCount} />
      </Row>
      {isLoading && (
        <ActivityIndicator
          color={colors[content]}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZE.button,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  compact: {minHeight: SIZE.touchTarget, paddingHorizontal: SPACING.lg},
  flexible: {flex: 1, paddingHorizontal: SPACING.sm},
  label: {flexShrink: 1},
  hidden: {opacity: 0},
});
