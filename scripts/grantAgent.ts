import {initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import {MAX_NAME_LENGTH} from '@domain/limits';
import {nameSchema} from '@domain/schemas/accounts';
import {signInPhoneSchema} from '@domain/schemas/fields';
import {grantAgentRole} from '../functions/src/accounts/grantAgentRole';

const USAGE = `Usage: GOOGLE_CLOUD_PROJECT=<project id> npm run agent:grant -- <phone> <name>
It uses Application Default Credentials, or the emulators when FIRESTORE_EMULATOR_HOST and
FIREBASE_AUTH_EMULATOR_HOST are set.`;

async function main([phoneText = '', ...nameWords]: string[]): Promise<void> {
  const projectId = process.env.GOOGLE_CLOUD_PROJECT;
  const nameText = nameWords.join(' ');
  if (!signInPhoneSchema.isValidSync(phoneText)) {
    throw new Error(
      `phone="${phoneText}" is not an Egyptian mobile number\n${USAGE}`,
    );
  }
  if (!nameSchema.isValidSync(nameText)) {
    throw new Error(
      `name must have 1 to ${MAX_NAME_LENGTH} characters\n${USAGE}`,
    );
  }
  if (!projectId) {
    throw new Error(`GOOGLE_CLOUD_PROJECT is not set\n${USAGE}`);
  }
  const app = initializeApp({projectId});
  const phone = signInPhoneSchema.cast(phoneText);
  const uid = await grantAgentRole(
    {db: getFirestore(app), auth: getAuth(app), nowMs: Date.now()},
    {phone, name: nameSchema.cast(nameText)},
  );
  console.log(
    `Granted role=agent to phone=${phone} (uid=${uid}) in ${projectId}`,
  );
}

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
