import Undo2 from 'lucide-react-native/icons/undo-2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Order} from '@domain/order';
import {useLastCancelledOffer} from '@/entities/offer/model/offerHooks';
import {useOrderLedger} from '@/entities/wallet/model/walletHooks';
import {formatEgp, formatFirstName} from '@/shared/i18n/format';
import {SPACING} from '@/shared/theme/tokens';
import {Notice} from '@/shared/ui/Notice';

export function ReopenedNotice({order}: {order: Order}): ReactElement {
  const {t} = useTranslation();
  const driverName = useLastCancelledOffer(order)?.driver.name;
  const reopenedAt = order.statusHistory.at(-1)?.changedAt;
  const release = useOrderLedger(order).data?.find(
    txn => txn.type === 'release' && txn.createdAt === reopenedAt,
  );
  const name = driverName
    ? formatFirstName(driverName)
    : t('offers.yourDriver');

  return (
    <View style={styles.container}>
      <Notice
        tone="positive"
        icon={Undo2}
        text={
          release
            ? t('offers.reopenedWithRelease', {
                name,
                amount: formatEgp(release.amount),
              })
            : t('offers.reopened', {name})
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg},
});
