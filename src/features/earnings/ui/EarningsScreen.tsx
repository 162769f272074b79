import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Order} from '@domain/order';
import {OrderSummary} from '@/entities/order/ui/OrderSummary';
import {
  formatDay,
  formatEgp,
  formatTime,
  joinDetails,
} from '@/shared/i18n/format';
import {useAppNavigation} from '@/shared/navigation/useAppNavigation';
import {EmptyState} from '@/shared/ui/EmptyState';
import {StateIllustration} from '@/shared/ui/illustrations/StateIllustration';
import {PagedList} from '@/shared/ui/PagedList';
import {Screen} from '@/shared/ui/Screen';
import {Text} from '@/shared/ui/Text';
import {useDeliveryHistory} from '../model/useDeliveryHistory';
import {EarningsSummary} from './EarningsSummary';

function getDeliveryTime(order: Order): number {
  return order.finishedAt ?? order.createdAt;
}

export function EarningsScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const history = useDeliveryHistory();

  return (
    <Screen title={t('common.tabs.earnings')}>
      <PagedList
        source={history}
        layout="rows"
        header={history.data?.length ? <EarningsSummary /> : undefined}
        getSectionTitle={order => formatDay(getDeliveryTime(order))}
        renderItem={order => (
          <OrderSummary
            order={order}
            title={order.stops.at(-1)?.address}
            subtitle={joinDetails(
              formatTime(getDeliveryTime(order)),
              t('order.stopCount', {count: order.stops.length}),
            )}
            trailing={<Text weight="bold">{formatEgp(order.price)}</Text>}
            onPress={() =>
              navigation.navigate('DriverOrder', {orderId: order.id})
            }
          />
        )}
        emptyState={
          <EmptyState
            illustration={<StateIllustration name="wallet" />}
            title={t('earnings.emptyTitle')}
            body={t('earnings.emptyBody')}
            action={{
              label: t('driver.showRequests'),
              onPress: () =>
                navigation.navigate('DriverTabs', {screen: 'Requests'}),
            }}
          />
        }
      />
    </Screen>
  );
}
