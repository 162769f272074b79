import Geolocation, {
  type GeolocationError,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import {
  createPositionWatcher,
  type Fix,
} from '@/native/location/positionWatcher';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  watchPosition: jest.fn(() => 1000),
  clearWatch: jest.fn(),
}));

const {watchPosition, clearWatch} = jest.mocked(Geolocation);

function emitFix(overrides: Partial<Fix> = {}) {
  const [onSuccess] = watchPosition.mock.lastCall;
  const coords = {
    latitude: 30.04,
    longitude: 31.23,
    heading: 0,
    speed: 0,
    ...overrides,
  };
  onSuccess({coords} as GeolocationResponse);
}

function emitError() {
  const [, onError] = watchPosition.mock.lastCall;
  onError({code: 2} as GeolocationError);
}

function addSubscriber(watcher = createPositionWatcher()) {
  const onPosition = jest.fn();
  const onUnavailable = jest.fn();
  const unsubscribe = watcher.watchPosition(onPosition, onUnavailable);
  return {watcher, onPosition, onUnavailable, unsubscribe};
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

describe('watchPosition', () => {
  it.each([
    [
      {heading: 90, speed: 8},
      {lat: 30.04, lng: 31.23, heading: 90},
    ],
    [
      {heading: 0, speed: 0},
      {lat: 30.04, lng: 31.23},
    ],
    [
      {heading: -1, speed: -1},
      {lat: 30.04, lng: 31.23},
    ],
  ])('converts a fix with %j to %j', (fix, expectedPosition) => {
    const {onPosition} = addSubscriber();

    emitFix(fix);

    expect(onPosition.mock.calls).toStrictEqual([[expectedPosition]]);
  });

  it('gives a later subscriber the last position at once', () => {
    const {watcher} = addSubscriber();
    emitFix();

    const {onPosition} = addSubscriber(watcher);

    expect(onPosition).toHaveBeenCalledWith({lat: 30.04, lng: 31.23});
  });

  it('shares one native watch between subscribers', () => {
    addSubscriber(addSubscriber().watcher);

    expect(watchPosition).toHaveBeenCalledTimes(1);
  });

  it('reports an error to the subscriber', () => {
    const {onUnavailable} = addSubscriber();

    emitError();

    expect(onUnavailable).toHaveBeenCalledTimes(1);
  });

  it('restarts the native watch when no fix follows an error', () => {
    addSubscriber();
    emitError();

    jest.runOnlyPendingTimers();

    expect(watchPosition).toHaveBeenCalledTimes(2);
  });

  it('clears the native watch when the last subscriber leaves', () => {
    addSubscriber().unsubscribe();

    expect(clearWatch).toHaveBeenCalledWith(1000);
  });

  it('does not restart the native watch after the last subscriber leaves', () => {
    const {unsubscribe} = addSubscriber();
    emitError();
    unsubscribe();

    jest.runOnlyPendingTimers();

    expect(watchPosition).toHaveBeenCalledTimes(1);
  });
});
