import {disableNetwork, enableNetwork} from 'firebase/firestore';
import {useEffect} from 'react';
import {SECOND_MS} from '@domain/limits';
import type {FirebaseClient} from '@/shared/api/firebaseClient';
import {useConnectionStore} from '@/shared/lib/connection';
import {useClockStore} from '@/shared/lib/serverClock';
import {useAppResume} from '@/shared/lib/useAppResume';
import {useServices} from '@/shared/services/ServicesContext';

const RETRY_INTERVAL_MS = 3 * SECOND_MS;

/** Firestore backs off for up to a minute after an outage. Restarting its network reconnects at once. */
async function reconnectFirestore({firestore}: FirebaseClient): Promise<void> {
  await disableNetwork(firestore);
  await enableNetwork(firestore);
}

/** One request measures both the server's clock and whether the backend is reachable. */
async function checkServer(firebase: FirebaseClient): Promise<void> {
  const serverTime = await firebase
    .callFunction('getServerTime', {})
    .catch(() => null);
  const {areFunctionsReachable, isFirestoreReachable} =
    useConnectionStore.getState();
  useConnectionStore.setState({areFunctionsReachable: serverTime !== null});
  if (!serverTime) {
    return;
  }
  // A cold start delays only the request, so the reply's arrival is the best estimate of `nowMs`.
  useClockStore.setState({offsetMs: serverTime.nowMs - Date.now()});
  if (!areFunctionsReachable && !isFirestoreReachable) {
    await reconnectFirestore(firebase);
  }
}

export function useConnectionMonitor(): void {
  const {firebase, connectivity} = useServices();
  const shouldRetry = useConnectionStore(
    state => state.isDeviceConnected && !state.areFunctionsReachable,
  );

  useAppResume(() => checkServer(firebase));

  useEffect(
    () =>
      connectivity.watchConnectivity(isDeviceConnected => {
        useConnectionStore.setState({isDeviceConnected});
        checkServer(firebase);
      }),
    [connectivity, firebase],
  );

  useEffect(() => {
    if (!shouldRetry) {
      return undefined;
    }
    let isCancelled = false;
    let timer = setTimeout(retryCheck, RETRY_INTERVAL_MS);

    async function retryCheck(): Promise<void> {
      await checkServer(firebase);
      if (!isCancelled) {
        timer = setTimeout(retryCheck, RETRY_INTERVAL_MS);
      }
    }

    return () => {
      isCancelled = true;
      clearTimeout(timer);
    };
  }, [firebase, shouldRetry]);
}
