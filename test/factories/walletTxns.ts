import {NOW_MS} from './models';

/** A succeeded top-up of 200 EGP. */
export function buildTopUpTxn(overrides = {}) {
  return {
    id: 'txn-1',
    userId: 'customer-1',
    seq: 1,
    type: 'topup',
    amount: 20_000,
    status: 'succeeded',
    chargeKind: null,
    cause: null,
    orderId: null,
    orderCode: null,
    idempotencyKey: 'key-1',
    providerRef: null,
    paymentResult: 'succeeded',
    agentId: null,
    reason: null,
    createdAt: NOW_MS,
    ...overrides,
  };
}

export function buildPendingTopUpTxn(overrides = {}) {
  return buildTopUpTxn({status: 'pending', paymentResult: null, ...overrides});
}

export function buildHoldTxn(overrides = {}) {
  return buildTopUpTxn({
    id: 'txn-2',
    seq: 2,
    type: 'hold',
    amount: 15_000,
    cause: 'offer_accepted',
    orderId: 'order-1',
    orderCode: 'K7M2QX',
    idempotencyKey: null,
    paymentResult: null,
    ...overrides,
  });
}
