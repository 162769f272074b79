import {
  booleanIntersects,
  booleanPointInPolygon,
  lineIntersect,
} from '@turf/turf';
import type {Feature, Polygon} from 'geojson';
import {readOverviewSources} from '../../map/overview/sources';
import {KINDS_BY_CATEGORY} from '../../map/placeKinds';

const ARABIC_NAME_PATTERN = /^[\u0621-\u064A0-9 ]+$/;
const ENGLISH_NAME_PATTERN = /^[\w é'()-]+$/;
/** About 5 m. */
const JUNCTION_TOLERANCE_DEGREES = 0.00005;

const sources = readOverviewSources();
const roads = sources.roads.features;
const places = sources.places.features;
const nile = sources.water.features.find(
  ({geometry}) => geometry.type === 'Polygon',
) as Feature<Polygon>;

type Road = (typeof roads)[number];

function getNames(features: Feature[]) {
  return features.map(feature => feature.properties['name:en']);
}

function findConnectedRoads(start: Road) {
  const roadsByVertex = new Map<string, Road[]>();
  for (const road of roads) {
    for (const vertex of road.geometry.coordinates.map(String)) {
      roadsByVertex.set(vertex, [...(roadsByVertex.get(vertex) ?? []), road]);
    }
  }
  const connectedRoads = new Set([start]);
  for (const road of connectedRoads) {
    road.geometry.coordinates
      .flatMap(vertex => roadsByVertex.get(String(vertex)))
      .forEach(adjacentRoad => connectedRoads.add(adjacentRoad));
  }
  return connectedRoads;
}

function hasVertexAt(road: Road, [lng, lat]: number[]) {
  return road.geometry.coordinates.some(
    ([x, y]) => Math.hypot(x - lng, y - lat) < JUNCTION_TOLERANCE_DEGREES,
  );
}

function hasCrossingWithoutJunction(first: Road, second: Road) {
  return lineIntersect(first, second).features.some(
    ({geometry}) =>
      ![first, second].every(road => hasVertexAt(road, geometry.coordinates)),
  );
}

describe('overview roads', () => {
  it('have at least 150 distinct names', () => {
    expect(new Set(getNames(roads)).size).toBeGreaterThanOrEqual(150);
  });

  it('form one network through shared vertices', () => {
    const connectedRoads = findConnectedRoads(roads[0]);

    expect(getNames(roads.filter(road => !connectedRoads.has(road)))).toEqual(
      [],
    );
  });

  it('have a junction wherever two of them cross', () => {
    const invalidPairs = roads.flatMap((road, index) =>
      roads
        .slice(index + 1)
        .filter(other => hasCrossingWithoutJunction(road, other))
        .map(other => getNames([road, other])),
    );

    expect(invalidPairs).toEqual([]);
  });

  it('cross the Nile exactly where they are bridges', () => {
    const crossingRoads = roads.filter(road => booleanIntersects(road, nile));

    expect(getNames(crossingRoads)).toEqual(
      getNames(roads.filter(road => road.properties.is_bridge)),
    );
  });
});

describe('overview places', () => {
  it('number at least 250 without the streets', () => {
    const count = places.filter(
      place => place.properties.category !== 'street',
    ).length;

    expect(count).toBeGreaterThanOrEqual(250);
  });

  it('have unique ids', () => {
    const ids = places.map(place => place.properties.id);

    expect(ids.filter((id, index) => ids.indexOf(id) !== index)).toEqual([]);
  });

  it('have a known category', () => {
    const invalidPlaces = places.filter(
      place => !(place.properties.category in KINDS_BY_CATEGORY),
    );

    expect(getNames(invalidPlaces)).toEqual([]);
  });

  it('are all on land', () => {
    const invalidPlaces = places.filter(place =>
      booleanPointInPolygon(place, nile),
    );

    expect(getNames(invalidPlaces)).toEqual([]);
  });
});

it.each([
  ['road', 'name:en', roads, ENGLISH_NAME_PATTERN],
  ['road', 'name:ar', roads, ARABIC_NAME_PATTERN],
  ['place', 'name:en', places, ENGLISH_NAME_PATTERN],
  ['place', 'name:ar', places, ARABIC_NAME_PATTERN],
  ['place', 'district:en', places, ENGLISH_NAME_PATTERN],
  ['place', 'district:ar', places, ARABIC_NAME_PATTERN],
])(
  'every %s has %s in the script of that language',
  (_, property, features: Feature[], pattern) => {
    const invalidFeatures = features.filter(
      feature => !pattern.test(feature.properties[property] ?? ''),
    );

    expect(getNames(invalidFeatures)).toEqual([]);
  },
);
