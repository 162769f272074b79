import type {FirebaseOptions} from 'firebase/app';

export const DEV_PROJECT_ID = 'demo-bikam';
export const LOOPBACK_HOST = '127.0.0.1';

/** Must equal the ports in firebase.dev.json. */
export const EMULATOR_PORTS = {auth: 9099, firestore: 8080, functions: 5001};

/** The emulators accept any API key. */
export const DEV_FIREBASE_OPTIONS: FirebaseOptions = {
  projectId: DEV_PROJECT_ID,
  apiKey: 'emulator',
};

export const PREVIEW_PORT = 5173;
export const PREVIEW_URL = `http://${LOOPBACK_HOST}:${PREVIEW_PORT}`;
