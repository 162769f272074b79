import type {Coordinates} from '@domain/geo';
import type {NotificationPayload, UserNotification} from '@domain/notification';

export type Unsubscribe = () => void;

/** `undetermined` can still show the system prompt; `denied` changes only in the system settings. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface PermissionService {
  checkPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
}

export interface Position extends Coordinates {
  heading?: number;
}

export interface NotificationText {
  title: string;
  body: string;
  /** The category name in Android's notification settings. */
  channelName: string;
}

export type LocationAccuracy = 'approximate' | 'precise';

export interface LocationService {
  /** `accuracy` is the least that counts as granted. It defaults to `approximate`. */
  checkPermission(accuracy?: LocationAccuracy): Promise<PermissionStatus>;
  requestPermission(accuracy?: LocationAccuracy): Promise<PermissionStatus>;
  /** Emits the first fix and then each movement. A stationary device may emit nothing more. */
  watchPosition(
    onPosition: (position: Position) => void,
    onUnavailable: () => void,
  ): Unsubscribe;
  /** Keeps positions and timers running while the app is in the background. Android shows `text` meanwhile. */
  startBackgroundUpdates(text: NotificationText): Promise<void>;
  stopBackgroundUpdates(): Promise<void>;
}

export interface PhotoRequest {
  source: 'camera' | 'library';
  maxDimensionPixels: number;
  /** JPEG quality. */
  quality: 0.5 | 0.6 | 0.7;
}

export type PhotoResult =
  | {status: 'picked'; photoUrl: string}
  | {status: 'cancelled' | 'denied' | 'failed'};

export interface PhotoPicker {
  /** `photoUrl` is a resized JPEG or PNG data URL. */
  pickPhoto(request: PhotoRequest): Promise<PhotoResult>;
}

export interface PushService {
  /** Starts delivery of the notifications that are created for `userId` from now on. */
  register(userId: string): Unsubscribe;
  onMessage(listener: (notification: UserNotification) => void): Unsubscribe;
}

export interface LocalNotification extends NotificationText {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  payload: NotificationPayload;
}

export interface LocalNotificationService extends PermissionService {
  showNotification(notification: LocalNotification): Promise<void>;
  clearNotifications(): Promise<void>;
  /** Also reports the press that launched the app. */
  onPress(listener: (payload: NotificationPayload) => void): Unsubscribe;
}

export interface ConnectivityService {
  /** Emits the current state and then each change. */
  watchConnectivity(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Each method rejects when the phone has no app for the request. */
export interface ExternalAppLauncher {
  openDialer(e164Phone: string): Promise<void>;
  openDirections(destination: Coordinates): Promise<void>;
  openSettings(): Promise<void>;
}
