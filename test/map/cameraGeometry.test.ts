import {
  calculateCameraPosition,
  clampPadding,
} from '@/shared/map/cameraGeometry';

const SIZE = {width: 512, height: 880};
const NO_PADDING = {top: 0, right: 0, bottom: 0, left: 0};
const ORIGIN = {lat: 0, lng: 0};
/** The width of one tile at zoom 10. */
const TILE_DEGREES = 360 / 1024;

describe('calculateCameraPosition', () => {
  it.each([
    ['the view width', {lat: 0, lng: TILE_DEGREES}, {}, 10],
    ['the padded width', {lat: 0, lng: TILE_DEGREES}, {left: 256}, 9],
    ['the padded height', {lat: TILE_DEGREES, lng: 0}, {bottom: 624}, 9],
    ['the maximum zoom', ORIGIN, {}, 15],
    ['the minimum zoom', {lat: 40, lng: 40}, {}, 8],
  ])('limits a fit by %s', (_, point, padding, expectedZoom) => {
    const {zoom} = calculateCameraPosition(
      {kind: 'fit', points: [ORIGIN, point]},
      {...NO_PADDING, ...padding},
      SIZE,
    );

    expect(zoom).toBeCloseTo(expectedZoom);
  });

  it('centres a fit between its points', () => {
    const points = [
      {lat: 30, lng: 31.2},
      {lat: 30.1, lng: 31.3},
    ];

    const {center} = calculateCameraPosition(
      {kind: 'fit', points},
      NO_PADDING,
      SIZE,
    );

    expect(center).toEqual([
      expect.closeTo(31.25, 3),
      expect.closeTo(30.05, 3),
    ]);
  });

  it('returns null for a fit with no points', () => {
    expect(
      calculateCameraPosition({kind: 'fit', points: []}, NO_PADDING, SIZE),
    ).toBeNull();
  });
});

describe('clampPadding', () => {
  it('scales down only the axis whose padding exceeds the view', () => {
    const padding = {top: 400, right: 16, bottom: 1200, left: 16};

    expect(clampPadding(padding, SIZE)).toEqual({
      top: 200,
      right: 16,
      bottom: 600,
      left: 16,
    });
  });
});
