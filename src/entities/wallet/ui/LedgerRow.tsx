import type {LucideIcon} from 'lucide-react-native';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Scale from 'lucide-react-native/icons/scale';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  applyLedgerEntry,
  type WalletTxn,
  type WalletTxnType,
} from '@domain/wallet';
import {
  formatEgp,
  formatReason,
  formatTime,
  joinDetails,
} from '@/shared/i18n/format';
import {i18n} from '@/shared/i18n/i18n';
import type {Tone} from '@/shared/theme/colors';
import {IconTile} from '@/shared/ui/Icon';
import {ListRow} from '@/shared/ui/ListRow';
import {Text} from '@/shared/ui/Text';

const TILES: Record<
  WalletTxnType | 'fee' | 'pending' | 'failed',
  {icon: LucideIcon; tone: Tone}
> = {
  topup: {icon: ArrowDownLeft, tone: 'positive'},
  hold: {icon: Lock, tone: 'neutral'},
  release: {icon: LockOpen, tone: 'positive'},
  charge: {icon: ArrowUpRight, tone: 'neutral'},
  fee: {icon: ReceiptText, tone: 'caution'},
  refund: {icon: Undo2, tone: 'positive'},
  adjustment: {icon: Scale, tone: 'info'},
  pending: {icon: Clock, tone: 'caution'},
  failed: {icon: X, tone: 'accent'},
};

interface LedgerRowProps {
  txn: WalletTxn;
  /** Replaces the row's explanation, such as "offer accepted". */
  detail?: string;
  onPress?: () => void;
}

function formatExplanation(txn: WalletTxn): string | null {
  if (txn.type === 'topup') {
    return i18n.t(`ledger.topUpStatus.${txn.paymentResult ?? txn.status}`);
  }
  if (txn.chargeKind === 'cancellation_fee') {
    return i18n.t('ledger.feeCause');
  }
  return txn.cause
    ? i18n.t(`ledger.cause.${txn.cause}`)
    : txn.reason && formatReason(txn.reason);
}

/** A row that changes the balance is signed. Holds, releases and unsettled top-ups are muted. */
function LedgerAmount({txn}: {txn: WalletTxn}): ReactElement {
  const balanceChange = applyLedgerEntry({balance: 0, held: 0}, txn).balance;
  if (txn.status !== 'succeeded' || balanceChange === 0) {
    return (
      <Text
        weight="bold"
        color="textSecondary"
        style={txn.status === 'failed' && styles.failedAmount}>
        {formatEgp(txn.amount)}
      </Text>
    );
  }
  return (
    <Text
      weight="bold"
      color={balanceChange > 0 ? 'positiveText' : 'textPrimary'}>
      {formatEgp(balanceChange, true)}
    </Text>
  );
}

export function LedgerRow({
  txn,
  detail,
  onPress,
}: LedgerRowProps): ReactElement {
  const {t} = useTranslation();
  const kind = txn.chargeKind === 'cancellation_fee' ? 'fee' : txn.type;

  return (
    <ListRow
      leading={
        <IconTile {...TILES[txn.status === 'succeeded' ? kind : txn.status]} />
      }
      title={t(`ledger.type.${kind}`)}
      subtitle={joinDetails(
        formatTime(txn.createdAt),
        detail ?? formatExplanation(txn),
      )}
      trailing={<LedgerAmount txn={txn} />}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  failedAmount: {textDecorationLine: 'line-through'},
});
