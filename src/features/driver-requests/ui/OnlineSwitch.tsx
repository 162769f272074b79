import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {useDirection} from '@/shared/i18n/useLanguage';
import {RADIUS, SIZE} from '@/shared/theme/tokens';
import {useColors} from '@/shared/theme/useColors';
import {Row} from '@/shared/ui/Layout';
import {Touchable} from '@/shared/ui/Touchable';
import type {OnlineToggleState} from '../model/useOnlineToggle';

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

/** A switch that moves only once the server has confirmed, and shows a spinner until then. */
export function OnlineSwitch({
  isOnline,
  isDisabled,
  isLoading,
  toggleOnline,
}: OnlineToggleState): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  const onlineOffset = useDirection() === 'rtl' ? -THUMB_TRAVEL : THUMB_TRAVEL;
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{translateX: withTiming(isOnline ? onlineOffset : 0)}],
  }));

  return (
    <Touchable
      role="switch"
      aria-label={t('driver.toggle.label')}
      aria-checked={isOnline}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={toggleOnline}
      style={styles.touchTarget}>
      <Row
        style={[
          styles.track,
          {
            backgroundColor:
              isOnline && !isDisabled ? colors.online : colors.headerTrack,
          },
        ]}>
        <Animated.View
          style={[
            styles.thumb,
            {backgroundColor: colors.onAccent},
            offsetStyle,
          ]}>
          {isLoading && <ActivityIndicator color={colors.header} />}
        </Animated.View>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {minHeight: SIZE.touchTarget, justifyContent: 'center'},
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: RADIUS.full,
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
});
