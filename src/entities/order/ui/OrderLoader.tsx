import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Order} from '@domain/order';
import {LiveContent, LiveSection} from '@/shared/ui/LiveContent';
import {Screen} from '@/shared/ui/Screen';
import {Sheet} from '@/shared/ui/Sheet';
import {useOrder} from '../model/orderHooks';

interface OrderLoaderProps {
  orderId: string;
  isSheet?: boolean;
  children: (order: Order) => ReactElement;
}

/** Renders a route once its order has loaded, and the route's loading, error or offline state until then. */
export function OrderLoader({
  orderId,
  isSheet,
  children,
}: OrderLoaderProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const order = useOrder(orderId);

  if (order.data) {
    return children(order.data);
  }
  return isSheet ? (
    <Sheet onClose={navigation.goBack}>
      <LiveSection source={order}>{children}</LiveSection>
    </Sheet>
  ) : (
    <Screen title={t('order.untitled')}>
      <LiveContent source={order}>{children}</LiveContent>
    </Screen>
  );
}
