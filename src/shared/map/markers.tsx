import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {VehicleType} from '@domain/driver';
import type {Stop} from '@domain/order';
import {RADIUS} from '../theme/tokens';
import {useColors} from '../theme/useColors';
import {Icon} from '../ui/Icon';
import {StopNumber} from '../ui/StopNumber';
import {VEHICLE_ICONS} from '../ui/vehicleIcons';

function Halo({
  color,
  label,
  children,
}: {
  color: string;
  label: string;
  children: ReactElement;
}): ReactElement {
  return (
    <View accessible role="img" aria-label={label} style={styles.marker}>
      <View
        style={[StyleSheet.absoluteFill, styles.halo, {backgroundColor: color}]}
      />
      {children}
    </View>
  );
}

export function StopMarker({stop}: {stop: Stop}): ReactElement {
  const {t} = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.map.stop', {seq: stop.seq})}>
      <StopNumber
        seq={stop.seq}
        kind={stop.kind}
        isDone={stop.doneAt !== null}
        isOnMap
      />
    </View>
  );
}

export function DriverMarker({
  vehicleType,
}: {
  vehicleType: VehicleType;
}): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  return (
    <Halo color={colors.accent} label={t('common.map.driver')}>
      <View
        style={[
          styles.vehicle,
          {backgroundColor: colors.card, borderColor: colors.accent},
        ]}>
        <Icon icon={VEHICLE_ICONS[vehicleType]} color="accentText" size={22} />
      </View>
    </Halo>
  );
}

export function UserMarker(): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  return (
    <Halo color={colors.userLocation} label={t('common.map.user')}>
      <View
        style={[
          styles.dot,
          {backgroundColor: colors.userLocation, borderColor: colors.onAccent},
        ]}
      />
    </Halo>
  );
}

const styles = StyleSheet.create({
  marker: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
  },
  halo: {opacity: 0.18, borderRadius: RADIUS.full},
  vehicle: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2.5,
    borderRadius: RADIUS.full,
  },
  dot: {width: 20, height: 20, borderWidth: 3, borderRadius: RADIUS.full},
});
