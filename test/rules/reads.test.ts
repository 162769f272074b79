import {assertFails} from '@firebase/rules-unit-testing';
import {collection, getDocs} from 'firebase/firestore';
import {
  findAllowedCallers,
  findReaders,
  readDocument,
  setUpRulesEnvironment,
  updateDocument,
} from './rulesEnvironment';

setUpRulesEnvironment();

it.each([
  ['users/customer', ['customer', 'agent']],
  ['users/driver', ['driver', 'agent']],
  ['users/withoutAccount', ['agent', 'withoutAccount']],
  ['users/customer/notifications/first', ['customer']],
  ['driverProfiles/driver', ['driver', 'agent']],
  ['driverProfiles/unapprovedDriver', ['unapprovedDriver', 'agent']],
  ['orders/open', ['customer', 'driver', 'otherDriver', 'agent']],
  ['orders/open/photos/parcel', ['customer', 'driver', 'otherDriver', 'agent']],
  ['orders/open/private/contacts', ['customer', 'agent']],
  ['orders/assigned', ['customer', 'driver', 'agent']],
  ['orders/assigned/photos/parcel', ['customer', 'driver', 'agent']],
  ['orders/assigned/private/contacts', ['customer', 'driver', 'agent']],
  ['offers/first', ['customer', 'driver', 'agent']],
  ['messages/fromCustomer', ['customer', 'driver', 'agent']],
  ['ratings/assigned', ['customer', 'agent']],
  ['wallets/customer', ['customer', 'agent']],
  ['walletTxns/first', ['customer', 'agent']],
  ['tickets/fromCustomer', ['customer', 'agent']],
  ['tickets/fromCustomer/ticketMessages/first', ['customer', 'agent']],
  ['tickets/fromDriver', ['driver', 'agent']],
  ['tickets/fromDriver/ticketMessages/first', ['driver', 'agent']],
  ['cancellations/first', ['agent']],
  ['authCodes/first', []],
  ['unlisted/first', []],
])('%s is readable only by %j', async (path, expectedReaders) => {
  expect(await findReaders(path)).toEqual(expectedReaders);
});

it.each([
  'users',
  'driverProfiles',
  'orders',
  'offers',
  'messages',
  'ratings',
  'wallets',
  'walletTxns',
  'tickets',
  'cancellations',
])('only an agent lists %s without a filter', async path => {
  const callers = await findAllowedCallers(firestore =>
    getDocs(collection(firestore, path)),
  );

  expect(callers).toEqual(['agent']);
});

it.each([
  ['driver_arriving', ['customer', 'driver', 'agent']],
  ['in_progress', ['customer', 'driver', 'agent']],
  ['delivered', ['customer', 'agent']],
  ['cancelled', ['customer', 'agent']],
])(
  'in %s, the contacts are readable only by %j',
  async (status, expectedReaders) => {
    await updateDocument('orders/assigned', {status});

    expect(await findReaders('orders/assigned/private/contacts')).toEqual(
      expectedReaders,
    );
  },
);

it('keeps a delivered order readable by its driver', async () => {
  await updateDocument('orders/assigned', {status: 'delivered'});

  expect(await findReaders('orders/assigned')).toEqual([
    'customer',
    'driver',
    'agent',
  ]);
});

it('denies open orders to a driver whose approval was revoked', async () => {
  await updateDocument('driverProfiles/driver', {approved: false});

  await assertFails(readDocument('driver', 'orders/open'));
});

it.each([
  ['customer', 'users/customer/notifications/first'],
  ['customer', 'orders/assigned'],
  ['customer', 'orders/assigned/private/contacts'],
  ['customer', 'messages/fromCustomer'],
  ['customer', 'wallets/customer'],
  ['customer', 'tickets/fromCustomer'],
  ['driver', 'orders/open'],
  ['driver', 'offers/first'],
  ['agent', 'users/customer'],
  ['agent', 'cancellations/first'],
] as const)(
  'denies a deleted %s with a valid token %s',
  async (caller, path) => {
    await updateDocument(`users/${caller}`, {deletedAt: new Date()});

    await assertFails(readDocument(caller, path));
  },
);
