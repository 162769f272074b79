import fs from 'node:fs';
import path from 'node:path';
import {polygonSmooth} from '@turf/turf';
import type {
  FeatureCollection,
  Geometry,
  LineString,
  Point,
  Polygon,
} from 'geojson';
import type {PlaceCategory} from '@/entities/place/model/place';
import {PATHS} from '../paths';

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
  /** Marks the label of a whole city, which is too large to be an address. */
  kind?: 'locality';
  /** Zoom level from which the place is labelled. Without it, the place is only searchable. */
  min_zoom?: number;
}

export interface OverviewSources {
  landuse: FeatureCollection<Polygon>;
  water: FeatureCollection;
  buildings: FeatureCollection<Polygon>;
  roads: FeatureCollection<LineString, RoadProperties>;
  railways: FeatureCollection<LineString>;
  places: FeatureCollection<Point, PlaceProperties>;
}

function readSource<G extends Geometry, P>(
  name: string,
): FeatureCollection<G, P> {
  const filePath = path.join(PATHS.sources, `${name}.geojson`);
  return JSON.parse(fs.readFileSync(filePath, 'utf8'));
}

/** The source holds only the control points of the banks. */
function smoothBanks(water: FeatureCollection): FeatureCollection {
  return {
    ...water,
    features: water.features.flatMap(feature => {
      const {geometry} = feature;
      return geometry.type === 'Polygon'
        ? polygonSmooth({...feature, geometry}, {iterations: 3}).features
        : [feature];
    }),
  };
}

export function readOverviewSources(): OverviewSources {
  return {
    landuse: readSource('landuse'),
    water: smoothBanks(readSource('water')),
    buildings: readSource('buildings'),
    roads: readSource('roads'),
    railways: readSource('railways'),
    places: readSource('places'),
  };
}
