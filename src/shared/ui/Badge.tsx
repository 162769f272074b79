import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {TONE_COLORS, type Tone} from '../theme/colors';
import {RADIUS, SPACING} from '../theme/tokens';
import {useColors} from '../theme/useColors';
import {Icon} from './Icon';
import {Row} from './Layout';
import {Text} from './Text';

const MAX_BADGE_COUNT = 9;

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Badge({
  label,
  tone = 'neutral',
  icon,
}: BadgeProps): ReactElement {
  const colors = useColors();
  const {text, tint} = TONE_COLORS[tone];

  return (
    <Row gap="xs" style={[styles.badge, {backgroundColor: colors[tint]}]}>
      {icon && <Icon icon={icon} size={14} color={text} />}
      <Text variant="caption" weight="medium" color={text} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

export function CountBadge({count}: {count: number}): ReactElement | null {
  const colors = useColors();
  if (count === 0) {
    return null;
  }
  return (
    <Row
      justify="center"
      style={[styles.count, {backgroundColor: colors.accent}]}>
      <Text variant="small" weight="bold" color="onAccent">
        {count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
  },
  label: {flexShrink: 1},
  count: {
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.full,
  },
});
