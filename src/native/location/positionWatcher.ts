import Geolocation, {
  type GeolocationOptions,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import {ACTIVE_LOCATION_INTERVAL_MS, SECOND_MS} from '@domain/limits';
import type {
  LocationService,
  Position,
  Unsubscribe,
} from '@/shared/services/deviceServices';

const FIX_TIMEOUT_MS = 15 * SECOND_MS;

const WATCH_OPTIONS: GeolocationOptions = {
  enableHighAccuracy: true,
  interval: ACTIVE_LOCATION_INTERVAL_MS,
  maximumAge: FIX_TIMEOUT_MS,
  // With a distance filter, a stationary device would emit nothing after a transient error.
  distanceFilter: 0,
};

export type Fix = Pick<
  GeolocationResponse['coords'],
  'latitude' | 'longitude' | 'heading' | 'speed'
>;

interface Subscriber {
  onPosition(position: Position): void;
  onUnavailable(): void;
}

interface PositionWatcher extends Pick<LocationService, 'watchPosition'> {
  publishFix(fix: Fix): void;
}

/** An unknown heading is -1 on iOS, and 0 with a speed of 0 on Android. */
function convertToPosition({
  latitude,
  longitude,
  heading,
  speed,
}: Fix): Position {
  const coordinates = {lat: latitude, lng: longitude};
  return speed && heading !== null && heading >= 0
    ? {...coordinates, heading}
    : coordinates;
}

/** Serves every caller from one Geolocation watch, because the library reuses the ids of overlapping watches. */
export function createPositionWatcher(): PositionWatcher {
  const subscribers = new Set<Subscriber>();
  let watchId: number;
  let lastPosition: Position | null = null;
  let restartTimer: ReturnType<typeof setTimeout> | undefined;

  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    locationProvider: 'playServices',
    enableBackgroundLocationUpdates: false,
  });

  function publishFix(fix: Fix): void {
    const position = convertToPosition(fix);
    clearTimeout(restartTimer);
    lastPosition = position;
    subscribers.forEach(subscriber => subscriber.onPosition(position));
  }

  /** On Android, a watch that starts while location is switched off never emits, so it is restarted. */
  function handleError(): void {
    clearTimeout(restartTimer);
    lastPosition = null;
    restartTimer = setTimeout(() => {
      stopWatch();
      startWatch();
    }, FIX_TIMEOUT_MS);
    subscribers.forEach(subscriber => subscriber.onUnavailable());
  }

  function startWatch(): void {
    watchId = Geolocation.watchPosition(
      ({coords}) => publishFix(coords),
      handleError,
      WATCH_OPTIONS,
    );
  }

  function stopWatch(): void {
    clearTimeout(restartTimer);
    lastPosition = null;
    Geolocation.clearWatch(watchId);
  }

  function watchPosition(
    onPosition: Subscriber['onPosition'],
    onUnavailable: Subscriber['onUnavailable'],
  ): Unsubscribe {
    const subscriber = {onPosition, onUnavailable};
    subscribers.add(subscriber);
    if (subscribers.size === 1) {
      startWatch();
    } else if (lastPosition) {
      onPosition(lastPosition);
    }
    return () => {
      if (subscribers.delete(subscriber) && subscribers.size === 0) {
        stopWatch();
      }
    };
  }

  return {watchPosition, publishFix};
}
