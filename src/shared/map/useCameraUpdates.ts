import {useEffect, useEffectEvent, useMemo, useState} from 'react';
import {useReducedMotion} from 'react-native-reanimated';
import type {MapCamera, MapPadding} from '@/shared/services/mapView';
import {
  calculateCameraPosition,
  clampPadding,
  toLngLat,
  type CameraPosition,
  type ViewSize,
} from './cameraGeometry';
import {MAP_METADATA} from './mapMetadata';

const CAMERA_ANIMATION_MS = 450;
const DEFAULT_POSITION: CameraPosition = {
  center: toLngLat(MAP_METADATA.center),
  zoom: 13,
};

/** Without `center` and `zoom`, the map keeps its current ones inside the new padding. */
interface CameraUpdate extends Partial<CameraPosition> {
  padding: MapPadding;
  duration: number;
}

export interface InitialCamera extends CameraPosition {
  padding: MapPadding;
}

interface CameraUpdateOptions {
  camera: MapCamera | null;
  padding: MapPadding;
  size: ViewSize;
  isMapReady: boolean;
  onUpdate: (update: CameraUpdate) => void;
}

/** Calls `onUpdate` whenever the map must move, and returns the camera of its first frame. */
export function useCameraUpdates({
  camera,
  padding: {top, right, bottom, left},
  size,
  isMapReady,
  onUpdate,
}: CameraUpdateOptions): InitialCamera {
  const duration = useReducedMotion() ? 0 : CAMERA_ANIMATION_MS;
  const padding = useMemo(
    () => clampPadding({top, right, bottom, left}, size),
    [top, right, bottom, left, size],
  );
  const position = useMemo(
    () => camera && calculateCameraPosition(camera, padding, size),
    [camera, padding, size],
  );
  const [initialCamera] = useState({
    ...(position ?? DEFAULT_POSITION),
    padding,
  });

  const applyPosition = useEffectEvent(() => {
    if (position) {
      onUpdate({...position, padding, duration});
    }
  });
  const applyPadding = useEffectEvent(() => {
    if (!position) {
      onUpdate({padding, duration});
    }
  });

  // Separate effects: `camera` becomes null during a pan, and an update would cancel that gesture.
  useEffect(() => {
    if (isMapReady) {
      applyPosition();
    }
  }, [isMapReady, position]);
  useEffect(() => {
    if (isMapReady) {
      applyPadding();
    }
  }, [isMapReady, padding]);

  return initialCamera;
}
