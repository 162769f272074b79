import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  CUSTOMER_CANCEL_REASONS,
  type AllowedCancellation,
  type CancelReasonCode,
} from '@domain/cancellation';
import type {Order} from '@domain/order';
import {formatEgp, formatFirstName, formatReason} from '@/shared/i18n/format';
import {Button} from '@/shared/ui/Button';
import {ChipGroup} from '@/shared/ui/ChipGroup';
import {ErrorNotice, Notice} from '@/shared/ui/Notice';
import {SheetHeader} from '@/shared/ui/Sheet';
import {Text} from '@/shared/ui/Text';
import type {CancelOrderState} from '../model/useCancelOrder';
import {CancellationAmounts} from './CancellationAmounts';

const REASONS_WITHOUT_DRIVER: CancelReasonCode[] = [
  'plans_changed',
  'wrong_address',
  'other',
];

interface CancelFormProps {
  order: Order;
  outcome: AllowedCancellation;
  state: CancelOrderState;
}

export function CancelForm({
  order,
  outcome,
  state,
}: CancelFormProps): ReactElement {
  const {t} = useTranslation();
  const isOpen = order.status === 'open';
  const hasFee = outcome.fee > 0;
  const values = {
    name: formatFirstName(order.driver?.name),
    fee: formatEgp(outcome.fee),
  };
  const freeLabel = t(
    isOpen ? 'cancellation.cancelRequest' : 'cancellation.cancelOrder',
  );

  return (
    <>
      {hasFee ? (
        <SheetHeader
          icon={TriangleAlert}
          tone="caution"
          title={t('cancellation.feeTitle', values)}
          subtitle={t('cancellation.driverAtPickup', values)}
        />
      ) : (
        <SheetHeader
          icon={Undo2}
          tone="positive"
          title={t('cancellation.freeTitle')}
          subtitle={
            isOpen
              ? t('cancellation.nothingAccepted')
              : t('cancellation.driverNotAtPickup', values)
          }
        />
      )}
      {state.hasStatusChanged && (
        <Notice
          tone="caution"
          icon={RefreshCw}
          text={t('errors.CANCELLATION_FEE_CHANGED')}
        />
      )}
      <CancellationAmounts outcome={outcome} />
      <Text weight="medium">{t('cancellation.reasonQuestion')}</Text>
      <ChipGroup
        label={t('cancellation.reasonQuestion')}
        options={isOpen ? REASONS_WITHOUT_DRIVER : CUSTOMER_CANCEL_REASONS}
        value={state.reason}
        getOptionLabel={formatReason}
        onChange={state.setReason}
      />
      <ErrorNotice error={state.error} />
      <Button
        label={hasFee ? t('cancellation.cancelAndPay', values) : freeLabel}
        requiresConnection
        isDisabled={state.isConfirmLocked}
        isLoading={state.isLoading}
        onPress={() => state.cancelOrder(outcome.fee)}
      />
    </>
  );
}
