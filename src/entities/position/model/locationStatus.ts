import {usePositionStore} from './positionStore';

export type LocationStatus =
  | 'undetermined'
  | 'denied'
  /** The permission check or the first fix is pending. */
  | 'locating'
  /** Location is switched off, or the device has lost its fix. */
  | 'unavailable'
  | 'available';

export function isPermissionMissing(
  status: LocationStatus,
): status is 'undetermined' | 'denied' {
  return status === 'undetermined' || status === 'denied';
}

/** Whether the device has a position, or else why not. Movement causes no render. */
export function useLocationStatus(): LocationStatus {
  return usePositionStore(({permission, position, isUnavailable}) => {
    if (permission !== null && permission !== 'granted') {
      return permission;
    }
    if (position) {
      return 'available';
    }
    return isUnavailable ? 'unavailable' : 'locating';
  });
}
