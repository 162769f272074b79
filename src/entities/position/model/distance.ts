import {calculateDistanceMeters, type Coordinates} from '@domain/geo';
import {usePositionStore} from './positionStore';

/** The distance from the device to `destination`, or null without a position. */
export function getDistanceMeters(destination: Coordinates): number | null {
  const {position} = usePositionStore.getState();
  return position && calculateDistanceMeters(position, destination);
}

/** `getDistanceMeters` as a hook. The component renders as the device moves, so keep it small. */
export function useDistanceMeters(destination: Coordinates): number | null {
  return usePositionStore(() => getDistanceMeters(destination));
}
