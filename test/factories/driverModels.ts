import {buildAssignedOrder, buildStop, NOW_MS} from './models';

/** The pickup of `buildOrder`. */
export const PICKUP_POSITION = {lat: 30.0609, lng: 31.2197};

const METERS_PER_LATITUDE_DEGREE = 111_319.49;

export function buildPositionNorthOfPickup(distanceMeters) {
  return {
    ...PICKUP_POSITION,
    lat: PICKUP_POSITION.lat + distanceMeters / METERS_PER_LATITUDE_DEGREE,
  };
}

/** Approved, online and without an order. */
export function buildOwnDriverProfile(overrides = {}) {
  return {
    userId: 'driver-1',
    vehicleType: 'motorbike' as const,
    plate: 'س ط ر 482',
    approved: true,
    rejectedAt: null,
    reviewedBy: null,
    reviewReason: null,
    online: true,
    activeOrderId: null,
    ratingSum: 0,
    ratingAvg: 0,
    ratingCount: 0,
    createdAt: NOW_MS,
    ...overrides,
  };
}

/** A four-stop order in progress, whose first unfinished stop is `currentSeq`. */
export function buildOrderAtStop(currentSeq, overrides = {}) {
  return buildAssignedOrder({
    status: 'in_progress',
    stops: [1, 2, 3, 4].map(seq =>
      buildStop({
        seq,
        kind: seq === 1 ? 'pickup' : 'dropoff',
        doneAt: seq < currentSeq ? NOW_MS : null,
      }),
    ),
    ...overrides,
  });
}
