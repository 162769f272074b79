import {readFileSync} from 'node:fs';
import {
  initializeTestEnvironment,
  type RulesTestEnvironment,
} from '@firebase/rules-unit-testing';
import {
  doc,
  getDoc,
  setLogLevel,
  writeBatch,
  type DocumentData,
  type Firestore,
  type FirestoreError,
} from 'firebase/firestore';
import {EMULATOR_PORTS, LOOPBACK_HOST} from '../../dev/emulatorConfig';
import {CALLERS, DOCUMENTS, ROLES_BY_USER_ID, type Caller} from './rulesData';

let environment: RulesTestEnvironment;
const clients: Partial<Record<Caller, Firestore>> = {};

async function writeDocuments(documents: Record<string, DocumentData>) {
  await environment.withSecurityRulesDisabled(async context => {
    const firestore = context.firestore();
    const batch = writeBatch(firestore);
    for (const [path, data] of Object.entries(documents)) {
      batch.set(doc(firestore, path), data);
    }
    await batch.commit();
  });
}

/** Changes fields of one of `DOCUMENTS`, as the server would. */
export function updateDocument(path: string, changes: DocumentData) {
  return writeDocuments({[path]: {...DOCUMENTS[path], ...changes}});
}

/** Loads firestore.rules, and resets the database to `DOCUMENTS` before each test. */
export function setUpRulesEnvironment() {
  beforeAll(async () => {
    setLogLevel('error');
    environment = await initializeTestEnvironment({
      projectId: 'demo-bikam-rules',
      firestore: {
        host: LOOPBACK_HOST,
        port: EMULATOR_PORTS.firestore,
        rules: readFileSync('firestore.rules', 'utf8'),
      },
    });
  });
  beforeEach(async () => {
    await environment.clearFirestore();
    await writeDocuments(DOCUMENTS);
  });
  afterAll(() => environment.cleanup());
}

function createClient(caller: Caller) {
  const context =
    caller === 'signedOut'
      ? environment.unauthenticatedContext()
      : environment.authenticatedContext(
          caller,
          caller === 'withoutAccount' ? {} : {role: ROLES_BY_USER_ID[caller]},
        );
  // The modular functions accept the compat instance that the context returns.
  return context.firestore() as unknown as Firestore;
}

export function getClient(caller: Caller) {
  return (clients[caller] ??= createClient(caller));
}

export function readDocument(caller: Caller, path: string) {
  return getDoc(doc(getClient(caller), path));
}

/** Runs `operation` as every caller and returns those whom the rules allow. Any other failure rejects. */
export async function findAllowedCallers(
  operation: (firestore: Firestore) => Promise<unknown>,
) {
  const allowedCallers: Caller[] = [];
  for (const caller of CALLERS) {
    try {
      await operation(getClient(caller));
      allowedCallers.push(caller);
    } catch (error) {
      if ((error as FirestoreError).code !== 'permission-denied') {
        throw error;
      }
    }
  }
  return allowedCallers;
}

export function findReaders(path: string) {
  return findAllowedCallers(firestore => getDoc(doc(firestore, path)));
}
