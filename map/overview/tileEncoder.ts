import type {Feature} from 'geojson';
import GeoJSONVT from 'geojson-vt';
import {fromGeojsonVt} from 'vt-pbf';
import type {TileAddress} from '../tileGrid';

/** Returns a function that encodes one vector tile from the features of each named layer. */
export function createTileEncoder(
  featuresByLayer: Record<string, Feature[]>,
): (address: TileAddress) => Uint8Array {
  const layers = Object.entries(featuresByLayer).map(([name, features]) => ({
    name,
    index: new GeoJSONVT({type: 'FeatureCollection', features}, {tolerance: 1}),
  }));
  return ({z, x, y}) => {
    const tileLayers = layers.flatMap(({name, index}) => {
      const tile = index.getTile(z, x, y);
      return tile ? [[name, tile]] : [];
    });
    return fromGeojsonVt(Object.fromEntries(tileLayers), {version: 2});
  };
}
