import Banknote from 'lucide-react-native/icons/banknote';
import Wallet from 'lucide-react-native/icons/wallet';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getCancellationOutcome} from '@domain/cancellation';
import type {Order} from '@domain/order';
import {formatEgp} from '@/shared/i18n/format';
import {useAppNavigation} from '@/shared/navigation/useAppNavigation';
import {Button} from '@/shared/ui/Button';
import {Inset} from '@/shared/ui/Card';
import {Icon} from '@/shared/ui/Icon';
import {ListRow} from '@/shared/ui/ListRow';

export function PaymentReminder({order}: {order: Order}): ReactElement {
  const {t} = useTranslation();
  const isCashDue = order.cashAmount > 0;
  const amounts = {
    cash: formatEgp(order.cashAmount),
    price: formatEgp(order.price),
    held: formatEgp(order.walletAmount),
  };

  return (
    <Inset>
      <ListRow
        isTitleBold
        leading={
          <Icon
            icon={isCashDue ? Banknote : Wallet}
            size={24}
            color="positiveText"
          />
        }
        title={
          isCashDue ? t('tracking.cashDue', amounts) : t('tracking.noCashDue')
        }
        subtitle={
          order.walletAmount > 0
            ? t('tracking.split', amounts)
            : t('tracking.finalPrice')
        }
      />
    </Inset>
  );
}

/** Its label states what cancelling costs at this moment. */
export function CancelButton({order}: {order: Order}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const outcome = getCancellationOutcome(order, 'customer');

  function formatLabel(): string {
    if (outcome.kind !== 'allowed') {
      return t('tracking.cancelThroughSupport');
    }
    return outcome.fee === 0
      ? t('tracking.cancelFree')
      : t('tracking.cancelWithFee', {fee: formatEgp(outcome.fee)});
  }

  return (
    <Button
      variant="text"
      isCompact
      requiresConnection
      label={formatLabel()}
      onPress={() => navigation.navigate('CancelOrder', {orderId: order.id})}
    />
  );
}
