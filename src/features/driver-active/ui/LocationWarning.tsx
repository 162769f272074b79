import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  isPermissionMissing,
  useLocationStatus,
} from '@/entities/position/model/locationStatus';
import {useLocationPermissionRequest} from '@/entities/position/model/positionStore';
import {Notice} from '@/shared/ui/Notice';
import {Touchable} from '@/shared/ui/Touchable';

/** Tells a driver on an order that the customer cannot follow it. */
export function LocationWarning(): ReactElement | null {
  const {t} = useTranslation();
  const status = useLocationStatus();
  const requestPermission = useLocationPermissionRequest('precise');

  if (isPermissionMissing(status)) {
    return (
      <Touchable onPress={requestPermission}>
        <Notice
          tone="caution"
          icon={MapPinOff}
          text={t('driver.active.permissionMissing')}
        />
      </Touchable>
    );
  }
  return status === 'unavailable' ? (
    <Notice
      tone="caution"
      icon={MapPinOff}
      text={t('driver.active.locationUnavailable')}
    />
  ) : null;
}
