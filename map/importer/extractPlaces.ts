import {VectorTile, type VectorTileFeature} from '@mapbox/vector-tile';
import {pointOnFeature} from '@turf/turf';
import {PbfReader} from 'pbf';
import {isInsideBoundingBox} from '@domain/geo';
import {findNearest} from '@/entities/place/model/nearest';
import type {Place} from '@/entities/place/model/place';
import {findCategory} from '../placeKinds';
import {iterateTiles, type TileAddress} from '../tileGrid';
import type {Archive} from './archive';

const PLACE_LAYERS = ['places', 'pois', 'roads'];
/** The list is part of the JavaScript bundle and is indexed on the phone. */
const MAX_PLACE_COUNT = 10_000;
const COORDINATE_DECIMALS = 5;

interface Candidate extends Omit<Place, 'id' | 'district'> {
  /** Lower for a more prominent feature. */
  minZoom: number;
}

function decodeFeatures(tileData: Uint8Array): VectorTileFeature[] {
  const {layers} = new VectorTile(new PbfReader(tileData));
  return PLACE_LAYERS.flatMap(name => layers[name] ?? []).flatMap(layer =>
    Array.from({length: layer.length}, (_, index) => layer.feature(index)),
  );
}

function createCandidate(
  feature: VectorTileFeature,
  {z, x, y}: TileAddress,
): Candidate | null {
  const {properties} = feature;
  const category = findCategory(String(properties.kind));
  if (!category || !properties.name) {
    return null;
  }
  const point = pointOnFeature(feature.toGeoJSON(x, y, z));
  const [lng, lat] = point.geometry.coordinates as [number, number];
  return {
    name: {
      en: String(properties['name:en'] ?? properties.name),
      ar: String(properties['name:ar'] ?? properties.name),
    },
    category,
    lat: Number(lat.toFixed(COORDINATE_DECIMALS)),
    lng: Number(lng.toFixed(COORDINATE_DECIMALS)),
    minZoom: Number(properties.min_zoom ?? z),
  };
}

async function readCandidates({
  metadata: {bounds, maxTileZoom},
  readTile,
}: Archive): Promise<Candidate[]> {
  const candidates: Candidate[] = [];
  for (const address of iterateTiles(bounds, maxTileZoom, maxTileZoom)) {
    for (const feature of decodeFeatures(await readTile(address))) {
      const candidate = createCandidate(feature, address);
      if (candidate && isInsideBoundingBox(candidate, bounds)) {
        candidates.push(candidate);
      }
    }
  }
  return candidates;
}

/** Returns the most prominent named features, one for each name, category and nearest district. */
export async function extractPlaces(archive: Archive): Promise<Place[]> {
  const candidates = await readCandidates(archive);
  const districts = candidates.filter(({category}) => category === 'district');
  candidates.sort((a, b) => a.minZoom - b.minZoom);

  const placesById = new Map<string, Place>();
  for (const {minZoom, ...candidate} of candidates) {
    const district =
      findNearest(
        districts.filter(({name}) => name.en !== candidate.name.en),
        candidate,
      ) ?? candidate;
    const id = `${candidate.category}:${candidate.name.en}:${district.name.en}`;
    if (!placesById.has(id)) {
      placesById.set(id, {id, ...candidate, district: district.name});
    }
  }
  return [...placesById.values()].slice(0, MAX_PLACE_COUNT);
}
