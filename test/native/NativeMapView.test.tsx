import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {View} from 'react-native';
import {NativeMapView} from '@/native/NativeMapView';
import type {MapViewProps} from '@/shared/services/mapView';

jest.mock('@maplibre/maplibre-react-native', () => ({
  Map: 'Map',
  Camera: 'Camera',
  GeoJSONSource: 'GeoJSONSource',
  Layer: 'Layer',
  Marker: 'Marker',
}));
jest.useFakeTimers();

const PADDING = {top: 0, right: 0, bottom: 300, left: 0};
const DEFAULT_PROPS: MapViewProps = {
  camera: {kind: 'center', center: {lat: 30, lng: 31}, zoom: 14},
  padding: PADDING,
  labelLanguage: 'en',
  markers: [],
  line: [],
};

function getNativeElement(type: string) {
  return screen.root.find(node => node.type === type);
}

function createMarkers(lat: number) {
  return [{id: 'driver', position: {lat, lng: 31}, element: <View />}];
}

function renderLoadedMap(props: Partial<MapViewProps> = {}) {
  const easeTo = jest.fn();
  render(<NativeMapView {...DEFAULT_PROPS} {...props} />, {
    createNodeMock: () => ({easeTo}),
  });
  fireEvent(screen.root, 'layout', {
    nativeEvent: {layout: {width: 390, height: 800}},
  });
  fireEvent(getNativeElement('Map'), 'didFinishLoadingStyle');
  fireEvent(getNativeElement('Map'), 'regionDidChange', {
    nativeEvent: {center: [31.1, 30.1]},
  });
  easeTo.mockClear();
  return {easeTo};
}

function rerenderMap(props: Partial<MapViewProps>) {
  screen.rerender(<NativeMapView {...DEFAULT_PROPS} {...props} />);
}

describe('NativeMapView', () => {
  it.each([
    ['the camera', DEFAULT_PROPS.camera, [31, 30]],
    ['the current centre of a null camera', null, [31.1, 30.1]],
  ])('reapplies %s when the padding changes', (_, camera, center) => {
    const {easeTo} = renderLoadedMap({camera});
    const padding = {...PADDING, bottom: 500};

    rerenderMap({camera, padding});

    expect(easeTo.mock.calls).toMatchObject([[{center, padding}]]);
  });

  it.each([
    ['the camera becomes null', {camera: null}],
    ['the padding is an equal object', {padding: {...PADDING}}],
  ])('does not move when %s', (_, props) => {
    const {easeTo} = renderLoadedMap();

    rerenderMap(props);

    expect(easeTo).not.toHaveBeenCalled();
  });

  it.each([
    [true, 1],
    [false, 0],
  ])(
    'with userInteraction=%s calls onUserPan %i times',
    (userInteraction, expectedCount) => {
      const onUserPan = jest.fn();
      renderLoadedMap({onUserPan});

      fireEvent(getNativeElement('Map'), 'regionWillChange', {
        nativeEvent: {userInteraction},
      });

      expect(onUserPan).toHaveBeenCalledTimes(expectedCount);
    },
  );

  it('reports the centre when a movement ends', () => {
    const onCenterChange = jest.fn();

    renderLoadedMap({onCenterChange});

    expect(onCenterChange).toHaveBeenCalledWith({lat: 30.1, lng: 31.1});
  });

  it.each([
    [0, 30],
    [500, 30.05],
    [1100, 30.1],
  ])(
    '%i ms after a move shows the marker at latitude %d',
    (elapsedMs, expectedLat) => {
      renderLoadedMap({markers: createMarkers(30)});
      rerenderMap({markers: createMarkers(30.1)});

      act(() => jest.advanceTimersByTime(elapsedMs));

      expect(getNativeElement('Marker').props.lngLat[1]).toBeCloseTo(
        expectedLat,
      );
    },
  );
});
