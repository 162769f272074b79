import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Order} from '@domain/order';
import type {DriverAction} from '@domain/orderStatus';
import {getServiceContext} from '@/entities/order/model/orderText';
import {useAppNavigation} from '@/shared/navigation/useAppNavigation';
import {ErrorNotice} from '@/shared/ui/Notice';
import {getConfirmationRoute} from '../model/orderSteps';
import {useOrderStep} from '../model/useOrderStep';
import {DelayedButton} from './DelayedButton';

interface AdvanceButtonProps {
  order: Order;
  action: DriverAction;
}

/** Completes the order's current step, or opens the sheet that confirms it. */
export function AdvanceButton({
  order,
  action,
}: AdvanceButtonProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {completeStep, isLoading, error} = useOrderStep(order);

  function handlePress(): void {
    const confirmationRoute = getConfirmationRoute(order);
    if (confirmationRoute) {
      navigation.navigate(confirmationRoute);
    } else {
      completeStep();
    }
  }

  return (
    <>
      <ErrorNotice error={error} />
      <DelayedButton
        requiresConnection
        isLoading={isLoading}
        label={t(`driver.active.action.${action}`, {
          context: getServiceContext(order.serviceType),
        })}
        trailingIcon={action === 'next_stop' ? ArrowRight : undefined}
        onPress={handlePress}
      />
    </>
  );
}
