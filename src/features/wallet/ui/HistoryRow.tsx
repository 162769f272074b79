import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {CallableInput} from '@domain/callables';
import type {WalletTxn} from '@domain/wallet';
import {LedgerRow} from '@/entities/wallet/ui/LedgerRow';
import {useCallable} from '@/shared/api/useCallable';
import {useAppNavigation} from '@/shared/navigation/useAppNavigation';
import {Button} from '@/shared/ui/Button';
import {Column} from '@/shared/ui/Layout';
import {ErrorNotice, Notice} from '@/shared/ui/Notice';

/** Repeats a pending top-up's call, which settles its row without a second payment. */
function CheckAgainButton(input: CallableInput<'topUp'>): ReactElement {
  const {t} = useTranslation();
  const {call, isLoading, error} = useCallable('topUp');
  const [isStillPending, setIsStillPending] = useState(false);

  async function checkTopUp(): Promise<void> {
    const outcome = await call(input);
    setIsStillPending(outcome.isSuccess && outcome.result.status === 'pending');
  }

  return (
    <>
      <Button
        variant="secondary"
        isCompact
        icon={RefreshCw}
        label={t('wallet.checkAgain')}
        requiresConnection
        isLoading={isLoading}
        onPress={checkTopUp}
      />
      {isStillPending && (
        <Notice tone="caution" text={t('wallet.stillPending')} />
      )}
      <ErrorNotice error={error} />
    </>
  );
}

export function HistoryRow({txn}: {txn: WalletTxn}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {orderId, orderCode, idempotencyKey} = txn;

  if (orderId !== null) {
    return (
      <LedgerRow
        txn={txn}
        detail={t('order.title', {orderCode})}
        onPress={() => navigation.navigate('OrderDetail', {orderId})}
      />
    );
  }
  return (
    <Column gap="sm">
      <LedgerRow txn={txn} />
      {txn.status === 'pending' && idempotencyKey !== null && (
        // The list recycles rows, so the key stops one top-up's state from reaching another.
        <CheckAgainButton
          key={txn.id}
          idempotencyKey={idempotencyKey}
          amount={txn.amount}
        />
      )}
    </Column>
  );
}
