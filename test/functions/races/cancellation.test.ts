import {expireOrders} from '../../../functions/src/orders/expireOrders';
import {NOW_MS} from '../support/backend';
import {createAgent, createMany} from '../support/clients';
import {runCollidingCalls, type RacingCall} from '../support/collision';
import {
  advanceOrder,
  ARRIVED,
  cancelOrder,
  createAcceptedOrder,
  createQuotedOrder,
  PICKED_UP,
  readOrder,
  refundOrder,
  SECOND_STOP_DONE,
  type OrderFixture,
} from '../support/orders';
import {readLedger} from '../support/queries';
import {createRaceTest} from './raceTest';

const UNTOUCHED = 'no rows = 200, held 0';
const HELD = 'hold 150 = 200, held 150';
const RELEASED = 'hold 150, release 150 = 200, held 0';
const FEE_CHARGED = 'hold 150, release 150, fee 10 = 190, held 0';

/** Returns each call's outcome, then the order's status and the ledger. Tests list one result for each winner. */
async function runRace(order: OrderFixture, ...calls: RacingCall[]) {
  const outcomes = await runCollidingCalls(order.customer.backend, calls);
  return [
    ...outcomes,
    (await readOrder(order)).status,
    await readLedger(order.customer),
  ];
}

it.concurrent(
  'never charges a free cancellation that races Arrived',
  createRaceTest(async backend => {
    const order = await createAcceptedOrder(backend);

    const result = await runRace(
      order,
      context => cancelOrder(order.customer, order, {expectedFee: 0}, context),
      context => advanceOrder(order, ARRIVED, context),
    );

    expect([
      ['ok', 'ORDER_CHANGED', 'cancelled', RELEASED],
      ['CANCELLATION_FEE_CHANGED', 'ok', 'driver_arriving', HELD],
    ]).toContainEqual(result);
  }),
);

it.concurrent(
  'applies either a cancellation or Picked up',
  createRaceTest(async backend => {
    const order = await createAcceptedOrder(backend, {
      status: 'driver_arriving',
    });

    const result = await runRace(
      order,
      context => cancelOrder(order.customer, order, {}, context),
      context => advanceOrder(order, PICKED_UP, context),
    );

    expect([
      ['ok', 'ORDER_CHANGED', 'cancelled', FEE_CHARGED],
      ['AGENT_REQUIRED', 'ok', 'in_progress', HELD],
    ]).toContainEqual(result);
  }),
);

it.concurrent(
  'applies either a cancellation or an acceptance',
  createRaceTest(async backend => {
    const order = await createQuotedOrder(backend);
    const {customer, offerId} = order;

    const result = await runRace(
      order,
      context => cancelOrder(customer, order, {expectedOfferId: null}, context),
      context =>
        customer.call(
          'acceptOffer',
          {offerId, expectedCashAmount: 100_00},
          context,
        ),
    );

    expect([
      ['ok', 'ORDER_NOT_OPEN', 'cancelled', UNTOUCHED],
      ['ORDER_CHANGED', 'ok', 'assigned', HELD],
    ]).toContainEqual(result);
  }),
);

it.concurrent(
  'ends an order once when a cancellation races its expiry',
  createRaceTest(async backend => {
    const order = await createQuotedOrder(backend);

    const result = await runRace(
      order,
      context =>
        cancelOrder(order.customer, order, {expectedOfferId: null}, context),
      context => expireOrders({...context, nowMs: NOW_MS + 600_000}),
    );

    expect([
      ['ok', 'ok', 'cancelled', UNTOUCHED],
      ['ok', 'ok', 'expired', UNTOUCHED],
    ]).toContainEqual(result);
    expect((await readOrder(order)).statusHistory).toHaveLength(2);
  }),
);

it.concurrent(
  'charges one fee when a cancellation races itself',
  createRaceTest(async backend => {
    const order = await createAcceptedOrder(backend, {
      status: 'driver_arriving',
    });
    const sendCancellation: RacingCall = context =>
      cancelOrder(order.customer, order, {}, context);

    const result = await runRace(order, sendCancellation, sendCancellation);

    expect(result).toEqual(['ok', 'ok', 'cancelled', FEE_CHARGED]);
  }),
);

it.concurrent(
  'releases the hold once when the customer and the driver both cancel',
  createRaceTest(async backend => {
    const order = await createAcceptedOrder(backend, {
      status: 'driver_arriving',
    });

    const result = await runRace(
      order,
      context => cancelOrder(order.customer, order, {}, context),
      context => cancelOrder(order.driver, order, {}, context),
    );

    expect([
      ['ok', 'ok', 'cancelled', FEE_CHARGED],
      ['ORDER_CHANGED', 'ok', 'open', RELEASED],
    ]).toContainEqual(result);
  }),
);

it.concurrent(
  'charges the hold once when a refund races Delivered',
  createRaceTest(async backend => {
    const order = await createAcceptedOrder(backend, {status: 'in_progress'});
    const agent = await createAgent(backend);

    const result = await runRace(
      order,
      context =>
        refundOrder(
          agent,
          order,
          {expectedStatus: 'in_progress', amount: 75_00},
          context,
        ),
      context => advanceOrder(order, SECOND_STOP_DONE, context),
    );

    expect([
      [
        'ok',
        'ORDER_CHANGED',
        'cancelled',
        'hold 150, charge 150, refund 75 = 125, held 0',
      ],
      ['ORDER_CHANGED', 'ok', 'delivered', 'hold 150, charge 150 = 50, held 0'],
    ]).toContainEqual(result);
  }),
);

it.concurrent(
  'refunds once when two agents refund the same order',
  createRaceTest(async backend => {
    const order = await createAcceptedOrder(backend, {status: 'delivered'});
    const agents = await createMany(2, () => createAgent(backend));
    const expectedLedger = 'hold 150, charge 150, refund 100 = 150, held 0';

    const result = await runRace(
      order,
      ...agents.map(
        agent => context =>
          refundOrder(agent, order, {amount: 100_00}, context),
      ),
    );

    expect([
      ['ok', 'ORDER_CHANGED', 'delivered', expectedLedger],
      ['ORDER_CHANGED', 'ok', 'delivered', expectedLedger],
    ]).toContainEqual(result);
  }),
);
