import type {ReactElement} from 'react';
import type {Order, OrderStatus} from '@domain/order';
import {useLanguage} from '@/shared/i18n/useLanguage';
import type {Tone} from '@/shared/theme/colors';
import {Badge} from '@/shared/ui/Badge';
import {useEffectiveStatus} from '../model/orderHooks';
import {formatStatus} from '../model/orderText';

const STATUS_TONES: Record<OrderStatus, Tone> = {
  open: 'caution',
  assigned: 'info',
  driver_arriving: 'info',
  in_progress: 'info',
  delivered: 'positive',
  cancelled: 'accent',
  expired: 'neutral',
};

export function StatusBadge({order}: {order: Order}): ReactElement {
  useLanguage();
  const status = useEffectiveStatus(order);
  return (
    <Badge
      tone={STATUS_TONES[status]}
      label={formatStatus(status, order.serviceType)}
    />
  );
}
