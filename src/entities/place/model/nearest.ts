import type {Coordinates} from '@domain/geo';

const METERS_PER_DEGREE = 111_320;

/** Equirectangular approximation: accurate within a city, and cheap enough to run on every place. */
export function estimateDistanceMeters(
  from: Coordinates,
  to: Coordinates,
): number {
  const deltaY = to.lat - from.lat;
  const deltaX = (to.lng - from.lng) * Math.cos((from.lat * Math.PI) / 180);
  return Math.sqrt(deltaX * deltaX + deltaY * deltaY) * METERS_PER_DEGREE;
}

export function findNearest<T extends Coordinates>(
  candidates: T[],
  position: Coordinates,
  maxDistanceMeters = Infinity,
): T | null {
  let nearest: T | null = null;
  let minDistance = maxDistanceMeters;
  for (const candidate of candidates) {
    const distance = estimateDistanceMeters(position, candidate);
    if (distance < minDistance) {
      nearest = candidate;
      minDistance = distance;
    }
  }
  return nearest;
}
