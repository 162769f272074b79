import Wallet from 'lucide-react-native/icons/wallet';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {AllowedCancellation} from '@domain/cancellation';
import {
  applyLedgerEntry,
  calculateDebt,
  type WalletBalance,
} from '@domain/wallet';
import {useOwnWallet} from '@/entities/wallet/model/walletHooks';
import {formatEgp} from '@/shared/i18n/format';
import {AmountSummary} from '@/shared/ui/Amount';
import {Inset} from '@/shared/ui/Card';
import {Notice} from '@/shared/ui/Notice';

function calculateDebtAfter(
  wallet: WalletBalance,
  {releasedAmount, fee}: AllowedCancellation,
): number {
  const releasedWallet = applyLedgerEntry(wallet, {
    type: 'release',
    amount: releasedAmount,
    chargeKind: null,
  });
  return calculateDebt(
    applyLedgerEntry(releasedWallet, {
      type: 'charge',
      amount: fee,
      chargeKind: 'cancellation_fee',
    }),
  );
}

export function CancellationAmounts({
  outcome,
}: {
  outcome: AllowedCancellation;
}): ReactElement | null {
  const {t} = useTranslation();
  const wallet = useOwnWallet().data;
  const {releasedAmount, fee} = outcome;
  const netAmount = releasedAmount - fee;
  const debt = wallet && fee > 0 ? calculateDebtAfter(wallet, outcome) : 0;

  if (releasedAmount === 0 && fee === 0) {
    return null;
  }
  return (
    <>
      <Inset>
        <AmountSummary
          lines={[
            {label: t('offers.held'), amount: releasedAmount},
            {label: t('ledger.type.fee'), amount: -fee},
          ]}
          total={{
            label: t(
              netAmount < 0
                ? 'cancellation.chargedToWallet'
                : 'cancellation.backInWallet',
            ),
            amount: Math.abs(netAmount),
          }}
        />
      </Inset>
      {debt > 0 && (
        <Notice
          tone="caution"
          icon={Wallet}
          text={t('cancellation.debt', {amount: formatEgp(debt)})}
        />
      )}
    </>
  );
}
