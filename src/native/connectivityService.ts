import NetInfo from '@react-native-community/netinfo';
import type {ConnectivityService} from '@/shared/services/deviceServices';

export function createConnectivityService(): ConnectivityService {
  // The default reachability check polls a Google server.
  NetInfo.configure({reachabilityShouldRun: () => false});

  return {
    // `isConnected` is null while the state is unknown, which must not disable the app.
    watchConnectivity: listener =>
      NetInfo.addEventListener(({isConnected}) =>
        listener(isConnected ?? true),
      ),
  };
}
