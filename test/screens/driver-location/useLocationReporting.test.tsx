import {act} from '@testing-library/react-native';
import {useLocationReporting} from '@/features/driver-location/model/useLocationReporting';
import {
  emitPosition,
  emitProfile,
  renderDriverScreen,
} from '../renderDriverScreen';

const ON_ORDER = {activeOrderId: 'order-1'};

function LocationReporter() {
  useLocationReporting();
  return null;
}

function runTimers(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

it.each([
  ['every 5 s on an order', ON_ORDER, 13],
  ['every 30 s while idle', {}, 3],
  ['never while offline', {online: false}, 0],
])(
  'reports a parked driver’s position %s',
  async (_, profile, expectedCallCount) => {
    const {callFunction} = renderDriverScreen(LocationReporter, {profile});

    await runTimers(60_000);

    expect(callFunction.mock.calls).toEqual(
      Array(expectedCallCount).fill([
        'updateDriverLocation',
        {lat: 30.0609, lng: 31.2197},
      ]),
    );
  },
);

it('sends only the latest position of an interval', async () => {
  const {callFunction} = renderDriverScreen(LocationReporter, {
    profile: ON_ORDER,
  });
  await emitPosition({lat: 30.07, lng: 31.22});
  await emitPosition({lat: 30.08, lng: 31.23, heading: 45});

  await runTimers(5_000);

  expect(callFunction.mock.calls.slice(1)).toEqual([
    ['updateDriverLocation', {lat: 30.08, lng: 31.23, heading: 45}],
  ]);
});

it('sends one call at a time, also when the interval changes', async () => {
  const callFunction = jest.fn(() => new Promise(() => {}));
  renderDriverScreen(LocationReporter, {callFunction});
  await emitProfile(ON_ORDER);

  await runTimers(15_000);

  expect(callFunction).toHaveBeenCalledTimes(1);
});

it('keeps reporting after a failed call', async () => {
  const callFunction = jest.fn().mockRejectedValue(new Error('timeout'));
  renderDriverScreen(LocationReporter, {profile: ON_ORDER, callFunction});

  await runTimers(10_000);

  expect(callFunction).toHaveBeenCalledTimes(3);
});

it('does not resend a position after the fix is lost', async () => {
  const {callFunction} = renderDriverScreen(LocationReporter, {
    profile: ON_ORDER,
  });
  await emitPosition(null);

  await runTimers(60_000);

  expect(callFunction).toHaveBeenCalledTimes(1);
});
