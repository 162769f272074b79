import type {LayerSpecification} from '@maplibre/maplibre-react-native';
import type {MapColors} from './mapColors';
import {TILE_SOURCE_ID} from './mapConstants';

const CAMPUS_KINDS = [
  'aerodrome',
  'cemetery',
  'college',
  'hospital',
  'pedestrian',
  'school',
  'university',
];
const PARK_KINDS = [
  'forest',
  'garden',
  'golf_course',
  'grass',
  'nature_reserve',
  'park',
  'pitch',
  'recreation_ground',
  'wood',
  'zoo',
];

function createPolygonLayer(
  sourceLayer: string,
  color: string,
): LayerSpecification {
  return {
    id: sourceLayer,
    type: 'fill',
    source: TILE_SOURCE_ID,
    'source-layer': sourceLayer,
    filter: ['==', '$type', 'Polygon'],
    paint: {'fill-color': color},
  };
}

function createLanduseLayer(
  id: string,
  kinds: string[],
  color: string,
): LayerSpecification {
  return {
    id,
    type: 'fill',
    source: TILE_SOURCE_ID,
    'source-layer': 'landuse',
    filter: ['in', ['get', 'kind'], ['literal', kinds]],
    paint: {'fill-color': color},
  };
}

export function createGroundLayers(colors: MapColors): LayerSpecification[] {
  return [
    {
      id: 'background',
      type: 'background',
      paint: {'background-color': colors.desert},
    },
    createPolygonLayer('earth', colors.land),
    createLanduseLayer('farmland', ['farmland'], colors.farmland),
    createLanduseLayer('residential', ['residential'], colors.land),
    createLanduseLayer('campuses', CAMPUS_KINDS, colors.campus),
    createLanduseLayer('parks', PARK_KINDS, colors.park),
    createPolygonLayer('water', colors.water),
    {...createPolygonLayer('buildings', colors.building), minzoom: 13},
  ];
}
