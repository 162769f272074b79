import {
  connectAuthEmulator,
  signInWithCustomToken,
  type Auth,
} from 'firebase/auth';
import {connectFirestoreEmulator} from 'firebase/firestore';
import {connectFunctionsEmulator} from 'firebase/functions';
import type {FirebaseClient} from '@/shared/api/firebaseClient';
import {EMULATOR_PORTS} from './emulatorConfig';

/** `host` is the address at which this device reaches the machine that runs the emulators. */
export function connectEmulators(client: FirebaseClient, host: string): void {
  connectAuthEmulator(client.auth, `http://${host}:${EMULATOR_PORTS.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(client.firestore, host, EMULATOR_PORTS.firestore);
  connectFunctionsEmulator(client.functions, host, EMULATOR_PORTS.functions);
}

/** Skips the SMS code: the Auth emulator accepts unsigned JSON as a custom token. */
export async function signInAsUser(auth: Auth, userId: string): Promise<void> {
  await signInWithCustomToken(auth, JSON.stringify({uid: userId}));
}
