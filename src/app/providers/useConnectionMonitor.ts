import {
  disableNetwork,
  enableNetwork,
  type Firestore,
} from 'firebase/firestore';
import {useEffect, useRef} from 'react';
import {useConnectionStore} from '@/shared/lib/connection';
import {useAppResume} from '@/shared/lib/useAppResume';
import {useServices} from '@/shared/services/ServicesContext';
import {startServerMonitor, type ServerMonitor} from './serverMonitor';

/** Firestore backs off for up to a minute after an outage. Restarting its network reconnects at once. */
async function reconnectFirestore(firestore: Firestore): Promise<void> {
  await disableNetwork(firestore);
  await enableNetwork(firestore);
}

export function useConnectionMonitor(): void {
  const {firebase, connectivity} = useServices();
  const monitorRef = useRef<ServerMonitor>(null);

  useAppResume(() => monitorRef.current?.handleResume());

  useEffect(
    () =>
      connectivity.watchConnectivity(isDeviceConnected =>
        useConnectionStore.setState({isDeviceConnected}),
      ),
    [connectivity],
  );

  useEffect(() => {
    const monitor = startServerMonitor({
      fetchServerTime: () => firebase.callFunction('getServerTime', {}),
      reconnectFirestore: () => reconnectFirestore(firebase.firestore),
    });
    monitorRef.current = monitor;
    return monitor.stopMonitor;
  }, [firebase]);
}
