import {useEffect, useEffectEvent, useState} from 'react';
import {useReducedMotion} from 'react-native-reanimated';
import type {Coordinates} from '@domain/geo';

const ANIMATION_DURATION_MS = 1000;

/** Interpolates linearly from the displayed position to each new target position. */
export function useInterpolatedPosition({lat, lng}: Coordinates): Coordinates {
  const isMotionReduced = useReducedMotion();
  const [position, setPosition] = useState({lat, lng});
  const getPosition = useEffectEvent(() => position);

  useEffect(() => {
    const start = getPosition();
    if (isMotionReduced || (start.lat === lat && start.lng === lng)) {
      return;
    }
    const startTime = performance.now();
    let frameId = requestAnimationFrame(renderFrame);

    function renderFrame(): void {
      const elapsedMs = performance.now() - startTime;
      const remainingFraction = Math.max(
        0,
        1 - elapsedMs / ANIMATION_DURATION_MS,
      );
      setPosition({
        lat: lat + (start.lat - lat) * remainingFraction,
        lng: lng + (start.lng - lng) * remainingFraction,
      });
      if (remainingFraction > 0) {
        frameId = requestAnimationFrame(renderFrame);
      }
    }

    return () => cancelAnimationFrame(frameId);
  }, [lat, lng, isMotionReduced]);

  return isMotionReduced ? {lat, lng} : position;
}
