import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Order} from '@domain/order';
import {usePendingOffers} from '@/entities/offer/model/offerHooks';
import {useEffectiveStatus} from '@/entities/order/model/orderHooks';
import {useOrderRedirect} from '@/entities/order/model/useOrderRedirect';
import {OrderLoader} from '@/entities/order/ui/OrderLoader';
import type {ScreenProps} from '@/shared/navigation/routes';
import {useAppNavigation} from '@/shared/navigation/useAppNavigation';
import {Button} from '@/shared/ui/Button';
import {EmptyState} from '@/shared/ui/EmptyState';
import {ServiceIllustration} from '@/shared/ui/illustrations/ServiceIllustration';
import {StateIllustration} from '@/shared/ui/illustrations/StateIllustration';
import {LiveContent} from '@/shared/ui/LiveContent';
import {PulseRings} from '@/shared/ui/PulseRings';
import {Screen} from '@/shared/ui/Screen';
import {ExpiryCountdown} from './ExpiryCountdown';
import {OfferList} from './OfferList';
import {ReopenedNotice} from './ReopenedNotice';

function ExpiredRequest({order}: {order: Order}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();

  return (
    <Screen
      title={t('offers.title')}
      footer={
        <Button
          label={t('offers.postAgain')}
          requiresConnection
          onPress={() =>
            navigation.replace('NewRequest', {
              serviceType: order.serviceType,
              sourceOrderId: order.id,
            })
          }
        />
      }>
      <EmptyState
        illustration={<StateIllustration name="hourglass" />}
        title={t('offers.expiredTitle')}
        body={t(
          order.firstOfferAt === null
            ? 'offers.expiredWithoutOffers'
            : 'offers.expiredWithOffers',
        )}
      />
    </Screen>
  );
}

function OpenRequest({order}: {order: Order}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const pendingOffers = usePendingOffers(order);
  const waitingState = (
    <EmptyState
      illustration={
        <PulseRings>
          <ServiceIllustration serviceType={order.serviceType} width={80} />
        </PulseRings>
      }
      title={t('offers.waitingTitle')}
      body={t('offers.waitingBody')}
    />
  );

  return (
    <Screen
      title={t('offers.title')}
      headerContent={<ExpiryCountdown order={order} />}
      footer={
        <Button
          variant="secondary"
          label={t('cancellation.cancelRequest')}
          requiresConnection
          onPress={() =>
            navigation.navigate('CancelOrder', {orderId: order.id})
          }
        />
      }>
      {order.cancelledDriverIds.length > 0 && <ReopenedNotice order={order} />}
      <LiveContent source={pendingOffers}>
        {offers =>
          offers.length > 0 ? <OfferList offers={offers} /> : waitingState
        }
      </LiveContent>
    </Screen>
  );
}

function Offers({order}: {order: Order}): ReactElement {
  useOrderRedirect(order);
  return useEffectiveStatus(order) === 'expired' ? (
    <ExpiredRequest order={order} />
  ) : (
    <OpenRequest order={order} />
  );
}

export function OffersScreen({route}: ScreenProps<'Offers'>): ReactElement {
  return (
    <OrderLoader orderId={route.params.orderId}>
      {order => <Offers order={order} />}
    </OrderLoader>
  );
}
