import {useEffect, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {RADIUS} from '../theme/tokens';
import {useColors} from '../theme/useColors';
import {Column} from './Layout';

const MAX_DIAMETER = 260;
const CENTER_DIAMETER = 112;
const RING_COUNT = 3;
const PULSE_DURATION_MS = 1_100;
const RING_DELAY_MS = 180;

function Ring({
  diameter,
  delayMs,
}: {
  diameter: number;
  delayMs: number;
}): ReactElement {
  const colors = useColors();
  const scale = useSharedValue(0.9);
  const pulseStyle = useAnimatedStyle(() => ({
    transform: [{scale: scale.get()}],
  }));

  useEffect(() => {
    scale.set(
      withDelay(
        delayMs,
        withRepeat(withTiming(1, {duration: PULSE_DURATION_MS}), -1, true),
      ),
    );
  }, [delayMs, scale]);

  return (
    <Animated.View
      style={[
        styles.ring,
        {width: diameter, height: diameter, backgroundColor: colors.accent},
        pulseStyle,
      ]}
    />
  );
}

/** The waiting animation. Reanimated keeps it still when the system asks for reduced motion. */
export function PulseRings({children}: {children: ReactNode}): ReactElement {
  const colors = useColors();
  const diameter = Math.min(MAX_DIAMETER, useWindowDimensions().height * 0.3);
  const ringSpacing = (diameter - CENTER_DIAMETER) / RING_COUNT;

  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={{width: diameter, height: diameter}}>
      {Array.from({length: RING_COUNT}, (_, index) => (
        <Ring
          key={index}
          diameter={CENTER_DIAMETER + ringSpacing * (index + 1)}
          delayMs={index * RING_DELAY_MS}
        />
      ))}
      <Column
        align="center"
        justify="center"
        style={[styles.center, {backgroundColor: colors.card}]}>
        {children}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  ring: {position: 'absolute', opacity: 0.07, borderRadius: RADIUS.full},
  center: {
    width: CENTER_DIAMETER,
    height: CENTER_DIAMETER,
    borderRadius: RADIUS.full,
  },
});
