import {getContactsRef} from '../../../functions/src/database/collections';
import {
  expectNoWrites,
  expectRejection,
  setUpBackend,
} from '../support/assertions';
import {NOW_MS} from '../support/backend';
import {
  acceptOffer,
  addOffer,
  createAcceptedOrder,
  createQuotedOrder,
  readOrder,
  type OrderFixture,
} from '../support/orders';
import {readDocument, readLedger} from '../support/queries';

const backend = setUpBackend();

function sendAcceptance(
  {customer, offerId}: OrderFixture,
  expectedCashAmount: number,
  nowMs = NOW_MS,
) {
  return customer.call('acceptOffer', {offerId, expectedCashAmount}, {nowMs});
}

async function readOfferState({offerId}: OrderFixture) {
  const {status, closeReason} = await readDocument(backend.offers.doc(offerId));
  return [status, closeReason];
}

describe('acceptOffer', () => {
  it.each([
    ['wallet_partial', 250_00, 100_00, 'hold 150 = 200, held 150'],
    ['wallet_partial', 120_00, 0, 'hold 120 = 200, held 120'],
    ['wallet_full', 180_00, 0, 'hold 180 = 200, held 180'],
    ['wallet_full', 250_00, 50_00, 'hold 200 = 200, held 200'],
    ['cash', 250_00, 250_00, 'no rows = 200, held 0'],
  ] as const)(
    'with paymentMode=%s and price=%i leaves cashAmount=%i: %s',
    async (paymentMode, price, cashAmount, expectedLedger) => {
      const order = await createQuotedOrder(backend, {paymentMode, price});

      await sendAcceptance(order, cashAmount);

      expect(await readOrder(order)).toMatchObject({
        status: 'assigned',
        price,
        cashAmount,
      });
      expect(await readLedger(order.customer)).toBe(expectedLedger);
    },
  );

  it('gives both parties the names, the plate and the phones', async () => {
    const order = await createAcceptedOrder(backend);

    expect(await readOrder(order)).toMatchObject({
      customerName: 'Mona Adel',
      driver: {name: 'Karim Samy', plate: 'ABC 123'},
    });
    expect(
      await readDocument(getContactsRef(backend.db, order.orderId)),
    ).toMatchObject({
      customerPhone: order.customer.phone,
      driverPhone: order.driver.phone,
    });
  });

  it('rejects the pending rivals and leaves a withdrawn one as it is', async () => {
    const order = await createQuotedOrder(backend);
    const pendingRival = await addOffer(order);
    const withdrawnRival = await addOffer(order);
    await withdrawnRival.driver.call('withdrawOffer', {
      offerId: withdrawnRival.offerId,
    });

    await acceptOffer(order);

    expect(
      await Promise.all(
        [order, pendingRival, withdrawnRival].map(readOfferState),
      ),
    ).toEqual([
      ['accepted', null],
      ['rejected', 'other_offer_accepted'],
      ['withdrawn', 'driver_withdrew'],
    ]);
  });

  it("withdraws the driver's offers on other orders", async () => {
    const otherOrder = await createQuotedOrder(backend);

    await createAcceptedOrder(backend, {driver: otherOrder.driver});

    expect(await readOfferState(otherOrder)).toEqual([
      'withdrawn',
      'driver_assigned_elsewhere',
    ]);
  });

  it.each([
    ['as current when it is 59 s old', 59_000, NOW_MS + 59_000],
    [
      'as delayed when the driver has been silent for 5 minutes',
      300_000,
      NOW_MS,
    ],
  ])(
    "copies the profile's position %s",
    async (_title, elapsedMs, updatedAt) => {
      const order = await createQuotedOrder(backend);

      await sendAcceptance(order, 100_00, NOW_MS + elapsedMs);

      expect((await readOrder(order)).driverLocation).toEqual({
        lat: 30.0444,
        lng: 31.2357,
        heading: null,
        updatedAt,
      });
    },
  );

  it('refuses a split other than the one that the customer saw', async () => {
    const order = await createQuotedOrder(backend, {balance: 40_00});

    await expectRejection(
      backend,
      'PAYMENT_SPLIT_CHANGED',
      () => sendAcceptance(order, 100_00),
      {cashAmount: 210_00},
    );
  });

  it('refuses a withdrawn offer', async () => {
    const order = await createQuotedOrder(backend);
    await order.driver.call('withdrawOffer', {offerId: order.offerId});

    await expectRejection(backend, 'OFFER_UNAVAILABLE', () =>
      acceptOffer(order),
    );
  });

  it('refuses an order at expiresAt, before expireOrders has run', async () => {
    const order = await createQuotedOrder(backend);

    await expectRejection(backend, 'ORDER_EXPIRED', () =>
      sendAcceptance(order, 100_00, NOW_MS + 600_000),
    );
  });

  it.each(['assigned', 'delivered'] as const)(
    'changes nothing on a repeat in %s',
    async status => {
      const order = await createAcceptedOrder(backend, {status});

      await expectNoWrites(backend, () => sendAcceptance(order, 100_00));
    },
  );
});
