import type {Auth} from 'firebase/auth';
import type {StoreApi} from 'zustand';
import type {Coordinates} from '@domain/geo';
import type {NotificationPayload} from '@domain/notification';
import type {
  LocalNotification,
  PermissionStatus,
  Position,
} from '@/shared/services/deviceServices';

export const PERMISSION_NAMES = [
  'location',
  'camera',
  'notifications',
] as const;

export type PermissionName = (typeof PERMISSION_NAMES)[number];
export type Permissions = Record<PermissionName, PermissionStatus>;

export const GRANTED_PERMISSIONS: Permissions = {
  location: 'granted',
  camera: 'granted',
  notifications: 'granted',
};

export type ExternalAppLaunch =
  | {app: 'dialer'; phone: string}
  | {app: 'maps'; destination: Coordinates}
  | {app: 'settings'};

/** The state of the fake phone. */
export interface DeviceState {
  /** Null when the device has no fix. */
  position: Position | null;
  permissions: Permissions;
  /** The answer to a system permission prompt. */
  promptResult: 'granted' | 'denied';
  isAirplaneMode: boolean;
  isBackgroundLocationActive: boolean;
  /** The notification tray, oldest first. */
  notifications: LocalNotification[];
  externalAppLaunches: ExternalAppLaunch[];
}

/** Applied once, before the app renders. */
export interface LaunchOptions {
  userId?: string;
  device?: Partial<DeviceState>;
}

/** What app.html exposes to the dev panel and to end-to-end tests. */
export interface PreviewControls {
  auth: Auth;
  deviceStore: StoreApi<DeviceState>;
  emitPush(payload: NotificationPayload): void;
  pressNotification(notification: LocalNotification): void;
}

declare global {
  interface Window {
    previewControls: PreviewControls;
  }
}

export const LAUNCH_PARAMETER = 'launch';

export function createAppUrl(options: LaunchOptions): string {
  const query = new URLSearchParams({
    [LAUNCH_PARAMETER]: JSON.stringify(options),
  });
  return `/app.html?${query}`;
}
