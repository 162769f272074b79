import type {Feature, Point} from 'geojson';
import type {Place} from '@/entities/place/model/place';
import {KINDS_BY_CATEGORY} from '../placeKinds';
import type {PlaceProperties} from './sources';

type PlaceFeature = Feature<Point, PlaceProperties>;

function createPlace({properties, geometry}: PlaceFeature): Place {
  const [lng, lat] = geometry.coordinates as [number, number];
  return {
    id: properties.id,
    name: {en: properties['name:en'], ar: properties['name:ar']},
    district: {en: properties['district:en'], ar: properties['district:ar']},
    category: properties.category,
    lat,
    lng,
  };
}

function createLabelFeature({properties, ...feature}: PlaceFeature): Feature {
  return {
    ...feature,
    properties: {
      kind: properties.kind ?? KINDS_BY_CATEGORY[properties.category][0],
      'name:en': properties['name:en'],
      'name:ar': properties['name:ar'],
      min_zoom: properties.min_zoom,
    },
  };
}

function isDistrict(place: PlaceFeature): boolean {
  return place.properties.category === 'district';
}

export function createPlaces(features: PlaceFeature[]): Place[] {
  return features
    .filter(place => place.properties.kind !== 'locality')
    .map(createPlace);
}

/** Returns the features of the `places` and `pois` tile layers. */
export function createLabelFeatures(
  features: PlaceFeature[],
): Record<'places' | 'pois', Feature[]> {
  const labelledPlaces = features.filter(
    place => place.properties.min_zoom !== undefined,
  );
  return {
    places: labelledPlaces.filter(isDistrict).map(createLabelFeature),
    pois: labelledPlaces
      .filter(place => !isDistrict(place))
      .map(createLabelFeature),
  };
}
