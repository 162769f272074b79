import {isInsideBoundingBox, type Coordinates} from '@domain/geo';
import {MAP_METADATA} from '@/shared/map/mapMetadata';
import {useLocationStatus, type LocationStatus} from './locationStatus';
import {usePositionStore} from './positionStore';

export type MapLocationStatus = LocationStatus | 'outside';

/** The device's position, or null unless it is inside the bundled map. */
function selectMappedPosition({
  position,
}: {
  position: Coordinates | null;
}): Coordinates | null {
  return position && isInsideBoundingBox(position, MAP_METADATA.bounds)
    ? position
    : null;
}

export function getMappedPosition(): Coordinates | null {
  return selectMappedPosition(usePositionStore.getState());
}

export function useMappedPosition(): Coordinates | null {
  return usePositionStore(selectMappedPosition);
}

export function useMapLocationStatus(): MapLocationStatus {
  const status = useLocationStatus();
  const isMapped = usePositionStore(
    state => selectMappedPosition(state) !== null,
  );
  return status === 'available' && !isMapped ? 'outside' : status;
}
