import fs from 'node:fs';
import path from 'node:path';
import type {Place} from '@/entities/place/model/place';
import {MIN_ZOOM} from '@/shared/map/mapConstants';
import type {MapMetadata} from '@/shared/map/mapMetadata';
import {PATHS} from './paths';
import {iterateTiles, type TileAddress} from './tileGrid';

export interface MapData {
  metadata: MapMetadata;
  places: Place[];
  /** Returns an uncompressed vector tile, because MapLibre Native does not decompress assets. */
  readTile(address: TileAddress): Promise<Uint8Array>;
}

export function writeFile(filePath: string, data: string | Uint8Array): void {
  fs.mkdirSync(path.dirname(filePath), {recursive: true});
  fs.writeFileSync(filePath, data);
}

export function hasImportedMap(): boolean {
  if (!fs.existsSync(PATHS.metadata) || !fs.existsSync(PATHS.tiles)) {
    return false;
  }
  const metadata: MapMetadata = JSON.parse(
    fs.readFileSync(PATHS.metadata, 'utf8'),
  );
  return metadata.source === 'import';
}

/** Replaces the map in `outputDirectory`, but only after every tile has been read. */
export async function writeMap({
  metadata,
  places,
  readTile,
}: MapData): Promise<void> {
  fs.rmSync(PATHS.stagedTiles, {recursive: true, force: true});
  for (const address of iterateTiles(
    metadata.bounds,
    MIN_ZOOM,
    metadata.maxTileZoom,
  )) {
    const {z, x, y} = address;
    writeFile(
      path.join(PATHS.stagedTiles, `${z}/${x}/${y}.pbf`),
      await readTile(address),
    );
  }
  fs.rmSync(PATHS.tiles, {recursive: true, force: true});
  fs.mkdirSync(path.dirname(PATHS.tiles), {recursive: true});
  fs.renameSync(PATHS.stagedTiles, PATHS.tiles);
  writeFile(PATHS.places, JSON.stringify(places));
  writeFile(PATHS.metadata, JSON.stringify(metadata));
}
