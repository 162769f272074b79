import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useOwnOrders} from '@/entities/order/model/orderHooks';
import {useAppNavigation} from '@/shared/navigation/useAppNavigation';
import {EmptyState} from '@/shared/ui/EmptyState';
import {StateIllustration} from '@/shared/ui/illustrations/StateIllustration';
import {LiveContent} from '@/shared/ui/LiveContent';
import {Screen} from '@/shared/ui/Screen';
import {useActiveOrder, useUnacknowledgedOrder} from '../model/activeOrder';
import {ActiveOrderView} from './ActiveOrderView';
import {OrderOutcome} from './OrderOutcome';

export function ActiveScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const orders = useOwnOrders();
  const activeOrder = useActiveOrder();
  const finishedOrder = useUnacknowledgedOrder();

  if (activeOrder) {
    return <ActiveOrderView order={activeOrder} />;
  }
  if (finishedOrder) {
    return <OrderOutcome order={finishedOrder} />;
  }
  return (
    <Screen title={t('common.tabs.active')}>
      <LiveContent source={orders}>
        {() => (
          <EmptyState
            illustration={<StateIllustration name="map" />}
            title={t('driver.active.emptyTitle')}
            body={t('driver.active.emptyBody')}
            action={{
              label: t('driver.showRequests'),
              onPress: () =>
                navigation.navigate('DriverTabs', {screen: 'Requests'}),
            }}
          />
        )}
      </LiveContent>
    </Screen>
  );
}
