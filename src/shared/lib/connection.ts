import {create} from 'zustand';
import {SECOND_MS} from '@domain/limits';

const FIRESTORE_OUTAGE_DEBOUNCE_MS = 2 * SECOND_MS;

interface ConnectionState {
  isDeviceConnected: boolean;
  isFirestoreReachable: boolean;
  areFunctionsReachable: boolean;
}

export const useConnectionStore = create<ConnectionState>(() => ({
  isDeviceConnected: true,
  isFirestoreReachable: true,
  areFunctionsReachable: true,
}));

let outageTimer: ReturnType<typeof setTimeout> | undefined;

/** An outage is debounced, because Firestore also reports one while it reopens its stream. */
export function reportFirestoreReachability(isReachable: boolean): void {
  clearTimeout(outageTimer);
  if (isReachable) {
    useConnectionStore.setState({isFirestoreReachable: true});
  } else {
    outageTimer = setTimeout(
      () => useConnectionStore.setState({isFirestoreReachable: false}),
      FIRESTORE_OUTAGE_DEBOUNCE_MS,
    );
  }
}

export function isBackendReachable(state: ConnectionState): boolean {
  return state.isFirestoreReachable && state.areFunctionsReachable;
}

/** An unreachable backend counts as offline even when the device has a network. */
export function useIsOffline(): boolean {
  return useConnectionStore(
    state => !state.isDeviceConnected || !isBackendReachable(state),
  );
}
