import Clock from 'lucide-react-native/icons/clock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {isLocationDelayed} from '@domain/driver';
import {MINUTE_MS} from '@domain/limits';
import {useDriverLocation} from '@/entities/order/model/orderHooks';
import {useIsOffline} from '@/shared/lib/connection';
import {useServerNowMs} from '@/shared/lib/serverClock';
import {MapPill} from '@/shared/map/MapPill';
import {RADIUS} from '@/shared/theme/tokens';
import {useColors} from '@/shared/theme/useColors';
import {Icon} from '@/shared/ui/Icon';
import {Text} from '@/shared/ui/Text';

export function LocationStatus({
  orderId,
}: {
  orderId: string;
}): ReactElement | null {
  const {t} = useTranslation();
  const colors = useColors();
  const driverLocation = useDriverLocation(orderId);
  const nowMs = useServerNowMs();
  const isOffline = useIsOffline();

  if (!driverLocation || isOffline) {
    return null;
  }
  if (isLocationDelayed(driverLocation, nowMs)) {
    const ageMinutes = Math.floor(
      (nowMs - driverLocation.updatedAt) / MINUTE_MS,
    );
    return (
      <MapPill>
        <Icon icon={Clock} size={16} color="cautionText" />
        <Text
          weight="medium"
          color="cautionText"
          aria-live="polite"
          style={styles.label}>
          {t('tracking.locationDelayed', {
            age: t('common.minutes', {count: ageMinutes}),
          })}
        </Text>
      </MapPill>
    );
  }
  return (
    <MapPill>
      <View style={[styles.dot, {backgroundColor: colors.online}]} />
      <Text weight="medium">{t('tracking.live')}</Text>
    </MapPill>
  );
}

const styles = StyleSheet.create({
  dot: {width: 8, height: 8, borderRadius: RADIUS.full},
  label: {flexShrink: 1},
});
