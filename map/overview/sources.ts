import fs from 'node:fs';
import path from 'node:path';
import type {
  FeatureCollection,
  Geometry,
  LineString,
  Point,
  Polygon,
} from 'geojson';
import type {PlaceCategory} from '@/entities/place/model/place';
import {MAP_DIRECTORY} from '../paths';

interface NameProperties {
  'name:en': string;
  'name:ar': string;
}

export interface RoadProperties extends NameProperties {
  kind: 'highway' | 'major_road' | 'minor_road';
  is_bridge?: true;
}

export interface PlaceProperties extends NameProperties {
  id: string;
  category: PlaceCategory;
  'district:en': string;
  'district:ar': string;
  /** Overrides the Protomaps `kind` that follows from `category`. */
  kind?: string;
  /** Zoom level from which the place is labelled. Without it, the place is only searchable. */
  min_zoom?: number;
}

export interface OverviewSources {
  landuse: FeatureCollection<Polygon>;
  water: FeatureCollection<Polygon | LineString>;
  roads: FeatureCollection<LineString, RoadProperties>;
  railways: FeatureCollection<LineString>;
  places: FeatureCollection<Point, PlaceProperties>;
}

function readSource<G extends Geometry, P>(
  name: string,
): FeatureCollection<G, P> {
  const filePath = path.join(MAP_DIRECTORY, 'sources', `${name}.geojson`);
  return JSON.parse(fs.readFileSync(filePath, 'utf8'));
}

export function readOverviewSources(): OverviewSources {
  return {
    landuse: readSource('landuse'),
    water: readSource('water'),
    roads: readSource('roads'),
    railways: readSource('railways'),
    places: readSource('places'),
  };
}
