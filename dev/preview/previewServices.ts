import {initializeApp} from 'firebase/app';
import {browserLocalPersistence, initializeAuth} from 'firebase/auth';
import {getFirestore} from 'firebase/firestore';
import {createFirebaseClient} from '@/shared/api/firebaseClient';
import {createFirestorePushService} from '@/shared/api/firestorePushService';
import type {Services} from '@/shared/services/ServicesContext';
import {connectEmulators} from '../connectEmulators';
import {DEV_FIREBASE_OPTIONS, LOOPBACK_HOST} from '../emulatorConfig';
import {FakeConnectivityService} from './fakes/FakeConnectivityService';
import {FakeExternalAppLauncher} from './fakes/FakeExternalAppLauncher';
import {FakeLocalNotificationService} from './fakes/FakeLocalNotificationService';
import {FakeLocationService} from './fakes/FakeLocationService';
import {FakePhotoPicker} from './fakes/FakePhotoPicker';
import {FakePushService} from './fakes/FakePushService';
import {PreviewMapView} from './PreviewMapView';

const app = initializeApp(DEV_FIREBASE_OPTIONS);
const firebase = createFirebaseClient(
  app,
  initializeAuth(app, {persistence: browserLocalPersistence}),
  getFirestore(app),
);
connectEmulators(firebase, LOOPBACK_HOST);

export const previewServices = {
  firebase,
  MapView: PreviewMapView,
  locationService: new FakeLocationService(),
  photoPicker: new FakePhotoPicker(),
  pushService: new FakePushService(
    createFirestorePushService(firebase.firestore),
  ),
  localNotifications: new FakeLocalNotificationService(),
  connectivity: new FakeConnectivityService(),
  storage: {
    getItem: async key => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    removeItem: async key => localStorage.removeItem(key),
  },
  externalApps: new FakeExternalAppLauncher(),
} satisfies Services;
