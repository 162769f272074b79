import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MINUTE_MS} from '@domain/limits';
import {useOwnOrders} from '@/entities/order/model/orderHooks';
import {useServerNowMs} from '@/shared/lib/serverClock';
import {useAppNavigation} from '@/shared/navigation/useAppNavigation';
import {EmptyState} from '@/shared/ui/EmptyState';
import {StateIllustration} from '@/shared/ui/illustrations/StateIllustration';
import {PagedList} from '@/shared/ui/PagedList';
import {Screen} from '@/shared/ui/Screen';
import {OrderCard} from './OrderCard';

export function OrdersScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const orders = useOwnOrders();
  const nowMs = useServerNowMs(MINUTE_MS);

  return (
    <Screen title={t('common.tabs.orders')}>
      <PagedList
        source={orders}
        getSectionTitle={order =>
          t(order.isFinished ? 'orders.past' : 'orders.active')
        }
        renderItem={order => <OrderCard order={order} nowMs={nowMs} />}
        emptyState={
          <EmptyState
            illustration={<StateIllustration name="receipt" />}
            title={t('orders.emptyTitle')}
            body={t('orders.emptyBody')}
            action={{
              label: t('orders.emptyAction'),
              onPress: () =>
                navigation.navigate('NewRequest', {serviceType: 'delivery'}),
            }}
          />
        }
      />
    </Screen>
  );
}
