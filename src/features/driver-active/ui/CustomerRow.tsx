import MessageCircle from 'lucide-react-native/icons/message-circle';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Order} from '@domain/order';
import {useUnreadCount} from '@/entities/message/model/useUnreadCount';
import {useCurrentUser} from '@/entities/session/model/sessionStore';
import {formatName} from '@/shared/i18n/format';
import {useAppNavigation} from '@/shared/navigation/useAppNavigation';
import {Avatar} from '@/shared/ui/Avatar';
import {IconButton} from '@/shared/ui/IconButton';
import {Row} from '@/shared/ui/Layout';
import {ListRow} from '@/shared/ui/ListRow';
import {CallButton} from './CallButton';

interface CustomerRowProps {
  order: Order;
  phone: string | null | undefined;
}

export function CustomerRow({order, phone}: CustomerRowProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const unreadCount = useUnreadCount(order, useCurrentUser().id);
  const name = formatName(order.customerName);

  return (
    <ListRow
      isTitleBold
      leading={<Avatar name={name} />}
      title={name}
      subtitle={t('common.role.customer')}
      trailing={
        <Row gap="sm">
          <IconButton
            icon={MessageCircle}
            label={
              unreadCount > 0
                ? t('driver.active.chatWithUnread', {unreadCount})
                : t('common.chat')
            }
            badgeCount={unreadCount}
            onPress={() => navigation.navigate('Chat', {orderId: order.id})}
          />
          <CallButton label={t('driver.active.callCustomer')} phone={phone} />
        </Row>
      }
    />
  );
}
