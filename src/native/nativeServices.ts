import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {initializeApp, type FirebaseOptions} from 'firebase/app';
import {getReactNativePersistence, initializeAuth} from 'firebase/auth';
import {getFirestore} from 'firebase/firestore';
import {createFirebaseClient} from '@/shared/api/firebaseClient';
import {createFirestorePushService} from '@/shared/api/firestorePushService';
import type {Services} from '@/shared/services/ServicesContext';
import {createConnectivityService} from './connectivityService';
import {externalApps} from './externalApps';
import {createLocalNotificationService} from './localNotificationService';
import {createLocationService} from './location/locationService';
import {NativeMapView} from './NativeMapView';
import {photoPicker} from './photoPicker';

/** Call once, at the top level of an entry: Notifee's background handlers must be registered outside React. */
export function createNativeServices(options: FirebaseOptions): Services {
  const storage = createAsyncStorage('bikam');
  const app = initializeApp(options);
  const auth = initializeAuth(app, {
    persistence: getReactNativePersistence(storage),
  });
  const firestore = getFirestore(app);

  return {
    firebase: createFirebaseClient(app, auth, firestore),
    MapView: NativeMapView,
    locationService: createLocationService(),
    photoPicker,
    pushService: createFirestorePushService(firestore),
    localNotifications: createLocalNotificationService(),
    connectivity: createConnectivityService(),
    storage,
    externalApps,
  };
}
