import {useEffect} from 'react';
import {useDriverStatus} from '@/entities/driver/model/driverStatus';
import {
  isPermissionMissing,
  useLocationStatus,
} from '@/entities/position/model/locationStatus';
import {useIsOffline} from '@/shared/lib/connection';
import {useServices} from '@/shared/services/ServicesContext';

/** Takes a driver without the location permission offline, once any active order has ended. */
export function useOfflineOnPermissionLoss(): void {
  const {callFunction} = useServices().firebase;
  const isIdle = useDriverStatus() === 'idle';
  const lacksPermission = isPermissionMissing(useLocationStatus());
  const isConnected = !useIsOffline();

  useEffect(() => {
    if (isIdle && lacksPermission && isConnected) {
      callFunction('setDriverOnline', {online: false}).catch(console.warn);
    }
  }, [callFunction, isIdle, lacksPermission, isConnected]);
}
