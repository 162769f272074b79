import type {BoundingBox} from '@domain/geo';

export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

function calculateTileX(lng: number, zoom: number): number {
  return Math.floor(((lng + 180) / 360) * 2 ** zoom);
}

function calculateTileY(lat: number, zoom: number): number {
  const mercatorY = Math.asinh(Math.tan((lat * Math.PI) / 180));
  return Math.floor(((1 - mercatorY / Math.PI) / 2) * 2 ** zoom);
}

/** Yields every tile that a renderer can request for `bounds`. */
export function* iterateTiles(
  {west, south, east, north}: BoundingBox,
  minZoom: number,
  maxZoom: number,
): Generator<TileAddress> {
  for (let z = minZoom; z <= maxZoom; z++) {
    const maxX = calculateTileX(east, z);
    const maxY = calculateTileY(south, z);
    for (let x = calculateTileX(west, z); x <= maxX; x++) {
      for (let y = calculateTileY(north, z); y <= maxY; y++) {
        yield {z, x, y};
      }
    }
  }
}
