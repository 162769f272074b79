import {ValidationError} from 'yup';
import {
  CALLABLE_SCHEMAS,
  type CallableInput,
  type CallableName,
  type CallableResult,
} from '@domain/callables';
import {DomainError} from '@domain/errors';
import {createAccount} from '../accounts/createAccount';
import {deleteAccount} from '../accounts/deleteAccount';
import {requestCode} from '../accounts/requestCode';
import {verifyCode} from '../accounts/verifyCode';
import {agentRefund} from '../cancellations/agentRefund';
import {cancelOrder} from '../cancellations/cancelOrder';
import {markCancellationReviewed} from '../cancellations/markCancellationReviewed';
import {markMessagesRead} from '../chat/markMessagesRead';
import {setDriverApproval} from '../drivers/setDriverApproval';
import {setDriverOnline} from '../drivers/setDriverOnline';
import {updateDriverLocation} from '../drivers/updateDriverLocation';
import {acceptOffer} from '../offers/acceptOffer';
import {createOffer} from '../offers/createOffer';
import {withdrawOffer} from '../offers/withdrawOffer';
import {advanceStatus} from '../orders/advanceStatus';
import {createOrder} from '../orders/createOrder';
import {submitRating} from '../orders/submitRating';
import {closeTicket} from '../support/closeTicket';
import {createTicket} from '../support/createTicket';
import {replyToTicket} from '../support/replyToTicket';
import {adjustWallet} from '../wallet/adjustWallet';
import {topUp} from '../wallet/topUp';
import type {CallContext} from './context';

type Handlers = {
  [Name in CallableName]: (
    context: CallContext,
    input: CallableInput<Name>,
  ) => Promise<CallableResult<Name>>;
};

const HANDLERS: Handlers = {
  requestCode,
  verifyCode,
  createAccount,
  deleteAccount,
  getServerTime: async ({nowMs}) => ({nowMs}),
  setDriverOnline,
  updateDriverLocation,
  setDriverApproval,
  createOrder,
  createOffer,
  withdrawOffer,
  acceptOffer,
  advanceStatus,
  submitRating,
  cancelOrder,
  topUp,
  agentRefund,
  adjustWallet,
  markCancellationReviewed,
  markMessagesRead,
  createTicket,
  replyToTicket,
  closeTicket,
};

export const CALLABLE_NAMES = Object.keys(HANDLERS) as CallableName[];

function parseInput<Name extends CallableName>(
  name: Name,
  data: unknown,
): CallableInput<Name> {
  try {
    return CALLABLE_SCHEMAS[name].validateSync(data ?? {}, {
      stripUnknown: true,
    });
  } catch (error) {
    if (!ValidationError.isError(error)) {
      throw error;
    }
    const path = error.path ?? '';
    throw new DomainError(
      'INVALID_ARGUMENT',
      `Input of ${name} fails rule=${error.type} at path="${path}"`,
      {path},
    );
  }
}

/** Validates `data` against the callable's schema and runs its handler. */
export async function invokeHandler<Name extends CallableName>(
  name: Name,
  context: CallContext,
  data: unknown,
): Promise<CallableResult<Name>> {
  return HANDLERS[name](context, parseInput(name, data));
}
