import {TEST_LOGINS} from '../data/testLogins';
import {
  createAgent,
  createCustomer,
  createDriver,
  type Account,
} from '../factories/accounts';

export interface SeedAccounts extends Record<
  keyof typeof TEST_LOGINS,
  Account
> {
  simulatedCustomer: Account;
  simulatedDrivers: [motorbike: Account, car: Account, newCar: Account];
}

export async function seedAccounts(): Promise<SeedAccounts> {
  return {
    customer: await createCustomer(TEST_LOGINS.customer),
    newCustomer: await createCustomer(TEST_LOGINS.newCustomer),
    driver: await createDriver({
      ...TEST_LOGINS.driver,
      vehicleType: 'car',
      plate: 'س ن د 7315',
      ratingAvg: 4.8,
      ratingCount: 90,
    }),
    unapprovedDriver: await createDriver({
      ...TEST_LOGINS.unapprovedDriver,
      vehicleType: 'van',
      plate: 'ج ل ب 1946',
      approved: false,
    }),
    agent: await createAgent(TEST_LOGINS.agent),
    simulatedCustomer: await createCustomer({name: 'Salma Tarek'}),
    simulatedDrivers: await Promise.all([
      createDriver({name: 'Ahmed Hassan', ratingAvg: 4.9, ratingCount: 310}),
      createDriver({
        name: 'Karim Fathy',
        vehicleType: 'car',
        plate: 'م ع ف 2657',
        ratingAvg: 4.6,
        ratingCount: 85,
      }),
      createDriver({
        name: 'Mostafa Gamal',
        vehicleType: 'car',
        plate: 'ر و ص 9034',
      }),
    ]),
  };
}
