import {useDriverProfileStore} from '@/entities/driver/model/driverStore';
import {usePositionSync} from '@/entities/position/model/positionStore';
import {useBackgroundLocation} from './useBackgroundLocation';
import {useLocationReporting} from './useLocationReporting';
import {useOfflineOnPermissionLoss} from './useOfflineOnPermissionLoss';

/** Watches an approved driver's position, and shares it while the driver is online. */
export function useLocationSharing(): void {
  const isApproved = useDriverProfileStore(({data}) => data?.approved === true);
  usePositionSync(isApproved, 'precise');
  useLocationReporting();
  useBackgroundLocation();
  useOfflineOnPermissionLoss();
}
