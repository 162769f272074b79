import type {Coordinates} from '@domain/geo';
import places from '@map/places.json';
import type {Place} from './place';
import {createPlaceIndex, type PlaceIndex} from './placeIndex';

let bundledIndex: PlaceIndex | undefined;

/** Built on first use, so that it does not delay the app's start. */
function getBundledIndex(): PlaceIndex {
  bundledIndex ??= createPlaceIndex(places as Place[]);
  return bundledIndex;
}

export function searchPlaces(query: string, origin: Coordinates): Place[] {
  return getBundledIndex().searchPlaces(query, origin);
}

export function findNearestPlace(position: Coordinates): Place | null {
  return getBundledIndex().findNearestPlace(position);
}
