import type {DriverLocation, DriverProfile} from '@domain/driver';
import {DomainError} from '@domain/errors';
import {DRIVER_PRESENCE_TIMEOUT_MS} from '@domain/limits';

export function assertApproved(
  profile: DriverProfile | undefined,
): asserts profile is DriverProfile {
  if (!profile?.approved) {
    throw new DomainError(
      'DRIVER_NOT_APPROVED',
      "The caller's driver profile is missing or has approved=false",
    );
  }
}

export function assertOnline({userId, online}: DriverProfile): void {
  if (!online) {
    throw new DomainError('DRIVER_OFFLINE', `driverId=${userId} is offline`);
  }
}

export function assertIdle({userId, activeOrderId}: DriverProfile): void {
  if (activeOrderId !== null) {
    throw new DomainError(
      'DRIVER_HAS_ACTIVE_ORDER',
      `driverId=${userId} has activeOrderId=${activeOrderId}`,
    );
  }
}

export function getLastLocation({
  lat,
  lng,
  lastSeen,
}: DriverProfile): DriverLocation | null {
  return lat === null || lng === null || lastSeen === null
    ? null
    : {lat, lng, heading: null, updatedAt: lastSeen};
}

export function isRecentLocation(
  location: DriverLocation,
  nowMs: number,
): boolean {
  return nowMs - location.updatedAt <= DRIVER_PRESENCE_TIMEOUT_MS;
}
