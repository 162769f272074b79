import type {BoundingBox, Coordinates} from '@domain/geo';
import metadata from '@map/metadata.json';

export interface MapMetadata {
  source: 'overview' | 'import';
  bounds: BoundingBox;
  center: Coordinates;
  /** Highest zoom level that has tile files. The renderer scales those tiles above it. */
  maxTileZoom: number;
  attribution: string | null;
}

export const MAP_METADATA: MapMetadata = metadata;
