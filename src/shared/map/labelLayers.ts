import type {
  CircleLayerSpecification,
  LayerSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-react-native';
import type {Language} from '@domain/user';
import {LABEL_RULES, type LabelRule} from './labelRules';
import type {MapColors} from './mapColors';
import {MAP_FONTS, MAX_ZOOM, TILE_SOURCE_ID} from './mapConstants';

type FeatureSelector = Pick<
  SymbolLayerSpecification,
  'source' | 'source-layer' | 'minzoom' | 'maxzoom' | 'filter'
>;

function createFeatureSelector(rule: LabelRule): FeatureSelector {
  return {
    source: TILE_SOURCE_ID,
    'source-layer': rule.sourceLayer,
    minzoom: rule.minZoom,
    maxzoom: rule.maxZoom ?? MAX_ZOOM + 1,
    filter: [
      'all',
      ['in', ['get', 'kind'], ['literal', rule.kinds]],
      ['any', ['has', 'name'], ['has', 'name:en']],
      ['>=', ['zoom'], ['coalesce', ['get', 'min_zoom'], 0]],
    ],
  };
}

function createDotLayer(
  rule: LabelRule,
  color: string,
  strokeColor: string,
): CircleLayerSpecification {
  return {
    ...createFeatureSelector(rule),
    id: `${rule.id}-dots`,
    type: 'circle',
    paint: {
      'circle-radius': 3.2,
      'circle-color': color,
      'circle-stroke-width': 1.4,
      'circle-stroke-color': strokeColor,
    },
  };
}

function createLabelLayer(
  rule: LabelRule,
  colors: MapColors,
  language: Language,
): SymbolLayerSpecification {
  return {
    ...createFeatureSelector(rule),
    id: rule.id,
    type: 'symbol',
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
  return [
    ...LABEL_RULES.flatMap(rule =>
      rule.dotColor
        ? createDotLayer(rule, colors[rule.dotColor], colors.labelHalo)
        : [],
    ),
    ...LABEL_RULES.map(rule => createLabelLayer(rule, colors, language)),
  ];
}
