import {getBoundsOfDistance, getDistance, getPathLength} from 'geolib';

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface BoundingBox {
  south: number;
  west: number;
  north: number;
  east: number;
}

export function calculateDistanceMeters(
  from: Coordinates,
  to: Coordinates,
): number {
  return getDistance(from, to);
}

/** Sum of the straight-line distances between consecutive points. */
export function calculatePathMeters(points: Coordinates[]): number {
  return getPathLength(points);
}

export function calculateBoundingBox(
  center: Coordinates,
  radiusMeters: number,
): BoundingBox {
  const corners = getBoundsOfDistance(center, radiusMeters);
  const latitudes = corners.map(corner => corner.latitude);
  const longitudes = corners.map(corner => corner.longitude);
  return {
    south: Math.min(...latitudes),
    west: Math.min(...longitudes),
    north: Math.max(...latitudes),
    east: Math.max(...longitudes),
  };
}

export function isInsideBoundingBox(
  {lat, lng}: Coordinates,
  box: BoundingBox,
): boolean {
  return (
    lat >= box.south && lat <= box.north && lng >= box.west && lng <= box.east
  );
}
