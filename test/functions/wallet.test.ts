import {
  expectNoWrites,
  expectRejection,
  setUpBackend,
} from './support/assertions';
import {createAgent, createCustomer, type Client} from './support/clients';
import {createAcceptedOrder} from './support/orders';
import {readLedger, readWalletTxns} from './support/queries';

jest.mock('firebase-functions/logger');

const backend = setUpBackend();

describe('topUp', () => {
  const SUCCESS = {result: 'succeeded', providerRef: 'payment-7'};

  function sendTopUp(customer: Client, start: jest.Mock, amount = 200_00) {
    return customer.call(
      'topUp',
      {idempotencyKey: 'top-up-1', amount},
      {providers: {paymentGateway: {start}}},
    );
  }

  it.each([
    ['succeeded', 'succeeded', 'no rows = 200, held 0'],
    ['failed', 'failed', 'no rows = 0, held 0'],
    ['cancelled', 'failed', 'no rows = 0, held 0'],
  ])(
    'settles a %s payment as a %s row',
    async (result, status, expectedLedger) => {
      const customer = await createCustomer(backend);

      const response = await sendTopUp(
        customer,
        jest.fn().mockResolvedValue({...SUCCESS, result}),
      );

      expect(response).toEqual({status: result});
      expect(await readLedger(customer)).toBe(expectedLedger);
      expect(await readWalletTxns(customer)).toMatchObject([
        {type: 'topup', amount: 200_00, status, providerRef: 'payment-7'},
      ]);
    },
  );

  it('answers a repeat with the first result and does not call the gateway again', async () => {
    const customer = await createCustomer(backend);
    const start = jest.fn().mockResolvedValue(SUCCESS);
    await sendTopUp(customer, start);

    const response = await expectNoWrites(backend, () =>
      sendTopUp(customer, start),
    );

    expect(response).toEqual({status: 'succeeded'});
    expect(start).toHaveBeenCalledTimes(1);
  });

  it('leaves the row pending when the gateway throws', async () => {
    const customer = await createCustomer(backend);

    const response = await sendTopUp(
      customer,
      jest.fn().mockRejectedValue(new Error('Gateway timeout')),
    );

    expect(response).toEqual({status: 'pending'});
    expect(await readLedger(customer)).toBe('no rows = 0, held 0');
    expect(await readWalletTxns(customer)).toMatchObject([
      {status: 'pending', idempotencyKey: 'top-up-1'},
    ]);
  });

  it('settles a pending row on a repeat, with the same key at the gateway', async () => {
    const customer = await createCustomer(backend);
    const start = jest
      .fn()
      .mockRejectedValueOnce(new Error('Gateway timeout'))
      .mockResolvedValue(SUCCESS);
    await sendTopUp(customer, start);

    await sendTopUp(customer, start);

    expect(start).toHaveBeenLastCalledWith({
      userId: customer.uid,
      amount: 200_00,
      idempotencyKey: 'top-up-1',
    });
    expect(await readWalletTxns(customer)).toMatchObject([
      {status: 'succeeded'},
    ]);
    expect(await readLedger(customer)).toBe('no rows = 200, held 0');
  });

  it('refuses the same key with another amount', async () => {
    const customer = await createCustomer(backend);
    const start = jest.fn().mockResolvedValue(SUCCESS);
    await sendTopUp(customer, start);

    await expectRejection(backend, 'IDEMPOTENCY_KEY_CONFLICT', () =>
      sendTopUp(customer, start, 500_00),
    );
  });
});

describe('adjustWallet with a balance of 200 EGP, of which 150 are held', () => {
  let agent: Client;
  let customer: Client;

  beforeEach(async () => {
    agent = await createAgent(backend);
    ({customer} = await createAcceptedOrder(backend));
  });

  function adjustWallet(amount: number, userId = customer.uid) {
    return agent.call('adjustWallet', {
      idempotencyKey: 'adjustment-1',
      userId,
      amount,
      reason: 'Correction',
    });
  }

  it.each([
    [25_50, 'hold 150, adjustment 25.5 = 225.5, held 150'],
    [-50_00, 'hold 150, adjustment -50 = 150, held 150'],
  ])(
    'applies %i piastres and stores the agent and the reason',
    async (amount, expectedLedger) => {
      await adjustWallet(amount);

      expect(await readLedger(customer)).toBe(expectedLedger);
      expect((await readWalletTxns(customer)).at(-1)).toMatchObject({
        agentId: agent.uid,
        reason: 'Correction',
      });
    },
  );

  it('does not deduct held money', async () => {
    await expectRejection(
      backend,
      'ADJUSTMENT_LIMIT_EXCEEDED',
      () => adjustWallet(-50_01),
      {maxAmount: 50_00},
    );
  });

  it('changes nothing on a repeat', async () => {
    await adjustWallet(-50_00);

    await expectNoWrites(backend, () => adjustWallet(-50_00));
  });

  it('refuses the same key for another customer', async () => {
    const otherCustomer = await createCustomer(backend);
    await adjustWallet(10_00);

    await expectRejection(backend, 'IDEMPOTENCY_KEY_CONFLICT', () =>
      adjustWallet(10_00, otherCustomer.uid),
    );
  });
});
