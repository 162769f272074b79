import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, type DimensionValue} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {RADIUS, SPACING} from '../theme/tokens';
import {useColors} from '../theme/useColors';
import {Card} from './Card';
import {Column, Row} from './Layout';

const PULSE_DURATION_MS = 800;

export function SkeletonBlock({
  width = '100%',
  height,
}: {
  width?: DimensionValue;
  height: number;
}): ReactElement {
  const colors = useColors();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));

  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(0.5, {duration: PULSE_DURATION_MS}), -1, true),
    );
  }, [opacity]);

  return (
    <Animated.View
      style={[
        styles.block,
        {width, height, backgroundColor: colors.fill},
        pulseStyle,
      ]}
    />
  );
}

export function SkeletonRow(): ReactElement {
  return (
    <Row gap="md">
      <SkeletonBlock width={44} height={44} />
      <Column gap="sm" isFlexible>
        <SkeletonBlock width="65%" height={14} />
        <SkeletonBlock width="40%" height={12} />
      </Column>
      <SkeletonBlock width={56} height={18} />
    </Row>
  );
}

export function SkeletonCards(): ReactElement {
  const {t} = useTranslation();
  return (
    <Column
      gap="md"
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.cards}>
      {[1, 2, 3].map(key => (
        <Card key={key}>
          <SkeletonRow />
          <SkeletonBlock height={28} />
        </Card>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  block: {borderRadius: RADIUS.control},
  cards: {flexShrink: 1, overflow: 'hidden', padding: SPACING.lg},
});
