import {useEffect, useEffectEvent, useState} from 'react';
import type {Coordinates} from '@domain/geo';
import {isPermissionMissing} from '@/entities/position/model/locationStatus';
import {useLocationPermissionRequest} from '@/entities/position/model/positionStore';
import {
  useMapLocationStatus,
  useMappedPosition,
  type MapLocationStatus,
} from '@/entities/position/model/mappedPosition';

interface MyLocationState {
  status: MapLocationStatus;
  selectMyLocation: () => void;
}

/** After `selectMyLocation`, calls `onSelect` as soon as the permission and a position exist. */
export function useMyLocation(
  onSelect: (position: Coordinates) => void,
): MyLocationState {
  const status = useMapLocationStatus();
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
    if (status !== 'outside' && isPermissionMissing(status)) {
      requestPermission();
    }
  }

  return {status, selectMyLocation};
}
