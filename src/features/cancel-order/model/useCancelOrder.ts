import {useEffect, useState} from 'react';
import {
  getCancellationOutcome,
  type CancellationOutcome,
  type CancelReasonCode,
} from '@domain/cancellation';
import type {DomainError} from '@domain/errors';
import type {Order} from '@domain/order';
import {isFinishedStatus} from '@domain/orderStatus';
import {useEffectiveStatus} from '@/entities/order/model/orderHooks';
import {useCallable} from '@/shared/api/useCallable';
import {useCloseWhen} from '@/shared/navigation/useCloseWhen';

/** How long the confirm button ignores taps after the terms change, so that a tap meant for "free" cannot pay. */
const CONFIRM_LOCK_MS = 2_000;

export interface CancelOrderState {
  outcome: CancellationOutcome;
  hasStatusChanged: boolean;
  isConfirmLocked: boolean;
  reason: CancelReasonCode | undefined;
  setReason: (reason: CancelReasonCode) => void;
  isLoading: boolean;
  error: DomainError | null;
  cancelOrder: (shownFee: number) => void;
}

export function useCancelOrder(order: Order): CancelOrderState {
  const status = useEffectiveStatus(order);
  const [initialOrder] = useState(order);
  const [unlockedStatus, setUnlockedStatus] = useState(status);
  const [reason, setReason] = useState<CancelReasonCode>();
  const {call, isLoading, error} = useCallable('cancelOrder');
  const isFeeRejected = error?.errorCode === 'CANCELLATION_FEE_CHANGED';

  // The sheet is about one assignment. Once that has ended, the screen below explains what happened.
  useCloseWhen(
    isFinishedStatus(status) ||
      order.acceptedOfferId !== initialOrder.acceptedOfferId,
  );

  useEffect(() => {
    const timer = setTimeout(() => setUnlockedStatus(status), CONFIRM_LOCK_MS);
    return () => clearTimeout(timer);
  }, [status]);

  return {
    outcome: getCancellationOutcome(order, 'customer'),
    hasStatusChanged: status !== initialOrder.status || isFeeRejected,
    isConfirmLocked: status !== unlockedStatus,
    reason,
    setReason,
    isLoading,
    error: isFeeRejected ? null : error,
    cancelOrder: shownFee =>
      call({
        orderId: order.id,
        expectedOfferId: initialOrder.acceptedOfferId,
        expectedFee: shownFee,
        reason,
      }),
  };
}
