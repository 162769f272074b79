import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useDriverStatus} from '@/entities/driver/model/driverStatus';
import {useLocationStatus} from '@/entities/position/model/locationStatus';
import {RADIUS, SPACING} from '@/shared/theme/tokens';
import {useColors} from '@/shared/theme/useColors';
import {Column, Row} from '@/shared/ui/Layout';
import {ErrorNotice} from '@/shared/ui/Notice';
import {Caption, Text} from '@/shared/ui/Text';
import {useRequestStore} from '../model/requestStore';
import type {OnlineToggleState} from '../model/useOnlineToggle';
import {OnlineSwitch} from './OnlineSwitch';

function useStatusCaption(): string {
  const {t} = useTranslation();
  const status = useDriverStatus();
  const locationStatus = useLocationStatus();
  const requestCount = useRequestStore(({data}) => data?.length);

  if (status === 'on_order') {
    return t('driver.toggle.onOrder');
  }
  if (locationStatus !== 'available') {
    return locationStatus === 'locating' || status === 'idle'
      ? t('driver.toggle.locating')
      : t('driver.toggle.locationRequired');
  }
  if (status === 'offline') {
    return t('driver.toggle.offlineHint');
  }
  return requestCount
    ? t('driver.toggle.requestCount', {count: requestCount})
    : t('driver.toggle.searching');
}

export function OnlinePanel({
  toggle,
}: {
  toggle: OnlineToggleState;
}): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  const caption = useStatusCaption();

  return (
    <Column gap="sm">
      <Row
        gap="md"
        style={[styles.panel, {backgroundColor: colors.headerFill}]}>
        <Column isFlexible aria-live="polite">
          <Text weight="bold" color="onAccent">
            {t(
              toggle.isOnline
                ? 'driver.toggle.online'
                : 'driver.toggle.offline',
            )}
          </Text>
          <Caption color="onAccent">{caption}</Caption>
        </Column>
        <OnlineSwitch {...toggle} />
      </Row>
      <ErrorNotice error={toggle.error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
    borderRadius: RADIUS.card,
  },
});
