import {screen} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {useBackgroundLocation} from '@/features/driver-location/model/useBackgroundLocation';
import {emitProfile, renderDriverScreen} from '../renderDriverScreen';
import {resumeAppAfter} from '../renderScreen';

function BackgroundLocation() {
  useBackgroundLocation();
  return null;
}

function renderBackgroundLocation(options = {}) {
  return renderDriverScreen(BackgroundLocation, options).services
    .locationService;
}

beforeEach(() => {
  AppState.currentState = 'active';
});

it.each([
  ['starts for an online driver', {}, 1],
  ['does not start while offline', {profile: {online: false}}, 0],
  ['does not start without the permission', {permission: 'denied'}, 0],
])('%s', (_, options, expectedCallCount) => {
  const {startBackgroundUpdates} = renderBackgroundLocation(options);

  expect(startBackgroundUpdates).toHaveBeenCalledTimes(expectedCallCount);
});

it('defers the start until the app is in the foreground', () => {
  AppState.currentState = 'background';
  const {startBackgroundUpdates} = renderBackgroundLocation();
  expect(startBackgroundUpdates).not.toHaveBeenCalled();

  AppState.currentState = 'active';
  resumeAppAfter(0);

  expect(startBackgroundUpdates).toHaveBeenCalledTimes(1);
});

it.each([
  ['stops when the driver goes offline', {online: false}, 1],
  ['continues when the driver gets an order', {activeOrderId: 'order-1'}, 0],
])('%s', async (_, profile, expectedCallCount) => {
  const {stopBackgroundUpdates} = renderBackgroundLocation();

  await emitProfile(profile);

  expect(stopBackgroundUpdates).toHaveBeenCalledTimes(expectedCallCount);
});

it('stops when sign-out unmounts the driver’s navigator', () => {
  const {stopBackgroundUpdates} = renderBackgroundLocation();

  screen.unmount();

  expect(stopBackgroundUpdates).toHaveBeenCalledTimes(1);
});
