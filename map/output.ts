import fs from 'node:fs';
import path from 'node:path';
import type {Place} from '@/entities/place/model/place';
import type {MapMetadata} from '@/shared/map/mapMetadata';
import {getOutputPaths} from './paths';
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

export function hasImportedMap(outputDirectory: string): boolean {
  const paths = getOutputPaths(outputDirectory);
  if (!fs.existsSync(paths.metadata) || !fs.existsSync(paths.tiles)) {
    return false;
  }
  const metadata: MapMetadata = JSON.parse(
    fs.readFileSync(paths.metadata, 'utf8'),
  );
  return metadata.source === 'import';
}

/** Replaces the map in `outputDirectory`, but only after every tile has been read. */
export async function writeMap(
  {metadata, places, readTile}: MapData,
  outputDirectory: string,
): Promise<void> {
  const paths = getOutputPaths(outputDirectory);
  fs.rmSync(paths.stagedTiles, {recursive: true, force: true});
  for (const address of iterateTiles(metadata.bounds, metadata.maxTileZoom)) {
    const {z, x, y} = address;
    writeFile(
      path.join(paths.stagedTiles, `${z}/${x}/${y}.pbf`),
      await readTile(address),
    );
  }
  fs.rmSync(paths.tiles, {recursive: true, force: true});
  fs.mkdirSync(path.dirname(paths.tiles), {recursive: true});
  fs.renameSync(paths.stagedTiles, paths.tiles);
  writeFile(paths.places, JSON.stringify(places));
  writeFile(paths.metadata, JSON.stringify(metadata));
}
