import type {CallableName} from '@domain/callables';
import {ARRIVED, buildOrderInput} from '../support/orders';

const idempotencyKey = 'key-1';
const orderId = 'missing-order';
const offerId = `${orderId}_${'0'.repeat(24)}_missing-driver`;
const ticketId = 'missing-ticket';
const reason = 'Reason';

/** Input that passes each callable's schema. Its ids name no document. */
export const VALID_INPUTS: Record<CallableName, object> = {
  requestCode: {phone: '01099990001'},
  verifyCode: {phone: '01099990002', code: '123456'},
  createAccount: {role: 'customer', name: 'Mona', language: 'ar'},
  deleteAccount: {},
  getServerTime: {},
  setDriverOnline: {online: false},
  updateDriverLocation: {lat: 30, lng: 31},
  setDriverApproval: {driverId: 'missing-driver', approved: true},
  createOrder: buildOrderInput({idempotencyKey}),
  createOffer: {idempotencyKey, orderId, price: 50_00, etaMinutes: 5},
  withdrawOffer: {offerId},
  acceptOffer: {offerId, expectedCashAmount: 0},
  advanceStatus: {orderId, ...ARRIVED},
  submitRating: {orderId, stars: 5},
  cancelOrder: {orderId, reason},
  topUp: {idempotencyKey, amount: 50_00},
  agentRefund: {
    idempotencyKey,
    orderId,
    expectedStatus: 'delivered',
    expectedRefundedAmount: 0,
    amount: 10_00,
    reason,
  },
  adjustWallet: {idempotencyKey, userId: 'missing-user', amount: 10_00, reason},
  markCancellationReviewed: {cancellationId: 'missing-cancellation'},
  markMessagesRead: {orderId},
  createTicket: {idempotencyKey, orderId, subject: 'Subject', text: 'Text'},
  replyToTicket: {idempotencyKey, ticketId, text: 'Text'},
  closeTicket: {ticketId},
};
