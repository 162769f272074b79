import type {DomainError} from '@domain/errors';
import type {Order} from '@domain/order';
import {findCurrentStop, isActiveStatus} from '@domain/orderStatus';
import {useCallable} from '@/shared/api/useCallable';

interface OrderStepState {
  completeStep: () => void;
  isLoading: boolean;
  error: DomainError | null;
}

/** `completeStep` names the step that `order` is at, so a repeated call changes nothing. */
export function useOrderStep(order: Order): OrderStepState {
  const {call, isLoading, error} = useCallable('advanceStatus');

  function completeStep(): void {
    const stop = findCurrentStop(order);
    if (stop && isActiveStatus(order.status)) {
      call({
        orderId: order.id,
        expectedStatus: order.status,
        expectedStopSeq: stop.seq,
      });
    }
  }

  return {completeStep, isLoading, error};
}
