import {expectRejection, setUpBackend} from '../support/assertions';
import {dumpDatabase, NOW_MS} from '../support/backend';
import {
  createAgent,
  createCustomer,
  createDriver,
  getOutcome,
} from '../support/clients';
import {
  buildOrderInput,
  createAcceptedOrder,
  createOpenOrder,
  createQuotedOrder,
} from '../support/orders';
import {readDocument, readLedger, readProfile} from '../support/queries';
import {startSignIn} from '../support/signIn';

jest.mock('firebase-functions/logger');

const backend = setUpBackend();
const PHOTO_URL = 'data:image/jpeg;base64,cGhvdG8=';
const TICKET_INPUT = {subject: 'Question', text: 'Hello'};

describe('deleteAccount is refused', () => {
  it('with an open order', async () => {
    const {customer} = await createOpenOrder(backend);

    await expectRejection(backend, 'ACCOUNT_HAS_UNFINISHED_ORDER', () =>
      customer.call('deleteAccount'),
    );
  });

  it.each(['customer', 'driver'])(
    'for the %s of an active order',
    async role => {
      const order = await createAcceptedOrder(backend);

      await expectRejection(backend, 'ACCOUNT_HAS_UNFINISHED_ORDER', () =>
        order[role].call('deleteAccount'),
      );
    },
  );

  it('with a pending top-up', async () => {
    const customer = await createCustomer(backend);
    const start = () => Promise.reject(new Error('Gateway timeout'));
    await customer.call(
      'topUp',
      {amount: 50_00},
      {providers: {paymentGateway: {start}}},
    );

    await expectRejection(backend, 'ACCOUNT_HAS_PENDING_TOP_UP', () =>
      customer.call('deleteAccount'),
    );
  });
});

describe('deleteAccount', () => {
  async function findStoredTexts(texts: string[]) {
    const storedText = JSON.stringify(await dumpDatabase(backend));
    return texts.filter(text => storedText.includes(text));
  }

  it("erases every copy of a customer's name, phone, contacts and photo", async () => {
    const {customer} = await createAcceptedOrder(backend, {
      status: 'delivered',
      serviceType: 'parcel',
      parcelSize: 'small',
      parcelPhotoUrl: PHOTO_URL,
    });
    await customer.call('createTicket', TICKET_INPUT);

    await customer.call('deleteAccount');

    expect(
      await findStoredTexts([
        'Mona',
        customer.phone,
        'Hany',
        '+201112223334',
        PHOTO_URL,
        'Karim',
      ]),
    ).toEqual(['Karim']);
  });

  it("erases every copy of a driver's name, phone and photo", async () => {
    const driver = await createDriver(backend, {photoUrl: PHOTO_URL});
    await createAcceptedOrder(backend, {status: 'delivered', driver});
    await driver.call('createTicket', TICKET_INPUT);

    await driver.call('deleteAccount');

    expect(
      await findStoredTexts(['Karim', driver.phone, PHOTO_URL, 'Mona']),
    ).toEqual(['Mona']);
  });

  it('keeps the ledger', async () => {
    const {customer} = await createAcceptedOrder(backend, {
      status: 'delivered',
    });

    await customer.call('deleteAccount');

    expect(await readLedger(customer)).toBe(
      'hold 150, charge 150 = 50, held 0',
    );
  });

  it('takes a driver offline for good and withdraws their offers', async () => {
    const {driver, offerId} = await createQuotedOrder(backend);

    await driver.call('deleteAccount');

    expect(await readProfile(driver)).toMatchObject({
      online: false,
      approved: false,
    });
    expect((await readDocument(backend.offers.doc(offerId))).status).toBe(
      'withdrawn',
    );
  });

  it('is not blocked by an open order past expiresAt', async () => {
    const {customer} = await createOpenOrder(backend);

    const outcome = await getOutcome(
      customer.call('deleteAccount', {}, {nowMs: NOW_MS + 600_000}),
    );

    expect(outcome).toBe('ok');
  });

  it('succeeds again on a retry', async () => {
    const customer = await createCustomer(backend);
    await customer.call('deleteAccount');

    expect(await getOutcome(customer.call('deleteAccount'))).toBe('ok');
  });

  it.each([false, true])(
    'lets the number register as a new user (isInterrupted=%s)',
    async isInterrupted => {
      const {uid, phone, call} = await createCustomer(backend);
      await backend.auth.createUser({uid, phoneNumber: phone});
      if (isInterrupted) {
        jest
          .spyOn(backend.auth, 'deleteUser')
          .mockRejectedValueOnce(new Error('Connection reset'));
      }

      await getOutcome(call('deleteAccount'));

      const {verifyCode, code} = await startSignIn(backend, phone);
      expect(await verifyCode(code)).not.toBe(uid);
    },
  );
});

describe("a deleted account's token", () => {
  it.each([
    ['createOrder', buildOrderInput()],
    ['topUp', {amount: 50_00}],
    ['createTicket', TICKET_INPUT],
  ] as const)('cannot call %s', async (name, input) => {
    const customer = await createCustomer(backend);
    await customer.call('deleteAccount');

    await expectRejection(backend, 'ACCOUNT_DELETED', () =>
      customer.call(name, input),
    );
  });

  it('cannot act as an agent', async () => {
    const {uid: userId} = await createCustomer(backend);
    const agent = await createAgent(backend);
    await agent.call('deleteAccount');

    await expectRejection(backend, 'ACCOUNT_DELETED', () =>
      agent.call('adjustWallet', {userId, amount: 50_00, reason: 'Gift'}),
    );
  });
});
