import type {Feature, Point} from 'geojson';
import type {Place} from '@/entities/place/model/place';
import type {MapMetadata} from '@/shared/map/mapMetadata';
import type {MapData} from '../output';
import {KINDS_BY_CATEGORY} from '../placeKinds';
import {createTileEncoder} from '../tileEncoder';
import {readOverviewSources, type PlaceProperties} from './sources';

const OVERVIEW_METADATA: MapMetadata = {
  source: 'overview',
  bounds: {south: 29.78, west: 30.84, north: 30.22, east: 31.7},
  center: {lat: 30.0444, lng: 31.2357},
  maxTileZoom: 13,
  attribution: null,
};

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

export function readOverviewMap(): MapData {
  const {landuse, water, roads, railways, places} = readOverviewSources();
  const labelledPlaces = places.features.filter(
    place => place.properties.min_zoom !== undefined,
  );
  const encodeTile = createTileEncoder({
    landuse: landuse.features,
    water: water.features,
    roads: [...roads.features, ...railways.features],
    places: labelledPlaces.filter(isDistrict).map(createLabelFeature),
    pois: labelledPlaces
      .filter(place => !isDistrict(place))
      .map(createLabelFeature),
  });
  return {
    metadata: OVERVIEW_METADATA,
    places: places.features.map(createPlace),
    readTile: async address => encodeTile(address),
  };
}
