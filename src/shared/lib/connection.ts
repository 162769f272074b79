import {create} from 'zustand';

export const useConnectionStore = create(() => ({
  isDeviceConnected: true,
  isFirestoreReachable: true,
  areFunctionsReachable: true,
}));

/** An unreachable backend counts as offline even when the device has a network. */
export function useIsOffline(): boolean {
  return useConnectionStore(
    state =>
      !(
        state.isDeviceConnected &&
        state.isFirestoreReachable &&
        state.areFunctionsReachable
      ),
  );
}
