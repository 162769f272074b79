import {useDriverProfileStore, type OwnDriverProfile} from './driverStore';

export type DriverStatus =
  'pending_approval' | 'rejected' | 'offline' | 'idle' | 'on_order';

export function getDriverStatus(profile: OwnDriverProfile): DriverStatus {
  if (!profile.approved) {
    return profile.rejectedAt === null ? 'pending_approval' : 'rejected';
  }
  if (profile.activeOrderId !== null) {
    return 'on_order';
  }
  return profile.online ? 'idle' : 'offline';
}

export function isOnlineStatus(status: DriverStatus | undefined): boolean {
  return status === 'idle' || status === 'on_order';
}

/** The signed-in driver's status. Undefined until the profile has loaded. */
export function useDriverStatus(): DriverStatus | undefined {
  return useDriverProfileStore(({data}) => data && getDriverStatus(data));
}
