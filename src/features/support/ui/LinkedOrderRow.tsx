import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Order} from '@domain/order';
import {OrderSummary} from '@/entities/order/ui/OrderSummary';
import {joinDetails} from '@/shared/i18n/format';

interface LinkedOrderRowProps {
  order: Order;
  trailing?: ReactNode;
  onPress?: () => void;
}

export function LinkedOrderRow(props: LinkedOrderRowProps): ReactElement {
  const {t} = useTranslation();
  const {serviceType, orderCode} = props.order;
  return (
    <OrderSummary
      {...props}
      title={joinDetails(t(`order.service.${serviceType}`), orderCode)}
    />
  );
}
