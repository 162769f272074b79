import {randomUUID} from 'node:crypto';
import {deleteApp, getApps, initializeApp} from 'firebase/app';
import {getAuth} from 'firebase/auth';
import {getFirestore} from 'firebase/firestore';
import {
  createFirebaseClient,
  type FirebaseClient,
} from '@/shared/api/firebaseClient';
import {connectEmulators, signInAsUser} from '../../../dev/connectEmulators';
import {DEV_FIREBASE_OPTIONS, LOOPBACK_HOST} from '../../../dev/emulatorConfig';
import type {Client} from './clients';

/** The app's own Firebase client, connected to the project that the Functions emulator serves. */
export async function connectAppClient(
  userId?: string,
): Promise<FirebaseClient> {
  const app = initializeApp(DEV_FIREBASE_OPTIONS, randomUUID());
  const client = createFirebaseClient(app, getAuth(app), getFirestore(app));
  connectEmulators(client, LOOPBACK_HOST);
  if (userId) {
    await signInAsUser(client.auth, userId);
  }
  return client;
}

export async function disconnectAppClients(): Promise<void> {
  await Promise.all(getApps().map(app => deleteApp(app)));
}

/** Gives a user of the in-process factories a sign-in with their role claim. */
export async function connectAppClientAs({
  backend,
  uid,
  role,
}: Client): Promise<FirebaseClient> {
  await backend.auth.createUser({uid});
  await backend.auth.setCustomUserClaims(uid, {role});
  return connectAppClient(uid);
}
