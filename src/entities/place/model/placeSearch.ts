import type {Coordinates} from '@domain/geo';
import places from '@map/places.json';
import {findNearest} from './nearest';
import type {Place} from './place';
import {createPlaceIndex, type PlaceIndex} from './placeIndex';

const BUNDLED_PLACES = places as Place[];
const MAX_NEAREST_PLACE_METERS = 3000;

let bundledIndex: PlaceIndex | undefined;

/** Built on first use, so that it does not delay the app's start. */
function getBundledIndex(): PlaceIndex {
  bundledIndex ??= createPlaceIndex(BUNDLED_PLACES);
  return bundledIndex;
}

export function searchPlaces(query: string, origin: Coordinates): Place[] {
  return getBundledIndex().searchPlaces(query, origin);
}

/** Returns null when no place is within `MAX_NEAREST_PLACE_METERS` of `position`. */
export function findNearestPlace(position: Coordinates): Place | null {
  return findNearest(BUNDLED_PLACES, position, MAX_NEAREST_PLACE_METERS);
}
