import {useDriverProfileStore} from '@/entities/driver/model/driverStore';
import {usePositionSync} from '@/entities/position/model/positionStore';
import {useBackgroundLocation} from './useBackgroundLocation';
import {useLocationReporting} from './useLocationReporting';
import {useOfflineOnPermissionLoss} from './useOfflineOnPermissionLoss';

/** Watches an approved driver's position, and shares it while the driver is online. */
export function useLocationSharing(): void {
  usePositionSync(useDriverProfileStore(({data}) => data?.approved === true));
  useLocationReporting();
  useBackgroundLocation();
  useOfflineOnPermissionLoss();
}
