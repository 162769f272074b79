import Headset from 'lucide-react-native/icons/headset';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Order} from '@domain/order';
import {getServiceContext} from '@/entities/order/model/orderText';
import {OrderLoader} from '@/entities/order/ui/OrderLoader';
import type {ScreenProps} from '@/shared/navigation/routes';
import {useAppNavigation} from '@/shared/navigation/useAppNavigation';
import {Button} from '@/shared/ui/Button';
import {Notice} from '@/shared/ui/Notice';
import {Sheet, SheetHeader} from '@/shared/ui/Sheet';
import {useCancelOrder} from '../model/useCancelOrder';
import {CancelForm} from './CancelForm';

function SupportRequired({order}: {order: Order}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();

  return (
    <>
      <SheetHeader
        icon={Headset}
        tone="info"
        title={t('cancellation.supportTitle')}
        subtitle={t('cancellation.pastPickup', {
          context: getServiceContext(order.serviceType),
        })}
      />
      <Notice text={t('cancellation.supportBody')} />
      <Button
        label={t('common.contactSupport')}
        onPress={() =>
          navigation.replace('NewTicket', {
            orderId: order.id,
            topic: 'cancel_order',
          })
        }
      />
    </>
  );
}

function CancelOrder({order}: {order: Order}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const state = useCancelOrder(order);

  return (
    <Sheet onClose={navigation.goBack} isLocked={state.isLoading}>
      {state.outcome.kind === 'allowed' && (
        <CancelForm order={order} outcome={state.outcome} state={state} />
      )}
      {state.outcome.kind === 'agent_required' && (
        <SupportRequired order={order} />
      )}
      <Button
        variant="secondary"
        label={t('cancellation.keepOrder')}
        isDisabled={state.isLoading}
        onPress={navigation.goBack}
      />
    </Sheet>
  );
}

export function CancelOrderSheet({
  route,
}: ScreenProps<'CancelOrder'>): ReactElement {
  return (
    <OrderLoader orderId={route.params.orderId} isSheet>
      {order => <CancelOrder order={order} />}
    </OrderLoader>
  );
}
