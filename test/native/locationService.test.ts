import notifee from '@notifee/react-native';
import {DeviceEventEmitter, NativeModules, Platform} from 'react-native';
import {requestMultiple} from 'react-native-permissions';
import {createLocationService} from '@/native/location/locationService';

jest.mock('@notifee/react-native', () =>
  jest.requireActual('@notifee/react-native/jest-mock'),
);
jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  watchPosition: jest.fn(),
}));

const TEXT = {title: 'Online', body: 'Sharing', channelName: 'Location'};

beforeEach(() => jest.clearAllMocks());

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  it.each([
    ['approximate', 'granted'],
    ['precise', 'undetermined'],
  ])(
    'when the user allows approximate location, %s accuracy is %s',
    async (accuracy, expectedStatus) => {
      (requestMultiple as jest.Mock).mockResolvedValueOnce({
        'android.permission.ACCESS_COARSE_LOCATION': 'granted',
        'android.permission.ACCESS_FINE_LOCATION': 'denied',
      });

      expect(await createLocationService().requestPermission(accuracy)).toBe(
        expectedStatus,
      );
    },
  );

  it('starts a foreground service of type location', async () => {
    await createLocationService().startBackgroundUpdates(TEXT);

    expect(
      jest.mocked(notifee.displayNotification).mock.lastCall,
    ).toMatchObject([
      {
        title: 'Online',
        android: {asForegroundService: true, foregroundServiceTypes: [8]},
      },
    ]);
  });

  it('runs a stop only after the pending start', async () => {
    const operations: string[] = [];
    (notifee.displayNotification as jest.Mock).mockImplementationOnce(() =>
      operations.push('start'),
    );
    (notifee.stopForegroundService as jest.Mock).mockImplementationOnce(() =>
      operations.push('stop'),
    );
    const service = createLocationService();
    service.startBackgroundUpdates(TEXT);

    await service.stopBackgroundUpdates();

    expect(operations).toEqual(['start', 'stop']);
  });

  it('finishes the headless task on stop', async () => {
    const service = createLocationService();
    const [runTask] = jest.mocked(notifee.registerForegroundService).mock
      .lastCall;
    const task = runTask({});

    await service.stopBackgroundUpdates();

    await expect(task).resolves.toBeUndefined();
  });
});

describe('on iOS', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    NativeModules.BackgroundLocation = {
      addListener: jest.fn(),
      removeListeners: jest.fn(),
      stopUpdates: jest.fn(),
    };
  });

  it('passes a background fix to the position subscribers', () => {
    const onPosition = jest.fn();
    createLocationService().watchPosition(onPosition, jest.fn());

    DeviceEventEmitter.emit('backgroundLocationDidChange', {
      latitude: 30.04,
      longitude: 31.23,
      heading: 90,
      speed: 8,
    });

    expect(onPosition).toHaveBeenCalledWith({
      lat: 30.04,
      lng: 31.23,
      heading: 90,
    });
  });

  it('stops the native background updates', async () => {
    await createLocationService().stopBackgroundUpdates();

    expect(NativeModules.BackgroundLocation.stopUpdates).toHaveBeenCalledTimes(
      1,
    );
  });
});
