import type {LineLayerSpecification} from '@maplibre/maplibre-react-native';
import type {Feature, FeatureCollection} from 'geojson';
import type {Coordinates} from '@domain/geo';
import {toLngLat} from './cameraGeometry';

export const DOTTED_LINE_SOURCE_ID = 'dotted-line';

export function createDottedLineData(points: Coordinates[]): FeatureCollection {
  const line: Feature = {
    type: 'Feature',
    properties: {},
    geometry: {type: 'LineString', coordinates: points.map(toLngLat)},
  };
  return {type: 'FeatureCollection', features: points.length < 2 ? [] : [line]};
}

export function createDottedLineLayer(color: string): LineLayerSpecification {
  return {
    id: 'dotted-line',
    type: 'line',
    source: DOTTED_LINE_SOURCE_ID,
    layout: {'line-cap': 'round', 'line-join': 'round'},
    // A dash of almost zero length with round caps is drawn as a dot.
    paint: {
      'line-color': color,
      'line-width': 3.5,
      'line-dasharray': [0.01, 1.8],
    },
  };
}
