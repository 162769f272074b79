import {createContext, useContext, type ComponentType} from 'react';
import type {FirebaseClient} from '../api/firebaseClient';
import type {
  ConnectivityService,
  ExternalAppLauncher,
  KeyValueStorage,
  LocalNotificationService,
  LocationService,
  PhotoPicker,
  PushService,
} from './deviceServices';
import type {MapViewProps} from './mapView';

/** Everything that differs between entry points. */
export interface Services {
  firebase: FirebaseClient;
  MapView: ComponentType<MapViewProps>;
  locationService: LocationService;
  photoPicker: PhotoPicker;
  pushService: PushService;
  localNotifications: LocalNotificationService;
  connectivity: ConnectivityService;
  storage: KeyValueStorage;
  externalApps: ExternalAppLauncher;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('useServices requires a ServicesContext provider');
  }
  return services;
}
