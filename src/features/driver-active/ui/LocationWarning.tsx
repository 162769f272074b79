import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  isPermissionMissing,
  useLocationStatus,
} from '@/entities/position/model/locationStatus';
import {useLocationPermissionRequest} from '@/entities/position/model/positionStore';
import {Button} from '@/shared/ui/Button';
import {Notice} from '@/shared/ui/Notice';

/** Tells a driver on an order that the customer cannot follow it. */
export function LocationWarning(): ReactElement | null {
  const {t} = useTranslation();
  const status = useLocationStatus();
  const requestPermission = useLocationPermissionRequest();

  if (isPermissionMissing(status)) {
    return (
      <>
        <Notice
          tone="caution"
          icon={MapPinOff}
          text={t('driver.active.permissionMissing')}
        />
        <Button
          variant="tinted"
          isCompact
          label={t(`driver.location.action.${status}`)}
          onPress={requestPermission}
        />
      </>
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
