import {createCustomer, createDriver} from '../support/clients';
import {runCollidingCalls, type RacingCall} from '../support/collision';
import {
  addOffer,
  advanceOrder,
  buildOrderInput,
  buildStops,
  createAcceptedOrder,
  createOpenOrder,
  createQuotedOrder,
  readOrder,
  SECOND_STOP_DONE,
  sendOffer,
  type OrderFixture,
} from '../support/orders';
import {readLedger, readProfile} from '../support/queries';
import {createRaceTest} from './raceTest';

function buildAcceptCall({customer, offerId}: OrderFixture): RacingCall {
  return context =>
    customer.call(
      'acceptOffer',
      {offerId, expectedCashAmount: 100_00},
      context,
    );
}

it.concurrent(
  'gives a driver to one of two customers who accept at once',
  createRaceTest(async backend => {
    const first = await createQuotedOrder(backend);
    const second = await createQuotedOrder(backend, {driver: first.driver});

    const outcomes = await runCollidingCalls(
      backend,
      [first, second].map(buildAcceptCall),
    );

    expect(outcomes.sort()).toEqual(['OFFER_UNAVAILABLE', 'ok']);
  }),
);

it.concurrent(
  'holds once, without an error, when Accept is tapped five times',
  createRaceTest(async backend => {
    const order = await createQuotedOrder(backend);

    const outcomes = await runCollidingCalls(
      backend,
      Array(5).fill(buildAcceptCall(order)),
    );

    expect(outcomes).toEqual(['ok', 'ok', 'ok', 'ok', 'ok']);
    expect(await readLedger(order.customer)).toBe('hold 150 = 200, held 150');
  }),
);

it.concurrent(
  'accepts one of two offers on the same order',
  createRaceTest(async backend => {
    const first = await createQuotedOrder(backend);
    const second = await addOffer(first);

    const outcomes = await runCollidingCalls(
      backend,
      [first, second].map(buildAcceptCall),
    );

    expect(outcomes.sort()).toEqual(['ORDER_NOT_OPEN', 'ok']);
  }),
);

it.concurrent(
  'does not hold the same money for two orders of one wallet',
  createRaceTest(async backend => {
    const first = await createQuotedOrder(backend);
    const second = await createQuotedOrder(backend, {customer: first.customer});

    const outcomes = await runCollidingCalls(
      backend,
      [first, second].map(buildAcceptCall),
    );

    expect(outcomes.sort()).toEqual(['PAYMENT_SPLIT_CHANGED', 'ok']);
    expect(await readLedger(first.customer)).toBe('hold 150 = 200, held 150');
  }),
);

it.concurrent(
  'leaves no offer pending when a new one races an acceptance',
  createRaceTest(async backend => {
    const order = await createQuotedOrder(backend);
    const rival = await createDriver(backend);

    const outcomes = await runCollidingCalls(backend, [
      buildAcceptCall(order),
      context => sendOffer(rival, order.orderId, 90_00, context),
    ]);

    expect([
      ['ok', 'ok'],
      ['ok', 'ORDER_NOT_OPEN'],
    ]).toContainEqual(outcomes);
  }),
);

it.concurrent(
  'never assigns a driver who goes offline at the same moment',
  createRaceTest(async backend => {
    const order = await createQuotedOrder(backend);

    const outcomes = await runCollidingCalls(backend, [
      buildAcceptCall(order),
      context => order.driver.call('setDriverOnline', {online: false}, context),
    ]);

    expect([
      ['ok', 'DRIVER_HAS_ACTIVE_ORDER'],
      ['OFFER_UNAVAILABLE', 'ok'],
    ]).toContainEqual(outcomes);
  }),
);

it.concurrent(
  'keeps one of two offers that a driver sends at once',
  createRaceTest(async backend => {
    const {orderId} = await createQuotedOrder(backend);
    const driver = await createDriver(backend);

    const outcomes = await runCollidingCalls(
      backend,
      [80_00, 90_00].map(
        price => context => sendOffer(driver, orderId, price, context),
      ),
    );

    expect(outcomes.sort()).toEqual(['OFFER_ALREADY_PENDING', 'ok']);
  }),
);

it.concurrent(
  'advances one stop when Next stop is sent twice',
  createRaceTest(async backend => {
    const order = await createAcceptedOrder(backend, {
      status: 'in_progress',
      stops: buildStops('pickup', 'pickup', 'dropoff', 'dropoff'),
    });

    const outcomes = await runCollidingCalls(
      backend,
      Array(2).fill(context => advanceOrder(order, SECOND_STOP_DONE, context)),
    );

    const {stops} = await readOrder(order);
    expect(outcomes).toEqual(['ok', 'ok']);
    expect(stops.filter(stop => stop.doneAt !== null)).toHaveLength(2);
  }),
);

it.concurrent(
  'creates one of two orders that compete for the fifth slot',
  createRaceTest(async backend => {
    const customer = await createCustomer(backend);
    for (let index = 0; index < 4; index++) {
      await createOpenOrder(backend, {customer});
    }

    const outcomes = await runCollidingCalls(
      backend,
      Array(2).fill(context =>
        customer.call('createOrder', buildOrderInput(), context),
      ),
    );

    expect(outcomes.sort()).toEqual(['ORDER_LIMIT_REACHED', 'ok']);
  }),
);

it.concurrent(
  'keeps ratingAvg exact when ratings arrive together',
  createRaceTest(async backend => {
    const driver = await createDriver(backend);
    const calls: RacingCall[] = [];
    for (const stars of [5, 4, 1]) {
      const {customer, orderId} = await createAcceptedOrder(backend, {
        driver,
        status: 'delivered',
      });
      calls.push(context =>
        customer.call('submitRating', {orderId, stars}, context),
      );
    }

    await runCollidingCalls(backend, calls);

    expect(await readProfile(driver)).toMatchObject({
      ratingCount: 3,
      ratingAvg: 10 / 3,
    });
  }),
);
