import type {LineLayerSpecification} from '@maplibre/maplibre-react-native';
import type {MapColors} from './mapColors';
import {TILE_SOURCE_ID} from './mapConstants';

/** Line widths in points at zoom 10, 13, 15 and 18. */
const ROAD_WIDTHS = {
  minor_road: [0.8, 2.3, 5.5, 20],
  major_road: [1.4, 4, 9, 30],
  highway: [2, 5.2, 11, 34],
} as const;
const CASING_WIDTH = 1.5;
const MINOR_ROAD_MIN_ZOOM = 11.5;

type RoadKind = keyof typeof ROAD_WIDTHS;

const ROAD_SOURCE = {
  type: 'line',
  source: TILE_SOURCE_ID,
  'source-layer': 'roads',
} as const;

function createRoadLayer(
  kind: RoadKind,
  part: 'casing' | 'fill',
  color: string,
): LineLayerSpecification {
  const [width10, width13, width15, width18] = ROAD_WIDTHS[kind];
  const extraWidth = part === 'casing' ? CASING_WIDTH : 0;
  return {
    ...ROAD_SOURCE,
    id: `${kind}-${part}`,
    minzoom: kind === 'minor_road' ? MINOR_ROAD_MIN_ZOOM : 0,
    filter: ['==', ['get', 'kind'], kind],
    layout: {'line-cap': 'round', 'line-join': 'round'},
    paint: {
      'line-color': color,
      'line-width': [
        'interpolate',
        ['exponential', 1.4],
        ['zoom'],
        10,
        width10 + extraWidth,
        13,
        width13 + extraWidth,
        15,
        width15 + extraWidth,
        18,
        width18 + extraWidth,
      ],
    },
  };
}

export function createRoadLayers(colors: MapColors): LineLayerSpecification[] {
  return [
    {
      ...ROAD_SOURCE,
      id: 'railways',
      minzoom: 11,
      filter: ['==', ['get', 'kind_detail'], 'rail'],
      paint: {'line-color': colors.railway, 'line-width': 1.2},
    },
    {
      ...ROAD_SOURCE,
      id: 'metro-lines',
      minzoom: 10,
      filter: ['==', ['get', 'kind_detail'], 'subway'],
      layout: {'line-join': 'round'},
      paint: {
        'line-color': colors.metro,
        'line-opacity': 0.5,
        'line-width': 1.2,
      },
    },
    createRoadLayer('minor_road', 'casing', colors.roadCasing),
    createRoadLayer('major_road', 'casing', colors.majorRoadCasing),
    createRoadLayer('minor_road', 'fill', colors.road),
    createRoadLayer('major_road', 'fill', colors.road),
    createRoadLayer('highway', 'casing', colors.highwayCasing),
    createRoadLayer('highway', 'fill', colors.highway),
  ];
}
