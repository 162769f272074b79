import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Order} from '@domain/order';
import {getOrderRoute} from '@/entities/order/model/getOrderRoute';
import {StatusBadge} from '@/entities/order/ui/StatusBadge';
import {useAppNavigation} from '@/shared/navigation/useAppNavigation';
import {SPACING} from '@/shared/theme/tokens';
import {Card} from '@/shared/ui/Card';
import {ServiceIllustration} from '@/shared/ui/illustrations/ServiceIllustration';
import {ListRow} from '@/shared/ui/ListRow';
import {Caption} from '@/shared/ui/Text';

export function ResumeOrderCard({order}: {order: Order}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();

  return (
    <Card
      style={styles.card}
      onPress={() =>
        navigation.navigate(getOrderRoute(order.status), {orderId: order.id})
      }>
      <ListRow
        isTitleBold
        leading={
          <ServiceIllustration serviceType={order.serviceType} width={44} />
        }
        title={t(`order.service.${order.serviceType}`)}
        subtitle={
          <Caption numberOfLines={1}>
            {t('home.destination', {address: order.stops.at(-1)?.address})}
          </Caption>
        }
        trailing={<StatusBadge order={order} />}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm},
});
