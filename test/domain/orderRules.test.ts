import {isOutsideArrivalRadius} from '@domain/cancellation';
import {isLocationDelayed} from '@domain/driver';
import {
  calculateBoundingBox,
  calculateDistanceMeters,
  isInsideBoundingBox,
} from '@domain/geo';
import type {Stop} from '@domain/order';
import {getEffectiveStatus, getNextDriverAction} from '@domain/orderStatus';
import {findRatingErrorCode} from '@domain/rating';
import {convertTimestampsToMillis} from '@domain/timestamps';

it.each([
  ['open', 999, 'open'],
  ['open', 1000, 'expired'],
  ['assigned', 1000, 'assigned'],
] as const)(
  'getEffectiveStatus of %s with expiresAt=1000 at nowMs=%i is %s',
  (status, nowMs, expectedStatus) => {
    expect(getEffectiveStatus({status, expiresAt: 1000}, nowMs)).toBe(
      expectedStatus,
    );
  },
);

it.each([
  ['open', 0, null],
  ['assigned', 0, 'arrived'],
  ['driver_arriving', 0, 'picked_up'],
  ['in_progress', 1, 'next_stop'],
  ['in_progress', 2, 'delivered'],
  ['delivered', 3, null],
] as const)(
  'getNextDriverAction in %s with %i of 3 stops done is %s',
  (status, doneCount, expectedAction) => {
    const stops = [1, 2, 3].map(
      seq => ({seq, doneAt: seq <= doneCount ? 1000 : null}) as Stop,
    );

    expect(getNextDriverAction({status, stops})).toBe(expectedAction);
  },
);

it.each([
  ['delivered', null, 604_800_000, null],
  ['delivered', null, 604_800_001, 'RATING_WINDOW_CLOSED'],
  ['delivered', 4, 0, 'ALREADY_RATED'],
  ['cancelled', null, 0, 'ORDER_NOT_DELIVERED'],
] as const)(
  'findRatingErrorCode in %s with ratingStars=%s after %i ms is %s',
  (status, ratingStars, nowMs, expectedErrorCode) => {
    expect(
      findRatingErrorCode({status, ratingStars, finishedAt: 0}, nowMs),
    ).toBe(expectedErrorCode);
  },
);

it.each([
  [59_999, false],
  [60_000, true],
])('isLocationDelayed after %i ms is %s', (nowMs, expected) => {
  expect(
    isLocationDelayed({lat: 30, lng: 31, heading: null, updatedAt: 0}, nowMs),
  ).toBe(expected);
});

it.each([
  [null, false],
  [300, false],
  [301, true],
])('isOutsideArrivalRadius at %s m is %s', (distanceMeters, expected) => {
  expect(isOutsideArrivalRadius(distanceMeters)).toBe(expected);
});

it.each([
  [{lat: 30.044, lng: 31}, 4898, true],
  [{lat: 30.046, lng: 31}, 5121, false],
  [{lat: 30, lng: 31.051}, 4917, true],
  [{lat: 30, lng: 31.053}, 5109, false],
])(
  '%j is %i m from 30, 31, so its presence in the 5 km bounding box is %s',
  (point, expectedMeters, expected) => {
    const center = {lat: 30, lng: 31};

    expect(calculateDistanceMeters(center, point)).toBe(expectedMeters);
    expect(isInsideBoundingBox(point, calculateBoundingBox(center, 5000))).toBe(
      expected,
    );
  },
);

it('convertTimestampsToMillis converts timestamps at any depth', () => {
  const timestamp = {toMillis: () => 1000};

  expect(
    convertTimestampsToMillis({
      id: 'a',
      createdAt: timestamp,
      stops: [{doneAt: timestamp}, {doneAt: null}],
    }),
  ).toEqual({
    id: 'a',
    createdAt: 1000,
    stops: [{doneAt: 1000}, {doneAt: null}],
  });
});
