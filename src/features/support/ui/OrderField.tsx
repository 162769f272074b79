import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useOrder, useOwnOrders} from '@/entities/order/model/orderHooks';
import {RADIUS, SPACING} from '@/shared/theme/tokens';
import {Card} from '@/shared/ui/Card';
import {Icon, IconTile} from '@/shared/ui/Icon';
import {Column} from '@/shared/ui/Layout';
import {ListRow} from '@/shared/ui/ListRow';
import {LiveSection} from '@/shared/ui/LiveContent';
import {Text} from '@/shared/ui/Text';
import {LinkedOrderRow} from './LinkedOrderRow';

interface OrderFieldProps {
  orderId: string | undefined;
  onPress: () => void;
}

/** Renders nothing for a user who has no order to link. */
export function OrderField({
  orderId,
  onPress,
}: OrderFieldProps): ReactElement | null {
  const {t} = useTranslation();
  const {data, error} = useOrder(orderId);
  const hasOrders = Boolean(useOwnOrders().data?.length);
  const chevron = <Icon icon={ChevronDown} color="textSecondary" />;

  if (orderId === undefined && !hasOrders) {
    return null;
  }
  return (
    <Column gap="xs">
      <Text variant="caption" weight="medium">
        {t('support.form.order')}
      </Text>
      <Card onPress={onPress} style={styles.field}>
        {orderId === undefined ? (
          <ListRow
            leading={<IconTile icon={ReceiptText} />}
            title={t('support.form.chooseOrder')}
            titleColor="textSecondary"
            trailing={chevron}
          />
        ) : (
          <LiveSection source={{data, error}}>
            {order => <LinkedOrderRow order={order} trailing={chevron} />}
          </LiveSection>
        )}
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  field: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
});
