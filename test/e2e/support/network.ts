import type {Page} from '@playwright/test';
import type {CallableName} from '@domain/callables';
import {
  EMULATOR_PORTS,
  LOOPBACK_HOST,
  PREVIEW_URL,
} from '../../../dev/emulatorConfig';

const APP_FILE_URLS = `${PREVIEW_URL}/**`;
const BACKEND_URLS = `http://${LOOPBACK_HOST}:{${Object.values(EMULATOR_PORTS).join()}}/**`;

/** The app's own files still load, as on a phone, so `page.reload()` is an offline cold start. */
export async function goOffline(page: Page) {
  // Chromium treats a page from a route as remote, so it needs this permission to reach the emulators.
  await page.context().grantPermissions(['local-network-access']);
  await page.context().route(APP_FILE_URLS, async route => {
    await route.fulfill({response: await route.fetch()});
  });
  await page.context().setOffline(true);
}

export async function goOnline(page: Page) {
  await page.context().setOffline(false);
}

/** A route affects only new requests. Firestore reopens its streams on an `online` event. */
async function reopenFirestoreStreams(page: Page) {
  await page.evaluate(() => window.dispatchEvent(new Event('online')));
}

/** The phone stays connected, and every request to the backend fails. */
export async function blockBackend(page: Page) {
  await page.context().route(BACKEND_URLS, route => route.abort());
  await reopenFirestoreStreams(page);
}

export async function unblockBackend(page: Page) {
  await page.context().unroute(BACKEND_URLS);
  await reopenFirestoreStreams(page);
}

/** The next call of `name` takes effect on the server, and the app gets a network error. */
export async function dropNextResponse(page: Page, name: CallableName) {
  await page.context().route(
    `${BACKEND_URLS}/${name}`,
    async route => {
      await route.fetch();
      await route.abort();
    },
    {times: 1},
  );
}
