import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {calculatePathMeters} from '@domain/geo';
import {ORDER_EXPIRY_MS} from '@domain/limits';
import type {Order} from '@domain/order';
import {
  formatCountdown,
  formatDistance,
  joinDetails,
} from '@/shared/i18n/format';
import {useServerNowMs} from '@/shared/lib/serverClock';
import {RADIUS} from '@/shared/theme/tokens';
import {useColors} from '@/shared/theme/useColors';
import {Column, Row} from '@/shared/ui/Layout';
import {Caption} from '@/shared/ui/Text';

export function ExpiryCountdown({order}: {order: Order}): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  const remainingMs = Math.max(
    0,
    Math.min(ORDER_EXPIRY_MS, order.expiresAt - useServerNowMs()),
  );

  return (
    <Column gap="sm">
      <Row gap="sm">
        <Column isFlexible>
          <Caption weight="medium" color="onAccent">
            {joinDetails(
              t(`order.service.${order.serviceType}`),
              t('order.stopCount', {count: order.stops.length}),
              formatDistance(calculatePathMeters(order.stops)),
            )}
          </Caption>
        </Column>
        <Caption role="timer" weight="medium" color="onAccent">
          {t('offers.timeLeft', {time: formatCountdown(remainingMs)})}
        </Caption>
      </Row>
      <View style={[styles.bar, {backgroundColor: colors.headerTrack}]}>
        <View
          style={[
            styles.bar,
            {
              width: `${(100 * remainingMs) / ORDER_EXPIRY_MS}%`,
              backgroundColor: colors.onAccent,
            },
          ]}
        />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: {height: 4, borderRadius: RADIUS.full},
});
