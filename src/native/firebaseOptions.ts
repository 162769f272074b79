import type {FirebaseOptions} from 'firebase/app';

const ENVIRONMENT_KEYS = [
  'FIREBASE_API_KEY',
  'FIREBASE_APP_ID',
  'FIREBASE_PROJECT_ID',
] as const;

type Environment = Partial<Record<(typeof ENVIRONMENT_KEYS)[number], string>>;

export function parseFirebaseOptions(
  environment: Environment,
): FirebaseOptions {
  const missingKeys = ENVIRONMENT_KEYS.filter(key => !environment[key]);
  if (missingKeys.length > 0) {
    throw new Error(
      `Missing ${missingKeys.join(', ')} in .env (see .env.example)`,
    );
  }
  return {
    apiKey: environment.FIREBASE_API_KEY,
    appId: environment.FIREBASE_APP_ID,
    projectId: environment.FIREBASE_PROJECT_ID,
  };
}
