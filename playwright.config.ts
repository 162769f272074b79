import {execFileSync} from 'node:child_process';
import {defineConfig} from '@playwright/test';
import {LOOPBACK_HOST, PREVIEW_PORT, PREVIEW_URL} from './dev/emulatorConfig';

const LARGE_VIEWPORT = {width: 390, height: 844};
const SMALL_VIEWPORT = {width: 360, height: 640};
const ENGLISH_LIGHT = {locale: 'en', colorScheme: 'light'} as const;
const ARABIC_DARK = {locale: 'ar', colorScheme: 'dark'} as const;

// Tests and the browser must agree on where a day starts.
process.env.TZ = 'Africa/Cairo';

const chromiumPath =
  process.env.CHROMIUM_PATH ??
  execFileSync('which', ['chromium'], {encoding: 'utf8'}).trim();

const screenshotProjects = [ENGLISH_LIGHT, ARABIC_DARK].flatMap(appearance =>
  [LARGE_VIEWPORT, SMALL_VIEWPORT].map(viewport => ({
    name: `screenshots-${appearance.locale}-${appearance.colorScheme}-${viewport.width}`,
    testDir: 'test/screenshots',
    timeout: 120_000,
    use: {...appearance, viewport, deviceScaleFactor: 2},
  })),
);

export default defineConfig({
  testMatch: '**/*.spec.ts',
  // All tests share one set of emulators, which is cleared before each test.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 60_000,
  expect: {timeout: 15_000},
  use: {
    baseURL: PREVIEW_URL,
    actionTimeout: 15_000,
    timezoneId: process.env.TZ,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: chromiumPath,
      args: [
        '--no-proxy-server',
        `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK_HOST}`,
      ],
    },
  },
  webServer: {
    command: `npx vite preview dev/preview --host ${LOOPBACK_HOST} --port ${PREVIEW_PORT} --strictPort`,
    url: PREVIEW_URL,
  },
  projects: [
    {
      name: 'e2e',
      testDir: 'test/e2e',
      use: {...ENGLISH_LIGHT, viewport: LARGE_VIEWPORT},
    },
    ...screenshotProjects,
  ],
});
