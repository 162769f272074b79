import {useCallback, useEffect} from 'react';
import {create} from 'zustand';
import {calculateDistanceMeters} from '@domain/geo';
import {useAppResume} from '@/shared/lib/useAppResume';
import type {
  LocationAccuracy,
  PermissionStatus,
  Position,
} from '@/shared/services/deviceServices';
import {useServices} from '@/shared/services/ServicesContext';

/** A smaller change is GPS noise, which would keep the map's marker animating. */
const MIN_MOVEMENT_METERS = 5;

interface PositionState {
  /** Null until it has been checked. */
  permission: PermissionStatus | null;
  /** Null without permission, before the first fix, and while location is switched off. */
  position: Position | null;
  isUnavailable: boolean;
}

/** The device's own position. */
export const usePositionStore = create<PositionState>(() => ({
  permission: null,
  position: null,
  isUnavailable: false,
}));

function storePosition(position: Position): void {
  const previousPosition = usePositionStore.getState().position;
  if (
    !previousPosition ||
    calculateDistanceMeters(previousPosition, position) >= MIN_MOVEMENT_METERS
  ) {
    usePositionStore.setState({position, isUnavailable: false});
  }
}

/** Keeps the permission current, and watches the position while `isWatching` is true. */
export function usePositionSync(
  isWatching: boolean,
  accuracy?: LocationAccuracy,
): void {
  const {locationService} = useServices();
  const isGranted = usePositionStore(state => state.permission === 'granted');
  const refreshPermission = useCallback(() => {
    locationService
      .checkPermission(accuracy)
      .then(permission => usePositionStore.setState({permission}));
  }, [locationService, accuracy]);

  useEffect(refreshPermission, [refreshPermission]);
  useAppResume(refreshPermission);

  useEffect(() => {
    if (!isGranted || !isWatching) {
      return undefined;
    }
    const stopWatching = locationService.watchPosition(storePosition, () =>
      usePositionStore.setState({position: null, isUnavailable: true}),
    );
    return () => {
      stopWatching();
      usePositionStore.setState({position: null, isUnavailable: false});
    };
  }, [locationService, isGranted, isWatching]);
}

/** Returns a function that shows the system prompt, or opens the settings once the prompt is spent. */
export function useLocationPermissionRequest(
  accuracy?: LocationAccuracy,
): () => Promise<void> {
  const {locationService, externalApps} = useServices();

  return async () => {
    if (usePositionStore.getState().permission === 'denied') {
      await externalApps.openSettings();
    } else {
      usePositionStore.setState({
        permission: await locationService.requestPermission(accuracy),
      });
    }
  };
}
