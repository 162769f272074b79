import {ARRIVAL_RADIUS_METERS, CANCELLATION_FEE} from './limits';
import type {ActiveStatus, Order} from './order';
import type {Role} from './user';

export const CUSTOMER_CANCEL_REASONS = [
  'plans_changed',
  'driver_late',
  'wrong_address',
  'driver_asked',
  'other',
] as const;
export const DRIVER_CANCEL_REASONS = [
  'vehicle_problem',
  'customer_unreachable',
  'pickup_not_found',
  'customer_asked',
  'other',
] as const;

export type CancelReasonCode =
  | (typeof CUSTOMER_CANCEL_REASONS)[number]
  | (typeof DRIVER_CANCEL_REASONS)[number];

export interface AllowedCancellation {
  kind: 'allowed';
  nextStatus: 'cancelled' | 'open';
  releasedAmount: number;
  fee: number;
}

export type CancellationOutcome =
  | AllowedCancellation
  /** From pickup on, only `agentRefund` ends or refunds the order. */
  | {kind: 'agent_required'}
  /** The call succeeds and changes nothing. */
  | {kind: 'already_ended'};

/** `cancellations/{id}`: the record of one cancellation after acceptance. */
export interface Cancellation {
  /** The accepted offer's id: an assignment is cancelled at most once. */
  id: string;
  orderId: string;
  orderCode: string;
  customerId: string;
  driverId: string;
  cancelledBy: Role;
  cancelledByUserId: string;
  reason: string | null;
  orderStatus: ActiveStatus;
  price: number;
  heldAmount: number;
  fee: number;
  /** Refunded by agents, at the cancellation or afterwards. */
  refundedAmount: number;
  minutesSinceAcceptance: number;
  etaMinutes: number;
  arrivalDistanceMeters: number | null;
  createdAt: number;
  reviewedAt: number | null;
  reviewedBy: string | null;
}

/** The cancellation policy. The cancel sheet and the `cancelOrder` callable both use it. */
export function getCancellationOutcome(
  order: Pick<Order, 'status' | 'walletAmount'>,
  callerRole: Role,
): CancellationOutcome {
  switch (order.status) {
    case 'open':
      return {
        kind: 'allowed',
        nextStatus: 'cancelled',
        releasedAmount: 0,
        fee: 0,
      };
    case 'assigned':
    case 'driver_arriving': {
      const isFeeDue =
        callerRole === 'customer' && order.status === 'driver_arriving';
      return {
        kind: 'allowed',
        nextStatus: callerRole === 'driver' ? 'open' : 'cancelled',
        releasedAmount: order.walletAmount,
        fee: isFeeDue ? CANCELLATION_FEE : 0,
      };
    }
    case 'in_progress':
    case 'delivered':
      return {kind: 'agent_required'};
    case 'cancelled':
    case 'expired':
      return {kind: 'already_ended'};
  }
}

export function isCancelReasonCode(reason: string): reason is CancelReasonCode {
  return [...CUSTOMER_CANCEL_REASONS, ...DRIVER_CANCEL_REASONS].some(
    code => code === reason,
  );
}

export function isOutsideArrivalRadius(distanceMeters: number | null): boolean {
  return distanceMeters !== null && distanceMeters > ARRIVAL_RADIUS_METERS;
}
