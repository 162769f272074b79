import type {
  FilterSpecification,
  LayerSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-react-native';
import type {Language} from '@domain/user';
import type {MapColors} from './mapColors';
import {MAP_FONTS, MAX_ZOOM, TILE_SOURCE_ID} from './mapConstants';

type LabelLayout = SymbolLayerSpecification['layout'];

interface LabelRule {
  id: string;
  sourceLayer: string;
  kinds: string[];
  color: keyof MapColors;
  minZoom: number;
  maxZoom?: number;
  layout: LabelLayout;
}

const LINE_LAYOUT: LabelLayout = {
  'symbol-placement': 'line',
  'symbol-spacing': 360,
  'text-size': ['interpolate', ['linear'], ['zoom'], 13, 10, 17, 13],
  'text-max-angle': 30,
  'text-padding': 6,
};
const POINT_LAYOUT: LabelLayout = {
  'text-size': 11,
  'text-max-width': 7,
  'text-padding': 14,
};
const DISTRICT_LAYOUT: LabelLayout = {
  'text-font': [MAP_FONTS.medium],
  'text-size': ['interpolate', ['linear'], ['zoom'], 10, 11, 15, 15],
  'text-max-width': 7,
  'text-padding': 10,
};

/** In ascending priority: where two labels collide, the later rule's label is drawn. */
const LABEL_RULES: LabelRule[] = [
  {
    id: 'minor-road-labels',
    sourceLayer: 'roads',
    kinds: ['minor_road'],
    color: 'label',
    minZoom: 14.5,
    layout: LINE_LAYOUT,
  },
  {
    id: 'major-road-labels',
    sourceLayer: 'roads',
    kinds: ['highway', 'major_road'],
    color: 'label',
    minZoom: 13,
    layout: LINE_LAYOUT,
  },
  {
    id: 'river-labels',
    sourceLayer: 'water',
    kinds: ['river'],
    color: 'waterLabel',
    minZoom: 12,
    layout: {...LINE_LAYOUT, 'text-size': 12},
  },
  {
    id: 'station-labels',
    sourceLayer: 'pois',
    kinds: ['station'],
    color: 'transitLabel',
    minZoom: 13,
    layout: POINT_LAYOUT,
  },
  {
    id: 'park-labels',
    sourceLayer: 'pois',
    kinds: ['garden', 'park', 'sports_centre', 'zoo'],
    color: 'parkLabel',
    minZoom: 12,
    layout: POINT_LAYOUT,
  },
  {
    id: 'landmark-labels',
    sourceLayer: 'pois',
    kinds: [
      'aerodrome',
      'attraction',
      'hospital',
      'hotel',
      'mall',
      'museum',
      'place_of_worship',
      'square',
      'stadium',
      'university',
    ],
    color: 'label',
    minZoom: 10,
    layout: POINT_LAYOUT,
  },
  {
    id: 'district-labels',
    sourceLayer: 'places',
    kinds: ['macrohood', 'neighbourhood'],
    color: 'districtLabel',
    minZoom: 9,
    maxZoom: 16,
    layout: DISTRICT_LAYOUT,
  },
  {
    id: 'city-labels',
    sourceLayer: 'places',
    kinds: ['locality'],
    color: 'districtLabel',
    minZoom: 0,
    maxZoom: 12,
    layout: {...DISTRICT_LAYOUT, 'text-size': 15},
  },
];

function createLabelLayer(
  rule: LabelRule,
  colors: MapColors,
  language: Language,
): SymbolLayerSpecification {
  const filter: FilterSpecification = [
    'all',
    ['in', ['get', 'kind'], ['literal', rule.kinds]],
    ['>=', ['zoom'], ['coalesce', ['get', 'min_zoom'], 0]],
  ];
  return {
    id: rule.id,
    type: 'symbol',
    source: TILE_SOURCE_ID,
    'source-layer': rule.sourceLayer,
    minzoom: rule.minZoom,
    maxzoom: rule.maxZoom ?? MAX_ZOOM + 1,
    filter,
    layout: {
      'text-field': ['coalesce', ['get', `name:${language}`], ['get', 'name']],
      'text-font': [MAP_FONTS.regular],
      'symbol-sort-key': ['coalesce', ['get', 'min_zoom'], 0],
      ...rule.layout,
    },
    paint: {
      'text-color': colors[rule.color],
      'text-halo-color':
        rule.sourceLayer === 'water' ? colors.water : colors.labelHalo,
      'text-halo-width': 1.2,
    },
  };
}

export function createLabelLayers(
  colors: MapColors,
  language: Language,
): LayerSpecification[] {
  return LABEL_RULES.map(rule => createLabelLayer(rule, colors, language));
}
