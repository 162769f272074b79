import {initializeApp} from 'firebase/app';
import {getAuth} from 'firebase/auth';
import {getFirestore} from 'firebase/firestore';
import {createFirebaseClient} from '@/shared/api/firebaseClient';
import {connectEmulators, signInAsUser} from '../connectEmulators';
import {SIMULATION_SETTINGS_PATH} from '../devDocuments';
import {db} from '../emulatorAdmin';
import {DEV_FIREBASE_OPTIONS, LOOPBACK_HOST} from '../emulatorConfig';
import type {Account} from '../factories/accounts';
import type {SeedAccounts} from '../seed/seedAccounts';
import {runCustomerStep} from './simulatedCustomer';
import {runDriverStep} from './simulatedDriver';

/** The returned account calls the Functions emulator with its own ID token, as the app does. */
async function signInAccount(account: Account): Promise<Account> {
  const app = initializeApp(DEV_FIREBASE_OPTIONS, account.id);
  const client = createFirebaseClient(app, getAuth(app), getFirestore(app));
  connectEmulators(client, LOOPBACK_HOST);
  await signInAsUser(client.auth, account.id);
  return {...account, call: client.callFunction};
}

/** Returns a function that lets each simulated user act once. Steps keep no state outside Firestore. */
export async function createSimulation({
  simulatedCustomer,
  simulatedDrivers,
}: SeedAccounts): Promise<() => Promise<void>> {
  const customer = await signInAccount(simulatedCustomer);
  const drivers = await Promise.all(simulatedDrivers.map(signInAccount));
  const simulatedUserIds = [customer, ...drivers].map(({id}) => id);
  const settingsRef = db.doc(SIMULATION_SETTINGS_PATH);
  await settingsRef.set({isEnabled: true});

  return async () => {
    if (!(await settingsRef.get()).get('isEnabled')) {
      return;
    }
    for (const [driverIndex, driver] of drivers.entries()) {
      await runDriverStep(driver, driverIndex, simulatedUserIds);
    }
    await runCustomerStep(customer, simulatedUserIds);
  };
}
