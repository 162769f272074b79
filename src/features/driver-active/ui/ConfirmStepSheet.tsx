import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Order} from '@domain/order';
import {useAppNavigation} from '@/shared/navigation/useAppNavigation';
import {Button} from '@/shared/ui/Button';
import {ErrorNotice} from '@/shared/ui/Notice';
import {Sheet} from '@/shared/ui/Sheet';
import {useOrderStep} from '../model/useOrderStep';
import {DelayedButton} from './DelayedButton';

interface ConfirmStepSheetProps {
  order: Order;
  confirmLabel: string;
  children: ReactNode;
}

export function ConfirmStepSheet({
  order,
  confirmLabel,
  children,
}: ConfirmStepSheetProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {completeStep, isLoading, error} = useOrderStep(order);

  return (
    <Sheet onClose={navigation.goBack} isLocked={isLoading}>
      {children}
      <ErrorNotice error={error} />
      <DelayedButton
        requiresConnection
        isLoading={isLoading}
        label={confirmLabel}
        onPress={completeStep}
      />
      <Button
        variant="secondary"
        isDisabled={isLoading}
        label={t('driver.notYet')}
        onPress={navigation.goBack}
      />
    </Sheet>
  );
}
