import type {MapMetadata} from '@/shared/map/mapMetadata';
import type {MapData} from '../output';
import {createLabelFeatures, createPlaces} from './places';
import {readOverviewSources} from './sources';
import {createTileEncoder} from './tileEncoder';

const OVERVIEW_METADATA: MapMetadata = {
  source: 'overview',
  bounds: {south: 29.78, west: 30.84, north: 30.22, east: 31.7},
  center: {lat: 30.0444, lng: 31.2357},
  maxTileZoom: 13,
  attribution: null,
};

export function readOverviewMap(): MapData {
  const {landuse, water, buildings, roads, railways, places} =
    readOverviewSources();
  const encodeTile = createTileEncoder({
    landuse: landuse.features,
    water: water.features,
    buildings: buildings.features,
    roads: [...roads.features, ...railways.features],
    ...createLabelFeatures(places.features),
  });
  return {
    metadata: OVERVIEW_METADATA,
    places: createPlaces(places.features),
    readTile: async address => encodeTile(address),
  };
}
