import {randomUUID} from 'node:crypto';
import {deleteApp, initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import {EMULATOR_PORTS, LOOPBACK_HOST} from '../../../dev/emulatorConfig';
import type {CallContext} from '../../../functions/src/callable/context';
import {
  getCollections,
  type Collections,
} from '../../../functions/src/database/collections';

const FIRESTORE_HOST = `${LOOPBACK_HOST}:${EMULATOR_PORTS.firestore}`;

process.env.METADATA_SERVER_DETECTION = 'none';
process.env.FIRESTORE_EMULATOR_HOST = FIRESTORE_HOST;
process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}`;

/** The time of every call that does not override `nowMs`. */
export const NOW_MS = Date.UTC(2027, 0, 2, 12);

/** One emulator project, with the context that its handlers receive by default. */
export interface Backend extends Omit<CallContext, 'caller'>, Collections {
  projectId: string;
}

/** The default is a new, empty project, in which no deployed function is triggered. */
export function connectBackend(
  projectId = `demo-handlers-${randomUUID().slice(0, 8)}`,
  nowMs = NOW_MS,
): Backend {
  const app = initializeApp({projectId}, randomUUID());
  const db = getFirestore(app);
  return {
    ...getCollections(db),
    projectId,
    db,
    nowMs,
    auth: getAuth(app),
    providers: {
      smsSender: {sendSms: async () => {}},
      paymentGateway: {
        start: async () => ({result: 'succeeded', providerRef: 'payment-1'}),
      },
    },
  };
}

export async function disconnectBackend({db, auth}: Backend): Promise<void> {
  await db.terminate();
  await deleteApp(auth.app);
}

async function requestEmulator(
  method: string,
  path: string,
  body?: object,
): Promise<Response> {
  const response = await fetch(`http://${FIRESTORE_HOST}/${path}`, {
    method,
    headers: {
      Authorization: 'Bearer owner',
      'Content-Type': 'application/json',
    },
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(`${method} ${path} returned status=${response.status}`);
  }
  return response;
}

function getDocumentsPath({projectId}: Backend): string {
  return `v1/projects/${projectId}/databases/(default)/documents`;
}

export async function clearDatabase(backend: Backend): Promise<void> {
  await requestEmulator('DELETE', `emulator/${getDocumentsPath(backend)}`);
}

/** Every document of the project in Firestore's REST form, with its update time. */
export async function dumpDatabase(backend: Backend): Promise<object[]> {
  const response = await requestEmulator(
    'POST',
    `${getDocumentsPath(backend)}:runQuery`,
    {
      structuredQuery: {from: [{allDescendants: true}]},
    },
  );
  const results = (await response.json()) as {document?: object}[];
  return results.flatMap(result => result.document ?? []);
}

/** Runs `callback` in a project of its own, so that it shares no lock with concurrent work. */
export async function runWithBackend<Result>(
  callback: (backend: Backend) => Promise<Result>,
): Promise<Result> {
  const backend = connectBackend();
  try {
    const result = await callback(backend);
    await clearDatabase(backend);
    return result;
  } finally {
    await disconnectBackend(backend);
  }
}
