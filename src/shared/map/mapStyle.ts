import type {StyleSpecification} from '@maplibre/maplibre-react-native';
import type {Language} from '@domain/user';
import {createGroundLayers} from './groundLayers';
import {createLabelLayers} from './labelLayers';
import {DARK_MAP_COLORS, LIGHT_MAP_COLORS} from './mapColors';
import {MIN_ZOOM, TILE_SOURCE_ID} from './mapConstants';
import {MAP_METADATA} from './mapMetadata';
import {createRoadLayers} from './roadLayers';

interface MapStyleOptions {
  /** URL of the directory that contains `tiles` and `glyphs`, with no trailing slash. */
  assetsUrl: string;
  labelLanguage: Language;
  isDarkTheme: boolean;
}

/** Creates a MapLibre style for tiles in the Protomaps basemap schema. */
export function createMapStyle({
  assetsUrl,
  labelLanguage,
  isDarkTheme,
}: MapStyleOptions): StyleSpecification {
  const colors = isDarkTheme ? DARK_MAP_COLORS : LIGHT_MAP_COLORS;
  const {west, south, east, north} = MAP_METADATA.bounds;
  return {
    version: 8,
    glyphs: `${assetsUrl}/glyphs/{fontstack}/{range}.pbf`,
    sources: {
      [TILE_SOURCE_ID]: {
        type: 'vector',
        tiles: [`${assetsUrl}/tiles/{z}/{x}/{y}.pbf`],
        bounds: [west, south, east, north],
        minzoom: MIN_ZOOM,
        maxzoom: MAP_METADATA.maxTileZoom,
      },
    },
    layers: [
      ...createGroundLayers(colors),
      ...createRoadLayers(colors),
      ...createLabelLayers(colors, labelLanguage),
    ],
  };
}
