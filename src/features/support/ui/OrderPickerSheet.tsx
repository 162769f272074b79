import CircleCheck from 'lucide-react-native/icons/circle-check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useOwnOrders} from '@/entities/order/model/orderHooks';
import {Button} from '@/shared/ui/Button';
import {Icon} from '@/shared/ui/Icon';
import {Sheet} from '@/shared/ui/Sheet';
import {Heading} from '@/shared/ui/Text';
import {LinkedOrderRow} from './LinkedOrderRow';

interface OrderPickerSheetProps {
  selectedOrderId: string | undefined;
  onSelect: (orderId: string | undefined) => void;
  onClose: () => void;
}

export function OrderPickerSheet({
  selectedOrderId,
  onSelect,
  onClose,
}: OrderPickerSheetProps): ReactElement {
  const {t} = useTranslation();
  const {data: orders = [], hasMore, loadMore} = useOwnOrders();

  return (
    <Sheet onClose={onClose}>
      <Heading>{t('support.form.pickerTitle')}</Heading>
      {selectedOrderId !== undefined && (
        <Button
          variant="secondary"
          isCompact
          label={t('support.form.noOrder')}
          onPress={() => onSelect(undefined)}
        />
      )}
      {orders.map(order => (
        <LinkedOrderRow
          key={order.id}
          order={order}
          trailing={
            order.id === selectedOrderId ? (
              <Icon icon={CircleCheck} size={24} color="accentText" />
            ) : undefined
          }
          onPress={() => onSelect(order.id)}
        />
      ))}
      {hasMore && (
        <Button
          variant="text"
          isCompact
          requiresConnection
          label={t('support.form.olderOrders')}
          onPress={loadMore}
        />
      )}
    </Sheet>
  );
}
