import {expect, test} from '@playwright/test';
import type {Language} from '@domain/user';
import {
  extractSignInCode,
  SMS_OUTBOX_COLLECTION,
} from '../../../dev/devDocuments';
import {db} from '../../../dev/emulatorAdmin';
import * as accounts from '../../../dev/factories/accounts';

function getProjectLanguage() {
  return test.info().project.use.locale as Language;
}

export function createCustomer(options?: accounts.CustomerOptions) {
  return accounts.createCustomer({language: getProjectLanguage(), ...options});
}

export function createDriver(options?: accounts.DriverOptions) {
  return accounts.createDriver({language: getProjectLanguage(), ...options});
}

export function createAgent(options?: accounts.AccountOptions) {
  return accounts.createAgent({language: getProjectLanguage(), ...options});
}

export function createUserWithoutAccount() {
  return accounts.createAuthUser(null, {language: getProjectLanguage()});
}

/** Waits until `e164Phone` has an SMS, and returns the code in the latest one. */
export async function readSignInCode(e164Phone: string) {
  const readSmsText = async () =>
    (await db.collection(SMS_OUTBOX_COLLECTION).doc(e164Phone).get()).get(
      'text',
    );

  await expect.poll(readSmsText).toBeDefined();
  return extractSignInCode(await readSmsText());
}
