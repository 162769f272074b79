import './disableMetadataDetection';
import {initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {
  getFirestore,
  type CollectionReference,
  type Query,
} from 'firebase-admin/firestore';
import {getCollections} from '../functions/src/database/collections';
import {assertFound} from '../functions/src/database/transaction';
import {DEV_PROJECT_ID, EMULATOR_PORTS, LOOPBACK_HOST} from './emulatorConfig';

process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${EMULATOR_PORTS.firestore}`;
process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}`;

const app = initializeApp({projectId: DEV_PROJECT_ID});

export const auth = getAuth(app);
export const db = getFirestore(app);
export const collections = getCollections(db);

export async function readDocument<Data>(
  collection: CollectionReference<Data>,
  id: string,
): Promise<Data> {
  const data = (await collection.doc(id).get()).data();
  assertFound(data, `path=${collection.path}/${id}`);
  return data;
}

export async function readQuery<Data>(query: Query<Data>): Promise<Data[]> {
  return (await query.get()).docs.map(snapshot => snapshot.data());
}
