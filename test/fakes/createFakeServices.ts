import {initializeApp} from 'firebase/app';
import {disableNetwork, getFirestore} from 'firebase/firestore';
import {FakeMapView} from './FakeMapView';

// The real SDK with its network off: listeners stay loading, and tests supply data through the stores.
const firestore = getFirestore(
  initializeApp({projectId: 'demo-bikam-screens'}),
);
disableNetwork(firestore);

export function createFakeStorage(entries = {}) {
  const values = new Map<string, string>(Object.entries(entries));
  return {
    values,
    getItem: jest.fn(async key => values.get(key) ?? null),
    setItem: jest.fn(async (key, value) => void values.set(key, value)),
    removeItem: jest.fn(async key => void values.delete(key)),
  };
}

function createFakePermission() {
  return {
    checkPermission: jest.fn().mockResolvedValue('granted'),
    requestPermission: jest.fn().mockResolvedValue('granted'),
  };
}

function createSubscribeMock() {
  return jest.fn().mockReturnValue(() => {});
}

function createAsyncMock() {
  return jest.fn().mockResolvedValue(undefined);
}

export function createFakeServices(callFunction = createAsyncMock()) {
  return {
    firebase: {firestore, callFunction},
    MapView: FakeMapView,
    locationService: {
      ...createFakePermission(),
      watchPosition: createSubscribeMock(),
      startBackgroundUpdates: createAsyncMock(),
      stopBackgroundUpdates: createAsyncMock(),
    },
    photoPicker: {
      pickPhoto: jest.fn().mockResolvedValue({status: 'cancelled'}),
    },
    pushService: {
      register: createSubscribeMock(),
      onMessage: createSubscribeMock(),
    },
    localNotifications: {
      ...createFakePermission(),
      showNotification: createAsyncMock(),
      clearNotifications: createAsyncMock(),
      onPress: createSubscribeMock(),
    },
    connectivity: {watchConnectivity: createSubscribeMock()},
    storage: createFakeStorage(),
    externalApps: {
      openDialer: createAsyncMock(),
      openDirections: createAsyncMock(),
      openSettings: createAsyncMock(),
    },
  };
}
