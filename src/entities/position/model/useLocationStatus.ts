import {isInsideBoundingBox, type Coordinates} from '@domain/geo';
import {MAP_METADATA} from '@/shared/map/mapMetadata';
import {usePositionStore} from './positionStore';

export type LocationStatus =
  | 'locating'
  | 'undetermined'
  | 'denied'
  | 'unavailable'
  | 'outside'
  | 'available';

/** Whether the device's position can be shown on the bundled map, or else why not. */
export function useLocationStatus(): LocationStatus {
  return usePositionStore(({permission, position, isUnavailable}) => {
    if (permission === 'undetermined' || permission === 'denied') {
      return permission;
    }
    if (!position) {
      return isUnavailable ? 'unavailable' : 'locating';
    }
    return isInsideBoundingBox(position, MAP_METADATA.bounds)
      ? 'available'
      : 'outside';
  });
}

/** The device's position, or null unless it is inside the bundled map. */
export function useMappedPosition(): Coordinates | null {
  const position = usePositionStore(state => state.position);
  return useLocationStatus() === 'available' ? position : null;
}
