import {setTimeout} from 'node:timers/promises';
import {createServer} from 'vite';
import {SECOND_MS} from '@domain/limits';
import {expireOrders} from '../functions/src/orders/expireOrders';
import {db} from './emulatorAdmin';
import {LOOPBACK_HOST, PREVIEW_PORT, PREVIEW_URL} from './emulatorConfig';
import {seedAccounts} from './seed/seedAccounts';
import {seedHistory} from './seed/seedHistory';
import {createSimulation} from './simulation/simulation';

async function servePreview(): Promise<void> {
  const server = await createServer({
    configFile: 'dev/preview/vite.config.mts',
    logLevel: 'warn',
    server: {host: LOOPBACK_HOST, port: PREVIEW_PORT, strictPort: true},
  });
  await server.listen();
}

/** Runs `task` until the process ends, never two runs at once. */
async function repeatTask(
  task: () => Promise<void>,
  intervalMs: number,
): Promise<never> {
  for (;;) {
    await task().catch(console.warn);
    await setTimeout(intervalMs);
  }
}

/** Runs inside `firebase emulators:exec`, which starts the emulators first and stops them on exit. */
async function startDevEnvironment(): Promise<void> {
  await servePreview();
  console.log('Seeding the emulators…');
  const accounts = await seedAccounts();
  await seedHistory(accounts);

  // The emulator does not run scheduled functions.
  repeatTask(() => expireOrders({db, nowMs: Date.now()}), 10 * SECOND_MS);
  repeatTask(await createSimulation(accounts), SECOND_MS);
  console.log(`\nBikam is ready at ${PREVIEW_URL}\nPress Ctrl-C to stop.\n`);
}

startDevEnvironment();
