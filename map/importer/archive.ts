import fs from 'node:fs';
import {PMTiles, TileType, type Header} from 'pmtiles';
import {MIN_ZOOM} from '@/shared/map/mapConstants';
import type {MapMetadata} from '@/shared/map/mapMetadata';
import type {MapData} from '../output';

const MAGIC_NUMBER = 'PMTiles';
const HEADER_LENGTH = 127;
const REQUIRED_LAYERS = ['earth', 'roads', 'places'];
const MAX_TILE_ZOOM = 15;
/** Greater Cairo spans about 0.9° by 0.5°. Every tile inside the bounds ships in the app. */
const MAX_SPAN_DEGREES = 2;

interface ArchiveMetadata {
  attribution?: string;
  vector_layers?: {id: string}[];
}

export type Archive = Omit<MapData, 'places'>;

function validateHeader(header: Header, fileSize: number): void {
  if (header.tileType !== TileType.Mvt) {
    throw new Error(
      `tileType=${TileType[header.tileType]}, expected vector tiles (Mvt)`,
    );
  }
  const expectedSize = header.tileDataOffset + (header.tileDataLength ?? 0);
  if (fileSize < expectedSize) {
    throw new Error(
      `the archive is truncated: size=${fileSize} bytes, expected ${expectedSize}`,
    );
  }
  if (header.minZoom > MIN_ZOOM || header.maxZoom < MIN_ZOOM) {
    throw new Error(
      `zoom levels ${header.minZoom} to ${header.maxZoom} do not include zoom ${MIN_ZOOM}`,
    );
  }
  const span = Math.max(
    header.maxLon - header.minLon,
    header.maxLat - header.minLat,
  );
  if (span > MAX_SPAN_DEGREES) {
    throw new Error(
      `the bounds span ${span.toFixed(1)} degrees, expected at most ${MAX_SPAN_DEGREES}: extract one city`,
    );
  }
}

function validateLayers({vector_layers: layers = []}: ArchiveMetadata): void {
  const missingLayers = REQUIRED_LAYERS.filter(
    id => !layers.some(layer => layer.id === id),
  );
  if (missingLayers.length > 0) {
    throw new Error(
      `not a Protomaps basemap: missing layers ${missingLayers.join(', ')}`,
    );
  }
}

function convertHtmlToText(html: string): string {
  return html
    .replace(/<[^>]*>/g, '')
    .replaceAll('&copy;', '©')
    .trim();
}

export async function openArchive(filePath: string): Promise<Archive> {
  if (!fs.statSync(filePath).isFile()) {
    throw new Error('not a file');
  }
  const file = await fs.openAsBlob(filePath);
  const magicNumber = await file.slice(0, MAGIC_NUMBER.length).text();
  if (magicNumber !== MAGIC_NUMBER || file.size < HEADER_LENGTH) {
    throw new Error('not a PMTiles archive');
  }
  const archive = new PMTiles({
    getKey: () => filePath,
    getBytes: async (offset, length) => ({
      data: await file.slice(offset, offset + length).arrayBuffer(),
    }),
  });
  const header = await archive.getHeader();
  validateHeader(header, file.size);
  const archiveMetadata = (await archive.getMetadata()) as ArchiveMetadata;
  validateLayers(archiveMetadata);

  const {minLat: south, minLon: west, maxLat: north, maxLon: east} = header;
  const metadata: MapMetadata = {
    source: 'import',
    bounds: {south, west, north, east},
    center: {lat: (south + north) / 2, lng: (west + east) / 2},
    maxTileZoom: Math.min(header.maxZoom, MAX_TILE_ZOOM),
    attribution: convertHtmlToText(archiveMetadata.attribution ?? '') || null,
  };
  return {
    metadata,
    async readTile({z, x, y}) {
      const tile = await archive.getZxy(z, x, y);
      return tile ? new Uint8Array(tile.data) : new Uint8Array();
    },
  };
}
