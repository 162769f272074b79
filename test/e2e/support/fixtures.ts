import {
  test as base,
  expect,
  type BrowserContext,
  type Page,
} from '@playwright/test';
import {
  DEV_PROJECT_ID,
  EMULATOR_PORTS,
  LOOPBACK_HOST,
} from '../../../dev/emulatorConfig';
import {
  createAppUrl,
  GRANTED_PERMISSIONS,
  type DeviceState,
  type Permissions,
} from '../../../dev/preview/previewControls';

const EMULATOR_DATA_URLS = [
  `http://${LOOPBACK_HOST}:${EMULATOR_PORTS.firestore}/emulator/v1/projects/${DEV_PROJECT_ID}/databases/(default)/documents`,
  `http://${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}/emulator/v1/projects/${DEV_PROJECT_ID}/accounts`,
];

/** Firestore's transport requests this after a stream fails. The browser resolves no host name, so it is never sent. */
const FIRESTORE_NETWORK_PROBE_PATH = '/images/cleardot.gif';

interface OpenAppOptions extends Partial<
  Pick<DeviceState, 'position' | 'promptResult'>
> {
  /** Each defaults to `granted`. */
  permissions?: Partial<Permissions>;
  /** Installs `page.clock`, running from this time. */
  deviceTimeMs?: number;
}

interface Fixtures {
  emptyBackend: void;
  /** Starts the app on a new device, signed in as `user`. */
  openApp: (
    user: {id: string} | null,
    options?: OpenAppOptions,
  ) => Promise<Page>;
}

function recordErrors(context: BrowserContext, errors: string[]) {
  context.on('weberror', webError => {
    errors.push(webError.error().stack || String(webError.error()));
  });
  context.on('request', request => {
    const {hostname, pathname} = new URL(request.url());
    if (
      hostname &&
      hostname !== LOOPBACK_HOST &&
      pathname !== FIRESTORE_NETWORK_PROBE_PATH
    ) {
      errors.push(`Request to another host: ${request.url()}`);
    }
  });
}

export const test = base.extend<Fixtures>({
  emptyBackend: [
    async ({request}, use) => {
      for (const url of EMULATOR_DATA_URLS) {
        // Firestore answers 409 while a call from the previous test still holds a lock.
        await expect(() =>
          request.delete(url, {failOnStatusCode: true}),
        ).toPass();
      }
      await use();
    },
    {auto: true},
  ],

  openApp: async ({browser}, use) => {
    const contexts: BrowserContext[] = [];
    const errors: string[] = [];

    await use(async (user, {permissions, deviceTimeMs, ...device} = {}) => {
      const context = await browser.newContext();
      contexts.push(context);
      recordErrors(context, errors);
      if (deviceTimeMs !== undefined) {
        await context.clock.install({time: deviceTimeMs});
      }
      const page = await context.newPage();
      await page.goto(
        createAppUrl({
          userId: user?.id,
          device: {
            ...device,
            permissions: {...GRANTED_PERMISSIONS, ...permissions},
          },
        }),
      );
      await page.locator('#root > *').waitFor();
      return page;
    });

    for (const context of contexts) {
      await context.unrouteAll({behavior: 'ignoreErrors'});
      await context.close();
    }
    expect(errors, 'page errors and requests to other hosts').toEqual([]);
  },
});
