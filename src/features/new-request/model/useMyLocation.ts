import {useEffect, useEffectEvent, useState} from 'react';
import type {Coordinates} from '@domain/geo';
import {useLocationPermissionRequest} from '@/entities/position/model/positionStore';
import {
  useLocationStatus,
  useMappedPosition,
  type LocationStatus,
} from '@/entities/position/model/useLocationStatus';

interface MyLocationState {
  status: LocationStatus;
  selectMyLocation: () => void;
}

/** After `selectMyLocation`, calls `onSelect` as soon as the permission and a position exist. */
export function useMyLocation(
  onSelect: (position: Coordinates) => void,
): MyLocationState {
  const status = useLocationStatus();
  const position = useMappedPosition();
  const requestPermission = useLocationPermissionRequest();
  const [isRequested, setIsRequested] = useState(false);
  const handleSelect = useEffectEvent(onSelect);

  useEffect(() => {
    if (isRequested && position) {
      handleSelect(position);
    }
  }, [isRequested, position]);

  function selectMyLocation(): void {
    setIsRequested(true);
    if (status === 'undetermined' || status === 'denied') {
      requestPermission();
    }
  }

  return {status, selectMyLocation};
}
