import type {
  ConnectivityService,
  Unsubscribe,
} from '@/shared/services/deviceServices';
import {deviceStore} from './deviceStore';

/** Connected while the browser is online and airplane mode is off. */
export class FakeConnectivityService implements ConnectivityService {
  watchConnectivity(listener: (isConnected: boolean) => void): Unsubscribe {
    const emitState = (): void =>
      listener(navigator.onLine && !deviceStore.getState().isAirplaneMode);

    emitState();
    window.addEventListener('online', emitState);
    window.addEventListener('offline', emitState);
    const unsubscribe = deviceStore.subscribe((state, previousState) => {
      if (state.isAirplaneMode !== previousState.isAirplaneMode) {
        emitState();
      }
    });
    return () => {
      window.removeEventListener('online', emitState);
      window.removeEventListener('offline', emitState);
      unsubscribe();
    };
  }
}
