import {CANCELLATION_FEE, MINUTE_MS} from '@domain/limits';
import type {OrderDocument, OrderStatus} from '@domain/order';
import {expireOrders} from '../../functions/src/orders/expireOrders';
import {collections, db} from '../emulatorAdmin';
import {createDriver, type Account} from './accounts';
import {
  acceptOffer,
  advanceOrder,
  createOffer,
  postRequest,
  readOrder,
  type QuoteOptions,
  type RequestOptions,
} from './orderSteps';

export interface OrderOptions extends RequestOptions, QuoteOptions {
  customer: Account;
  /** Must be online and idle. A status that needs a driver creates one by default. */
  driver?: Account;
  status?: OrderStatus;
  /** For `cancelled`: the status in which the customer cancels. */
  cancelledIn?: 'open' | 'assigned' | 'driver_arriving';
  /** A past time. The steps then follow it some minutes apart. */
  createdAt?: number;
}

const STEP_INTERVAL_MS = 6 * MINUTE_MS;

/** Moves the order's deadline to `nowMs` and runs the scheduled handler. */
export async function expireOrder(
  {id}: Pick<OrderDocument, 'id'>,
  nowMs = Date.now(),
): Promise<OrderDocument> {
  await collections.orders.doc(id).set({expiresAt: nowMs}, {merge: true});
  await expireOrders({db, nowMs});
  return readOrder(id);
}

/** Takes a new order to `status` through the real handlers. */
export async function createOrder({
  customer,
  driver,
  status = 'open',
  cancelledIn = 'open',
  createdAt = Date.now(),
  price,
  etaMinutes,
  ...request
}: OrderOptions): Promise<OrderDocument> {
  let stepTimeMs = createdAt;
  function getNextStepTime(): number {
    stepTimeMs = Math.min(stepTimeMs + STEP_INTERVAL_MS, Date.now());
    return stepTimeMs;
  }

  let order = await postRequest(customer, request, createdAt);
  if (status === 'expired') {
    return expireOrder(order, Math.min(order.expiresAt, Date.now()));
  }

  const targetStatus = status === 'cancelled' ? cancelledIn : status;
  if (targetStatus !== 'open') {
    driver ??= await createDriver({language: customer.language});
    const offer = await createOffer(
      driver,
      order,
      {price, etaMinutes},
      createdAt,
    );
    order = await acceptOffer(customer, offer, getNextStepTime());
    if (targetStatus !== 'assigned') {
      await driver.call('updateDriverLocation', order.pickup);
    }
    while (order.status !== targetStatus) {
      order = await advanceOrder(driver, order, getNextStepTime());
    }
  }

  if (status === 'cancelled') {
    await customer.call(
      'cancelOrder',
      {
        orderId: order.id,
        expectedOfferId: order.acceptedOfferId,
        expectedFee: CANCELLATION_FEE,
        reason: 'plans_changed',
      },
      getNextStepTime(),
    );
    return readOrder(order.id);
  }
  return order;
}
