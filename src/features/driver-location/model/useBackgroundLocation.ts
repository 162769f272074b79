import {useCallback, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {AppState} from 'react-native';
import {
  isOnlineStatus,
  useDriverStatus,
} from '@/entities/driver/model/driverStatus';
import {usePositionStore} from '@/entities/position/model/positionStore';
import {useAppResume} from '@/shared/lib/useAppResume';
import {useServices} from '@/shared/services/ServicesContext';

/** Runs background location updates for as long as the driver is online and signed in. */
export function useBackgroundLocation(): void {
  const {t} = useTranslation();
  const {locationService} = useServices();
  const isGranted = usePositionStore(state => state.permission === 'granted');
  const isEnabled = isOnlineStatus(useDriverStatus()) && isGranted;

  const startUpdates = useCallback(() => {
    // Android refuses to start a location service from the background. The next resume starts it.
    if (isEnabled && AppState.currentState !== 'background') {
      locationService
        .startBackgroundUpdates({
          title: t('driver.background.title'),
          body: t('driver.background.body'),
          channelName: t('driver.background.channelName'),
        })
        .catch(console.warn);
    }
  }, [isEnabled, locationService, t]);

  useAppResume(startUpdates);
  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    startUpdates();
    return () => {
      locationService.stopBackgroundUpdates().catch(console.warn);
    };
  }, [isEnabled, locationService, startUpdates]);
}
