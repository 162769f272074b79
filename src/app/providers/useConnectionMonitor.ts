import {
  disableNetwork,
  enableNetwork,
  type Firestore,
} from 'firebase/firestore';
import {useEffect} from 'react';
import {AppState} from 'react-native';
import {useConnectionStore} from '@/shared/lib/connection';
import {useServices} from '@/shared/services/ServicesContext';
import {startServerMonitor} from './serverMonitor';

/** Firestore backs off for up to a minute after an outage. Restarting its network reconnects at once. */
async function reconnectFirestore(firestore: Firestore): Promise<void> {
  await disableNetwork(firestore);
  await enableNetwork(firestore);
}

export function useConnectionMonitor(): void {
  const {firebase, connectivity} = useServices();

  useEffect(
    () =>
      connectivity.watchConnectivity(isDeviceConnected =>
        useConnectionStore.setState({isDeviceConnected}),
      ),
    [connectivity],
  );

  useEffect(() => {
    const {checkServer, stopMonitor} = startServerMonitor({
      fetchServerTime: () => firebase.callFunction('getServerTime', {}),
      reconnectFirestore: () => reconnectFirestore(firebase.firestore),
    });
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        checkServer();
      }
    });
    return () => {
      subscription.remove();
      stopMonitor();
    };
  }, [firebase]);
}
