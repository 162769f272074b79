import {assertFails, assertSucceeds} from '@firebase/rules-unit-testing';
import {
  deleteDoc,
  doc,
  serverTimestamp,
  setDoc,
  updateDoc,
  type DocumentData,
} from 'firebase/firestore';
import {MAX_MESSAGE_LENGTH} from '@domain/limits';
import {CONVERSATION, type Caller} from './rulesData';
import {
  findAllowedCallers,
  findReaders,
  getClient,
  readDocument,
  setUpRulesEnvironment,
  updateDocument,
} from './rulesEnvironment';

setUpRulesEnvironment();

function sendMessage(sender: Caller, overrides: DocumentData = {}) {
  return setDoc(doc(getClient(sender), 'messages/new'), {
    ...CONVERSATION,
    id: 'new',
    senderId: sender,
    text: 'Third floor',
    sentAt: serverTimestamp(),
    readAt: null,
    ...overrides,
  });
}

describe('sending a message', () => {
  it.each(['customer', 'driver'] as const)(
    "is allowed for the order's %s",
    async sender => {
      await assertSucceeds(sendMessage(sender));
    },
  );

  it.each([
    'otherCustomer',
    'otherDriver',
    'agent',
    'withoutAccount',
    'signedOut',
  ] as const)('is denied for %s', async sender => {
    await assertFails(sendMessage(sender));
  });

  it.each(['driver_arriving', 'in_progress'])(
    'is allowed in %s',
    async status => {
      await updateDocument('orders/assigned', {status});

      await assertSucceeds(sendMessage('customer'));
    },
  );

  it.each(['open', 'delivered', 'cancelled', 'expired'])(
    'is denied in %s',
    async status => {
      await updateDocument('orders/assigned', {status});

      await assertFails(sendMessage('customer'));
    },
  );

  it('is allowed with Arabic text of the maximum length', async () => {
    await assertSucceeds(
      sendMessage('customer', {text: 'م'.repeat(MAX_MESSAGE_LENGTH)}),
    );
  });

  it.each([
    ['the other party as the sender', {senderId: 'driver'}],
    ['a read mark', {readAt: serverTimestamp()}],
    ["the device's time", {sentAt: new Date(0)}],
    ['an id that is not the document id', {id: 'other'}],
    ["a driver who is not the order's", {driverId: 'otherDriver'}],
    ["a customer who is not the order's", {customerId: 'otherCustomer'}],
    ['a missing order', {orderId: 'missing'}],
    ['an unknown field', {isPinned: true}],
    ['blank text', {text: ' \n'}],
    [
      'text over the maximum length',
      {text: 'a'.repeat(MAX_MESSAGE_LENGTH + 1)},
    ],
  ])('is denied with %s', async (_description, overrides) => {
    await assertFails(sendMessage('customer', overrides));
  });

  it("is denied for another driver who claims to be the order's", async () => {
    await assertFails(sendMessage('otherDriver', {driverId: 'otherDriver'}));
  });

  it('is denied for an id that already exists', async () => {
    await sendMessage('customer');

    await assertFails(sendMessage('customer'));
  });
});

it('lets no client set a read mark', async () => {
  const callers = await findAllowedCallers(firestore =>
    updateDoc(doc(firestore, 'messages/fromCustomer'), {
      readAt: serverTimestamp(),
    }),
  );

  expect(callers).toEqual([]);
});

it('lets no client delete a message', async () => {
  const callers = await findAllowedCallers(firestore =>
    deleteDoc(doc(firestore, 'messages/fromCustomer')),
  );

  expect(callers).toEqual([]);
});

it.each(['customer', 'driver'] as const)(
  'tells the %s that an unsent message id is missing',
  async caller => {
    const snapshot = await readDocument(caller, 'messages/unsent');

    expect(snapshot.exists()).toBe(false);
  },
);

describe('after the driver is replaced', () => {
  beforeEach(() =>
    updateDocument('orders/assigned', {driverId: 'otherDriver'}),
  );

  it('neither driver reads the earlier chat', async () => {
    expect(await findReaders('messages/fromCustomer')).toEqual([
      'customer',
      'agent',
    ]);
  });

  it("the replaced driver cannot read the next driver's chat", async () => {
    await sendMessage('customer', {driverId: 'otherDriver'});

    expect(await findReaders('messages/new')).toEqual([
      'customer',
      'otherDriver',
      'agent',
    ]);
  });

  it('the replaced driver cannot send', async () => {
    await assertFails(sendMessage('driver'));
  });

  it('the replaced driver can confirm that their own message arrived', async () => {
    await assertSucceeds(readDocument('driver', 'messages/fromDriver'));
  });
});
