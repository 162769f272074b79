import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {AssignedDriver, Order} from '@domain/order';
import {DriverRow} from '@/entities/driver/ui/DriverRow';
import {LicensePlate} from '@/entities/driver/ui/LicensePlate';
import {useUnreadCount} from '@/entities/message/model/useUnreadCount';
import {useDriverPhotoUrl} from '@/entities/offer/model/offerHooks';
import {useOrderContacts} from '@/entities/order/model/orderHooks';
import {useDialer} from '@/shared/lib/useDialer';
import {useAppNavigation} from '@/shared/navigation/useAppNavigation';
import {Button} from '@/shared/ui/Button';
import {Row} from '@/shared/ui/Layout';

export function DriverContact({
  order,
  driver,
}: {
  order: Order;
  driver: AssignedDriver;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const openDialer = useDialer();
  const photoUrl = useDriverPhotoUrl(order);
  const unreadCount = useUnreadCount(order, order.customerId);
  const driverPhone = useOrderContacts(order.id).data?.driverPhone;

  return (
    <>
      <DriverRow
        driver={driver}
        photoUrl={photoUrl}
        trailing={<LicensePlate plate={driver.plate} />}
      />
      <Row gap="sm">
        <Button
          variant="secondary"
          isCompact
          isFlexible
          icon={MessageCircle}
          label={t('common.chat')}
          badgeCount={unreadCount}
          onPress={() => navigation.navigate('Chat', {orderId: order.id})}
        />
        <Button
          variant="secondary"
          isCompact
          isFlexible
          icon={Phone}
          label={t('common.call')}
          isDisabled={!driverPhone}
          onPress={() => driverPhone && openDialer(driverPhone)}
        />
      </Row>
    </>
  );
}
