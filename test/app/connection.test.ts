import {startServerMonitor} from '@/app/providers/serverMonitor';
import {
  isBackendReachable,
  reportFirestoreReachability,
  useConnectionStore,
} from '@/shared/lib/connection';
import {useClockStore} from '@/shared/lib/serverClock';

const fetchServerTime = jest.fn();
const reconnectFirestore = jest.fn();
let monitor;

async function startMonitor() {
  monitor = startServerMonitor({fetchServerTime, reconnectFirestore});
  await jest.advanceTimersByTimeAsync(0);
}

async function cycleDeviceNetwork() {
  for (const isDeviceConnected of [false, true]) {
    useConnectionStore.setState({isDeviceConnected});
    await jest.advanceTimersByTimeAsync(0);
  }
}

function isReachable() {
  return isBackendReachable(useConnectionStore.getState());
}

beforeEach(() => {
  jest.useFakeTimers({now: 1_000_000});
  useConnectionStore.setState(useConnectionStore.getInitialState());
  fetchServerTime.mockReset().mockResolvedValue({nowMs: 4_600_000});
  reconnectFirestore.mockReset();
});

afterEach(() => monitor.stopMonitor());

it('measures the server’s clock with one request while the backend is healthy', async () => {
  await startMonitor();

  await jest.advanceTimersByTimeAsync(600_000);

  expect(useClockStore.getState().offsetMs).toBe(3_600_000);
  expect(fetchServerTime).toHaveBeenCalledTimes(1);
  expect(reconnectFirestore).not.toHaveBeenCalled();
});

it('reports an unreachable backend on a connected device', async () => {
  fetchServerTime.mockRejectedValue(new Error('unavailable'));

  await startMonitor();

  expect(isReachable()).toBe(false);
});

it('recovers within 3 s of the backend’s return', async () => {
  fetchServerTime.mockRejectedValueOnce(new Error('unavailable'));
  await startMonitor();

  await jest.advanceTimersByTimeAsync(3_000);

  expect(isReachable()).toBe(true);
  expect(reconnectFirestore).toHaveBeenCalledTimes(1);
});

it('reconnects Firestore as soon as the device’s network returns', async () => {
  await startMonitor();

  await cycleDeviceNetwork();

  expect(reconnectFirestore).toHaveBeenCalledTimes(1);
});

it('notices on resume that the network returned while the app was in the background', async () => {
  useConnectionStore.setState({isDeviceConnected: false});
  await startMonitor();

  await monitor.handleResume();

  expect(useConnectionStore.getState().isDeviceConnected).toBe(true);
});

it('ignores the timeout of a request from before the reconnection', async () => {
  fetchServerTime.mockReturnValueOnce(
    new Promise((_resolve, reject) => setTimeout(reject, 10_000)),
  );
  await startMonitor();
  await cycleDeviceNetwork();

  await jest.advanceTimersByTimeAsync(10_000);

  expect(isReachable()).toBe(true);
});

it('restarts an unreachable Firestore every 15 s while the functions answer', async () => {
  await startMonitor();

  reportFirestoreReachability(false);
  await jest.advanceTimersByTimeAsync(34_000);

  expect(isReachable()).toBe(false);
  expect(reconnectFirestore).toHaveBeenCalledTimes(2);
});

it('reports no outage while Firestore reopens its stream', async () => {
  await startMonitor();
  const handleChange = jest.fn();
  const unsubscribe = useConnectionStore.subscribe(handleChange);

  reportFirestoreReachability(false);
  await jest.advanceTimersByTimeAsync(1_500);
  reportFirestoreReachability(true);
  await jest.advanceTimersByTimeAsync(60_000);

  unsubscribe();
  expect(
    handleChange.mock.calls.map(([state]) => state.isFirestoreReachable),
  ).toEqual([true]);
});
