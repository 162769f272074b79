import Headset from 'lucide-react-native/icons/headset';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Order} from '@domain/order';
import {MapPill} from '@/shared/map/MapPill';
import {useAppNavigation} from '@/shared/navigation/useAppNavigation';
import {Icon} from '@/shared/ui/Icon';
import {ServiceIllustration} from '@/shared/ui/illustrations/ServiceIllustration';
import {Text} from '@/shared/ui/Text';
import {Touchable} from '@/shared/ui/Touchable';
import {canDriverCancel} from '../model/orderSteps';

/** The service, and the way out of the order: Cancel before pickup, support after it. */
export function ActiveTopBar({order}: {order: Order}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const action = canDriverCancel(order)
    ? {
        icon: X,
        label: t('driver.cancel.open'),
        onPress: () => navigation.navigate('DriverCancel'),
      }
    : {
        icon: Headset,
        label: t('driver.getHelp'),
        onPress: () =>
          navigation.navigate('NewTicket', {
            orderId: order.id,
            topic: 'order_help',
          }),
      };

  return (
    <>
      <MapPill>
        <ServiceIllustration serviceType={order.serviceType} width={32} />
        <Text weight="bold">{t(`order.service.${order.serviceType}`)}</Text>
      </MapPill>
      <Touchable onPress={action.onPress}>
        <MapPill>
          <Icon icon={action.icon} size={18} />
          <Text weight="medium">{action.label}</Text>
        </MapPill>
      </Touchable>
    </>
  );
}
