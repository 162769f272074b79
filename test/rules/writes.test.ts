import {assertFails, assertSucceeds} from '@firebase/rules-unit-testing';
import {
  deleteDoc,
  deleteField,
  doc,
  setDoc,
  updateDoc,
  type DocumentData,
} from 'firebase/firestore';
import {MAX_NAME_LENGTH, MAX_PROFILE_PHOTO_LENGTH} from '@domain/limits';
import {DOCUMENTS} from './rulesData';
import {
  findAllowedCallers,
  getClient,
  setUpRulesEnvironment,
  updateDocument,
} from './rulesEnvironment';

setUpRulesEnvironment();

function createPhotoUrl(length: number) {
  return 'data:image/jpeg;base64,'.padEnd(length, 'A');
}

function updateOwnProfile(changes: DocumentData) {
  return updateDoc(doc(getClient('customer'), 'users/customer'), changes);
}

it.each([
  'users/customer/notifications/first',
  'driverProfiles/unapprovedDriver',
  'orders/assigned',
  'orders/assigned/private/contacts',
  'orders/assigned/photos/parcel',
  'offers/first',
  'ratings/assigned',
  'wallets/customer',
  'walletTxns/first',
  'tickets/fromCustomer',
  'tickets/fromCustomer/ticketMessages/first',
  'cancellations/first',
  'authCodes/first',
  'unlisted/first',
])('%s is writable by no client', async path => {
  const callers = await findAllowedCallers(firestore =>
    setDoc(doc(firestore, path), DOCUMENTS[path]),
  );

  expect(callers).toEqual([]);
});

describe('a user document', () => {
  it.each(['customer', 'driver', 'agent'])(
    'of the %s is updated only by its owner',
    async userId => {
      const callers = await findAllowedCallers(firestore =>
        updateDoc(doc(firestore, 'users', userId), {name: 'Salma'}),
      );

      expect(callers).toEqual([userId]);
    },
  );

  it('is created by no client', async () => {
    const callers = await findAllowedCallers(firestore =>
      setDoc(
        doc(firestore, 'users/withoutAccount'),
        DOCUMENTS['users/customer'],
      ),
    );

    expect(callers).toEqual([]);
  });

  it('is deleted by no client', async () => {
    const callers = await findAllowedCallers(firestore =>
      deleteDoc(doc(firestore, 'users/customer')),
    );

    expect(callers).toEqual([]);
  });

  it.each([
    [
      'an Arabic name of the maximum length',
      {name: 'م'.repeat(MAX_NAME_LENGTH)},
    ],
    ['the other language', {language: 'ar'}],
    [
      'a JPEG of the maximum length',
      {photoUrl: createPhotoUrl(MAX_PROFILE_PHOTO_LENGTH)},
    ],
    ['a PNG', {photoUrl: 'data:image/png;base64,AAA='}],
    ['no photo', {photoUrl: null}],
  ])('accepts %s', async (_description, changes) => {
    await assertSucceeds(updateOwnProfile(changes));
  });

  it.each([
    ['a role change', {role: 'agent'}],
    ['a phone change', {phone: '+201000000009'}],
    ['a deletion mark', {deletedAt: new Date()}],
    ['an unknown field', {balance: 100}],
    ['a blank name', {name: '  '}],
    ['a removed name', {name: deleteField()}],
    ['a name that is not text', {name: ['Salma']}],
    ['a name over the maximum length', {name: 'a'.repeat(MAX_NAME_LENGTH + 1)}],
    ['an unsupported language', {language: 'fr'}],
    [
      'a photo over the maximum length',
      {photoUrl: createPhotoUrl(MAX_PROFILE_PHOTO_LENGTH + 1)},
    ],
    ['a photo that is not a data URL', {photoUrl: 'file:///photo.jpg'}],
  ])('rejects %s', async (_description, changes) => {
    await assertFails(updateOwnProfile(changes));
  });

  it('rejects an update after account deletion', async () => {
    await updateDocument('users/customer', {deletedAt: new Date()});

    await assertFails(updateOwnProfile({name: 'Salma'}));
  });
});
