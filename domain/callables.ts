import {object, type InferType} from 'yup';
import * as accounts from './schemas/accounts';
import * as conversations from './schemas/conversations';
import * as money from './schemas/money';
import * as orders from './schemas/orders';
import type {TopUpStatus} from './wallet';

export const FUNCTIONS_REGION = 'europe-west1';

/** The input schema of every callable. The app and the functions derive their types from it. */
export const CALLABLE_SCHEMAS = {
  requestCode: accounts.requestCodeSchema,
  verifyCode: accounts.verifyCodeSchema,
  createAccount: accounts.createAccountSchema,
  deleteAccount: object({}),
  getServerTime: object({}),
  setDriverOnline: accounts.setDriverOnlineSchema,
  updateDriverLocation: accounts.updateDriverLocationSchema,
  setDriverApproval: accounts.setDriverApprovalSchema,
  createOrder: orders.createOrderSchema,
  createOffer: orders.createOfferSchema,
  withdrawOffer: orders.withdrawOfferSchema,
  acceptOffer: orders.acceptOfferSchema,
  advanceStatus: orders.advanceStatusSchema,
  submitRating: orders.submitRatingSchema,
  cancelOrder: money.cancelOrderSchema,
  topUp: money.topUpSchema,
  agentRefund: money.agentRefundSchema,
  adjustWallet: money.adjustWalletSchema,
  markCancellationReviewed: money.markCancellationReviewedSchema,
  markMessagesRead: conversations.markMessagesReadSchema,
  createTicket: conversations.createTicketSchema,
  replyToTicket: conversations.replyToTicketSchema,
  closeTicket: conversations.closeTicketSchema,
};

interface CallableResults {
  requestCode: {resendAfterSeconds: number};
  verifyCode: {token: string};
  getServerTime: {nowMs: number};
  createOrder: {orderId: string};
  createOffer: {offerId: string};
  topUp: {status: TopUpStatus};
  createTicket: {ticketId: string};
}

export type CallableName = keyof typeof CALLABLE_SCHEMAS;
export type CallableInput<Name extends CallableName> = InferType<
  (typeof CALLABLE_SCHEMAS)[Name]
>;
export type CallableResult<Name extends CallableName> =
  Name extends keyof CallableResults ? CallableResults[Name] : void;

/** Calls a Cloud Function. It rejects only with a DomainError. */
export type CallFunction = <Name extends CallableName>(
  name: Name,
  input: CallableInput<Name>,
) => Promise<CallableResult<Name>>;
