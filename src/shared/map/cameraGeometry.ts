import type {Coordinates} from '@domain/geo';
import type {MapCamera, MapPadding} from '@/shared/services/mapView';
import {MIN_ZOOM} from './mapConstants';

const TILE_SIZE = 512;
const MAX_FIT_ZOOM = 15;
/** Points along each axis that remain inside the padding, however large the padding is. */
const MIN_PADDED_LENGTH = 80;
const RADIANS_PER_DEGREE = Math.PI / 180;

export type LngLat = [lng: number, lat: number];

export interface ViewSize {
  width: number;
  height: number;
}

export interface CameraPosition {
  /** Shown at the centre of the padded area. */
  center: LngLat;
  zoom: number;
}

export function toLngLat({lat, lng}: Coordinates): LngLat {
  return [lng, lat];
}

/** Web Mercator y, in the unit of one degree of longitude. */
function projectLatitude(lat: number): number {
  return Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

function unprojectLatitude(y: number): number {
  return Math.atan(Math.sinh(y * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

function calculatePaddingScale(padding: number, viewLength: number): number {
  const maxPadding = Math.max(0, viewLength - MIN_PADDED_LENGTH);
  return padding > maxPadding ? maxPadding / padding : 1;
}

/** Scales `padding` down to fit `size`, and rounds it because Android reads integers. */
export function clampPadding(
  {top, right, bottom, left}: MapPadding,
  size: ViewSize,
): MapPadding {
  const scaleX = calculatePaddingScale(left + right, size.width);
  const scaleY = calculatePaddingScale(top + bottom, size.height);
  return {
    top: Math.round(top * scaleY),
    right: Math.round(right * scaleX),
    bottom: Math.round(bottom * scaleY),
    left: Math.round(left * scaleX),
  };
}

/** MapLibre Native's own `fitBounds` takes no maximum zoom. */
function fitPoints(
  points: Coordinates[],
  padding: MapPadding,
  size: ViewSize,
): CameraPosition {
  const xValues = points.map(point => point.lng);
  const yValues = points.map(point => projectLatitude(point.lat));
  const [minX, maxX] = [Math.min(...xValues), Math.max(...xValues)];
  const [minY, maxY] = [Math.min(...yValues), Math.max(...yValues)];
  const pointsPerDegree = Math.min(
    (size.width - padding.left - padding.right) / (maxX - minX),
    (size.height - padding.top - padding.bottom) / (maxY - minY),
  );
  const zoom = Math.log2((pointsPerDegree * 360) / TILE_SIZE);
  return {
    center: [(minX + maxX) / 2, unprojectLatitude((minY + maxY) / 2)],
    zoom: Math.max(MIN_ZOOM, Math.min(zoom, MAX_FIT_ZOOM)),
  };
}

/** Returns null for a `fit` camera with no points. `padding` must be clamped to `size`. */
export function calculateCameraPosition(
  camera: MapCamera,
  padding: MapPadding,
  size: ViewSize,
): CameraPosition | null {
  if (camera.kind === 'center') {
    return {center: toLngLat(camera.center), zoom: camera.zoom};
  }
  return camera.points.length > 0
    ? fitPoints(camera.points, padding, size)
    : null;
}
