import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Order} from '@domain/order';
import {AmountSummary} from '@/shared/ui/Amount';

/** The price of an active or delivered order as its driver receives it. */
export function DriverAmounts({order}: {order: Order}): ReactElement {
  const {t} = useTranslation();
  const isDelivered = order.status === 'delivered';

  return (
    <AmountSummary
      lines={[
        {
          label: t(isDelivered ? 'earnings.cash' : 'order.paymentMode.cash'),
          amount: order.cashAmount,
        },
        {label: t('earnings.wallet'), amount: order.walletAmount},
      ]}
      total={{
        label: t(isDelivered ? 'earnings.earned' : 'driver.active.price'),
        amount: order.price,
      }}
    />
  );
}
