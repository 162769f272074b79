import {SECOND_MS} from '@domain/limits';
import {isBackendReachable, useConnectionStore} from '@/shared/lib/connection';
import {useClockStore} from '@/shared/lib/serverClock';

const RETRY_INTERVAL_MS = 3 * SECOND_MS;
/** Longer than Firestore's own 10 s connection timeout, so that a restart never interrupts a slow attempt. */
const FIRESTORE_RETRY_INTERVAL_MS = 15 * SECOND_MS;

interface Backend {
  fetchServerTime: () => Promise<{nowMs: number}>;
  reconnectFirestore: () => Promise<void>;
}

export interface ServerMonitor {
  handleResume: () => Promise<void>;
  stopMonitor: () => void;
}

/** Measures the server's clock and reachability: at start, when the device's network changes, and throughout an outage. */
export function startServerMonitor(backend: Backend): ServerMonitor {
  let latestCheckId = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function scheduleCheck(delayMs: number): void {
    retryTimer ??= setTimeout(checkServer, delayMs);
  }

  async function checkServer(): Promise<void> {
    const checkId = ++latestCheckId;
    const serverTime = useConnectionStore.getState().isDeviceConnected
      ? await backend.fetchServerTime().catch(() => null)
      : null;
    // A request from before a network change can time out after a newer one has succeeded.
    if (checkId !== latestCheckId) {
      return;
    }
    const wasReachable = isBackendReachable(useConnectionStore.getState());
    useConnectionStore.setState({areFunctionsReachable: serverTime !== null});
    clearTimeout(retryTimer);
    retryTimer = undefined;
    if (!serverTime) {
      scheduleCheck(RETRY_INTERVAL_MS);
      return;
    }
    // A cold start delays only the request, so the reply's arrival is the best estimate of `nowMs`.
    useClockStore.setState({offsetMs: serverTime.nowMs - Date.now()});
    if (!wasReachable) {
      scheduleCheck(FIRESTORE_RETRY_INTERVAL_MS);
      await backend.reconnectFirestore();
    }
  }

  const unsubscribe = useConnectionStore.subscribe((state, previousState) => {
    if (state.isDeviceConnected !== previousState.isDeviceConnected) {
      checkServer();
    } else if (!isBackendReachable(state)) {
      scheduleCheck(RETRY_INTERVAL_MS);
    }
  });
  checkServer();

  /** iOS sends no network events in the background, so an answer from the server overrules a stale "disconnected". */
  async function handleResume(): Promise<void> {
    if (useConnectionStore.getState().isDeviceConnected) {
      await checkServer();
    } else if (await backend.fetchServerTime().catch(() => null)) {
      useConnectionStore.setState({isDeviceConnected: true});
    }
  }

  function stopMonitor(): void {
    latestCheckId++;
    clearTimeout(retryTimer);
    unsubscribe();
  }

  return {handleResume, stopMonitor};
}
