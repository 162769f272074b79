import Banknote from 'lucide-react-native/icons/banknote';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Order} from '@domain/order';
import {formatEgp, formatTime, joinDetails} from '@/shared/i18n/format';
import {AmountSummary} from '@/shared/ui/Amount';
import {Card} from '@/shared/ui/Card';
import {IconTile} from '@/shared/ui/Icon';
import {ListRow} from '@/shared/ui/ListRow';
import {LiveSection} from '@/shared/ui/LiveContent';
import {Text} from '@/shared/ui/Text';
import {useOrderLedger} from '../model/walletHooks';
import {LedgerRow} from './LedgerRow';

/** Every wallet row of the order, its cash payment, and what the customer paid after refunds. */
export function ReceiptCard({
  order,
  totalLabel,
}: {
  order: Order;
  totalLabel: string;
}): ReactElement {
  const {t} = useTranslation();
  const ledger = useOrderLedger(order);
  const cashPaidAt =
    order.status === 'delivered' && order.cashAmount > 0
      ? order.finishedAt
      : null;

  return (
    <Card
      title={t('ledger.receipt')}
      caption={
        order.price > 0
          ? t('ledger.agreedPrice', {price: formatEgp(order.price)})
          : undefined
      }>
      <LiveSection source={ledger}>
        {txns => txns.map(txn => <LedgerRow key={txn.id} txn={txn} />)}
      </LiveSection>
      {cashPaidAt !== null && (
        <ListRow
          leading={<IconTile icon={Banknote} />}
          title={t('ledger.paidInCash')}
          subtitle={joinDetails(formatTime(cashPaidAt), t('ledger.cashCause'))}
          trailing={<Text weight="bold">{formatEgp(-order.cashAmount)}</Text>}
        />
      )}
      <AmountSummary
        lines={[]}
        total={{
          label: totalLabel,
          amount: order.paidAmount - order.refundedAmount,
        }}
      />
    </Card>
  );
}
