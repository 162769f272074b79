import type {Coordinates} from '@domain/geo';

const SEGMENT_POINT_COUNT = 24;
/** The height of an arc relative to the distance between its ends. */
const ARC_HEIGHT_RATIO = 0.12;

function createArc(from: Coordinates, to: Coordinates): Coordinates[] {
  const latDelta = to.lat - from.lat;
  const lngDelta = to.lng - from.lng;
  return Array.from({length: SEGMENT_POINT_COUNT + 1}, (_, index) => {
    const progress = index / SEGMENT_POINT_COUNT;
    const offset = Math.sin(progress * Math.PI) * ARC_HEIGHT_RATIO;
    return {
      lat: from.lat + latDelta * progress + lngDelta * offset,
      lng: from.lng + lngDelta * progress - latDelta * offset,
    };
  });
}

/** Arcs between consecutive stops. They are curved so that nobody reads them as a route. */
export function createStopLine(stops: Coordinates[]): Coordinates[] {
  return stops.flatMap((stop, index) => {
    const nextStop = stops[index + 1];
    return nextStop ? createArc(stop, nextStop) : [];
  });
}
