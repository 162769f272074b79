import type {Page} from '@playwright/test';
import type {NotificationPayload} from '@domain/notification';
import type {Position} from '@/shared/services/deviceServices';
import type {
  DeviceState,
  Permissions,
} from '../../../dev/preview/previewControls';

export function getDeviceState(page: Page) {
  return page.evaluate(() => window.previewControls.deviceStore.getState());
}

async function updateDeviceState(page: Page, changes: Partial<DeviceState>) {
  await page.evaluate(
    state => window.previewControls.deviceStore.setState(state),
    changes,
  );
}

/** A null `position` is a lost fix. */
export async function setPosition(page: Page, position: Position | null) {
  await updateDeviceState(page, {position});
}

/** Changes permissions as the system settings would, and returns to the app. */
export async function setPermissions(
  page: Page,
  changes: Partial<Permissions>,
) {
  const {permissions} = await getDeviceState(page);
  await updateDeviceState(page, {permissions: {...permissions, ...changes}});
}

/** react-native-web derives AppState from the document's visibility. */
export async function setAppState(page: Page, state: 'active' | 'background') {
  await page.evaluate(
    value => {
      Object.defineProperty(document, 'visibilityState', {
        value,
        configurable: true,
      });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    state === 'active' ? 'visible' : 'hidden',
  );
}

export async function getExternalAppLaunches(page: Page) {
  return (await getDeviceState(page)).externalAppLaunches;
}

/** The system tray, oldest first. */
export async function getNotifications(page: Page) {
  return (await getDeviceState(page)).notifications;
}

/** Waits until the system tray has a notification of `type`, and presses it. */
export async function pressNotification(
  page: Page,
  type: NotificationPayload['type'],
) {
  const notificationHandle = await page.waitForFunction(
    expectedType =>
      window.previewControls.deviceStore
        .getState()
        .notifications.findLast(({payload}) => payload.type === expectedType),
    type,
  );
  await notificationHandle.evaluate(notification =>
    window.previewControls.pressNotification(notification!),
  );
}

export async function emitPush(page: Page, payload: NotificationPayload) {
  await page.evaluate(
    message => window.previewControls.emitPush(message),
    payload,
  );
}
