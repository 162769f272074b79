import {
  expectNoWrites,
  expectRejection,
  setUpBackend,
} from '../support/assertions';
import {NOW_MS} from '../support/backend';
import {createDriver} from '../support/clients';
import {
  createAcceptedOrder,
  createOpenOrder,
  createQuotedOrder,
  readOrder,
  sendOffer,
} from '../support/orders';
import {readAll} from '../support/queries';

const backend = setUpBackend();

describe('createOffer', () => {
  it("shows the driver's name, vehicle, rating and distance", async () => {
    const driver = await createDriver(backend, {
      lat: 30.0893,
      ratingAvg: 4.5,
      ratingCount: 2,
    });

    const {offerId, orderId, customer} = await createQuotedOrder(backend, {
      driver,
    });

    expect(await readAll(backend.offers)).toEqual([
      {
        id: offerId,
        orderId,
        customerId: customer.uid,
        driverId: driver.uid,
        driver: {
          name: 'Karim Samy',
          vehicleType: 'motorbike',
          ratingAvg: 4.5,
          ratingCount: 2,
        },
        driverPhotoUrl: null,
        distanceMeters: 4998,
        price: 250_00,
        etaMinutes: 8,
        status: 'pending',
        closeReason: null,
        closedAt: null,
        createdAt: NOW_MS,
      },
    ]);
  });

  it('restarts the 10 minutes on the first offer only', async () => {
    const order = await createOpenOrder(backend);

    for (const nowMs of [NOW_MS + 60_000, NOW_MS + 120_000]) {
      await sendOffer(await createDriver(backend), order.orderId, 90_00, {
        nowMs,
      });
    }

    expect((await readOrder(order)).expiresAt).toBe(NOW_MS + 660_000);
  });

  it.each([
    ['DRIVER_NOT_APPROVED', {approved: false}],
    ['DRIVER_OFFLINE', {online: false}],
    ['DRIVER_HAS_ACTIVE_ORDER', {activeOrderId: 'other-order'}],
    ['DRIVER_LOCATION_STALE', {lastSeen: NOW_MS - 120_001}],
    ['DRIVER_OUT_OF_RANGE', {lat: 30.0894}],
  ] as const)('answers %s to a driver with %j', async (errorCode, profile) => {
    const {orderId} = await createOpenOrder(backend);
    const driver = await createDriver(backend, profile);

    await expectRejection(backend, errorCode, () => sendOffer(driver, orderId));
  });

  it('refuses an order at expiresAt, before expireOrders has run', async () => {
    const nowMs = NOW_MS + 600_000;
    const {orderId} = await createOpenOrder(backend);
    const driver = await createDriver(backend, {lastSeen: nowMs});

    await expectRejection(backend, 'ORDER_EXPIRED', () =>
      sendOffer(driver, orderId, 90_00, {nowMs}),
    );
  });

  it('refuses an assigned order', async () => {
    const {orderId} = await createAcceptedOrder(backend);
    const driver = await createDriver(backend);

    await expectRejection(backend, 'ORDER_NOT_OPEN', () =>
      sendOffer(driver, orderId),
    );
  });

  it('refuses a second pending offer from the same driver', async () => {
    const {driver, orderId} = await createQuotedOrder(backend);

    await expectRejection(backend, 'OFFER_ALREADY_PENDING', () =>
      sendOffer(driver, orderId, 90_00),
    );
  });

  it('returns the first offer for a repeat', async () => {
    const {orderId} = await createOpenOrder(backend);
    const driver = await createDriver(backend);
    const input = {
      idempotencyKey: 'offer-1',
      orderId,
      price: 90_00,
      etaMinutes: 5,
    };
    const result = await driver.call('createOffer', input);

    expect(
      await expectNoWrites(backend, () => driver.call('createOffer', input)),
    ).toEqual(result);
  });
});

describe('withdrawOffer', () => {
  it('lets the driver quote a new price', async () => {
    const {driver, offerId, orderId} = await createQuotedOrder(backend);
    await driver.call('withdrawOffer', {offerId});

    await sendOffer(driver, orderId, 90_00);

    expect(await readAll(backend.offers.orderBy('price'))).toMatchObject([
      {price: 90_00, status: 'pending'},
      {price: 250_00, status: 'withdrawn', closeReason: 'driver_withdrew'},
    ]);
  });

  it('changes nothing on a repeat', async () => {
    const {driver, offerId} = await createQuotedOrder(backend);
    await driver.call('withdrawOffer', {offerId});

    await expectNoWrites(backend, () =>
      driver.call('withdrawOffer', {offerId}, {nowMs: NOW_MS + 1000}),
    );
  });

  it('refuses an accepted offer', async () => {
    const {driver, offerId} = await createAcceptedOrder(backend);

    await expectRejection(backend, 'ORDER_NOT_OPEN', () =>
      driver.call('withdrawOffer', {offerId}),
    );
  });
});
