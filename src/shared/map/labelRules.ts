import type {SymbolLayerSpecification} from '@maplibre/maplibre-react-native';
import type {MapColors} from './mapColors';
import {MAP_FONTS} from './mapConstants';

type LabelLayout = SymbolLayerSpecification['layout'];

export interface LabelRule {
  id: string;
  sourceLayer: string;
  kinds: string[];
  color: keyof MapColors;
  minZoom: number;
  maxZoom?: number;
  layout: LabelLayout;
  /** Colour of a dot on the labelled point. */
  dotColor?: keyof MapColors;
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
  'text-padding': 8,
};
const BELOW_POINT_LAYOUT: LabelLayout = {
  ...POINT_LAYOUT,
  'text-anchor': 'top',
  'text-offset': [0, 0.6],
};
const DISTRICT_LAYOUT: LabelLayout = {
  'text-font': [MAP_FONTS.medium],
  'text-size': ['interpolate', ['linear'], ['zoom'], 10, 11, 15, 15],
  'text-max-width': 7,
  'text-padding': 10,
};

/** In ascending priority: where two labels collide, the later rule's label is drawn. */
export const LABEL_RULES: LabelRule[] = [
  {
    id: 'minor-road-labels',
    sourceLayer: 'roads',
    kinds: ['minor_road'],
    color: 'label',
    minZoom: 14.2,
    layout: LINE_LAYOUT,
  },
  {
    id: 'major-road-labels',
    sourceLayer: 'roads',
    kinds: ['highway', 'major_road'],
    color: 'label',
    minZoom: 12.3,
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
    layout: BELOW_POINT_LAYOUT,
    dotColor: 'metro',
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
      'stadium',
      'university',
    ],
    color: 'label',
    minZoom: 10,
    layout: BELOW_POINT_LAYOUT,
    dotColor: 'landmark',
  },
  {
    id: 'square-labels',
    sourceLayer: 'pois',
    kinds: ['square'],
    color: 'label',
    minZoom: 13,
    layout: {...BELOW_POINT_LAYOUT, 'text-font': [MAP_FONTS.medium]},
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
