import {useEffect, useState, type ReactElement} from 'react';
import type {Order} from '@domain/order';
import {useCallable} from '@/shared/api/useCallable';
import {useAppNavigation} from '@/shared/navigation/useAppNavigation';
import {Button, type ButtonProps} from '@/shared/ui/Button';
import {ErrorNotice} from '@/shared/ui/Notice';
import {
  getConfirmationRoute,
  getCurrentStep,
  type OrderStep,
} from '../model/orderSteps';

const STEP_LOCK_MS = 800;

interface AdvanceButtonProps extends Pick<
  ButtonProps,
  'label' | 'trailingIcon'
> {
  order: Order;
  /** True inside the sheet that confirms the step. */
  isConfirmation?: boolean;
}

function StepButton({
  order,
  step,
  isConfirmation,
  ...buttonProps
}: AdvanceButtonProps & {step: OrderStep}): ReactElement {
  const navigation = useAppNavigation();
  const {call, isLoading, error} = useCallable('advanceStatus');
  const [isLocked, setIsLocked] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsLocked(false), STEP_LOCK_MS);
    return () => clearTimeout(timer);
  }, []);

  function handlePress(): void {
    const confirmationRoute = !isConfirmation && getConfirmationRoute(order);
    if (confirmationRoute) {
      navigation.navigate(confirmationRoute);
    } else {
      call(step);
    }
  }

  return (
    <>
      <ErrorNotice error={error} />
      <Button
        {...buttonProps}
        requiresConnection
        isLoading={isLoading}
        isDisabled={isLocked}
        onPress={handlePress}
      />
    </>
  );
}

/**
 * Completes the order's current step. Each step mounts its own button, which is disabled for
 * STEP_LOCK_MS, so the second tap of a double tap cannot reach the next step after a fast reply.
 */
export function AdvanceButton(props: AdvanceButtonProps): ReactElement | null {
  const step = getCurrentStep(props.order);
  return (
    step && (
      <StepButton key={Object.values(step).join()} step={step} {...props} />
    )
  );
}
