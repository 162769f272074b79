import {Platform} from 'react-native';
import {
  check,
  PERMISSIONS,
  request,
  requestMultiple,
} from 'react-native-permissions';
import type {
  LocationAccuracy,
  LocationService,
  PermissionService,
} from '@/shared/services/deviceServices';
import {createPermissionService} from '../permissionService';
import {
  createAndroidBackgroundSession,
  createIosBackgroundSession,
} from './backgroundSession';
import {createPositionWatcher} from './positionWatcher';

function createLocationPermission(
  accuracy: LocationAccuracy,
): PermissionService {
  if (Platform.OS === 'ios') {
    return createPermissionService({
      check: () => check(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE),
      request: () => request(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE),
    });
  }

  // Android 12 requires both in one request. "Precise" and "Approximate" each grant the coarse one.
  const {ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION} = PERMISSIONS.ANDROID;
  const requiredPermission =
    accuracy === 'precise' ? ACCESS_FINE_LOCATION : ACCESS_COARSE_LOCATION;
  return createPermissionService({
    check: () => check(requiredPermission),
    async request() {
      const statuses = await requestMultiple([
        ACCESS_COARSE_LOCATION,
        ACCESS_FINE_LOCATION,
      ]);
      return statuses[requiredPermission];
    },
  });
}

export function createLocationService(): LocationService {
  const permissions = {
    approximate: createLocationPermission('approximate'),
    precise: createLocationPermission('precise'),
  };
  const {publishFix, watchPosition} = createPositionWatcher();
  const backgroundSession =
    Platform.OS === 'ios'
      ? createIosBackgroundSession(publishFix)
      : createAndroidBackgroundSession();
  let lastOperation = Promise.resolve();

  /** A stop that overtook a pending start would leave the session running. */
  function enqueueOperation(operation: () => Promise<void>): Promise<void> {
    lastOperation = lastOperation.then(operation, operation);
    return lastOperation;
  }

  return {
    checkPermission: (accuracy = 'approximate') =>
      permissions[accuracy].checkPermission(),
    requestPermission: (accuracy = 'approximate') =>
      permissions[accuracy].requestPermission(),
    watchPosition,
    startBackgroundUpdates: text =>
      enqueueOperation(() => backgroundSession.start(text)),
    stopBackgroundUpdates: () => enqueueOperation(backgroundSession.stop),
  };
}
