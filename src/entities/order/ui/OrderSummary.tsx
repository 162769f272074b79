import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Order} from '@domain/order';
import {formatDateTime} from '@/shared/i18n/format';
import {ServiceIllustration} from '@/shared/ui/illustrations/ServiceIllustration';
import {ListRow} from '@/shared/ui/ListRow';
import {StatusBadge} from './StatusBadge';

interface OrderSummaryProps {
  order: Order;
  title?: string;
  subtitle?: string;
  trailing?: ReactNode;
  onPress?: () => void;
}

/** One row for an order. By default it shows the service, the creation time and the status. */
export function OrderSummary({
  order,
  title,
  subtitle,
  trailing,
  onPress,
}: OrderSummaryProps): ReactElement {
  const {t} = useTranslation();
  return (
    <ListRow
      isTitleBold
      leading={<ServiceIllustration serviceType={order.serviceType} />}
      title={title ?? t(`order.service.${order.serviceType}`)}
      subtitle={subtitle ?? formatDateTime(order.createdAt)}
      trailing={trailing ?? <StatusBadge order={order} />}
      onPress={onPress}
    />
  );
}
