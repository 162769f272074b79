import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Order} from '@domain/order';
import {findCurrentStop, getNextDriverAction} from '@domain/orderStatus';
import {useOrderContacts} from '@/entities/order/model/orderHooks';
import {DriverAmounts} from '@/entities/order/ui/DriverAmounts';
import {ServiceDetails} from '@/entities/order/ui/ServiceDetails';
import {ServiceDetailsLink} from '@/entities/order/ui/ServiceDetailsLink';
import {StopList} from '@/entities/order/ui/StopList';
import {OwnTripMap} from '@/entities/position/ui/OwnTripMap';
import {MapScreen} from '@/shared/map/MapScreen';
import {Inset} from '@/shared/ui/Card';
import {Divider} from '@/shared/ui/Layout';
import {Heading} from '@/shared/ui/Text';
import {ActiveTopBar} from './ActiveTopBar';
import {AdvanceButton} from './AdvanceButton';
import {CashToCollect} from './CashToCollect';
import {CurrentStop} from './CurrentStop';
import {CustomerRow} from './CustomerRow';
import {LocationWarning} from './LocationWarning';

export function ActiveOrderView({order}: {order: Order}): ReactElement | null {
  const {t} = useTranslation();
  const contacts = useOrderContacts(order.id).data;
  const stop = findCurrentStop(order);
  const action = getNextDriverAction(order);
  const {driver} = order;

  if (!stop || !action || !driver) {
    return null;
  }
  return (
    <MapScreen
      renderMap={sheetHeight => (
        <OwnTripMap
          stops={order.stops}
          vehicleType={driver.vehicleType}
          sheetHeight={sheetHeight}
        />
      )}
      topBar={<ActiveTopBar order={order} />}
      details={
        <>
          <Heading>{t('order.title', {orderCode: order.orderCode})}</Heading>
          <ServiceDetails order={order} />
          <StopList order={order} contacts={contacts} />
          <Inset>
            <DriverAmounts order={order} />
          </Inset>
        </>
      }>
      <LocationWarning />
      <CurrentStop
        order={order}
        stop={stop}
        contact={contacts?.stops.find(({seq}) => seq === stop.seq)}
      />
      <ServiceDetailsLink order={order} />
      <Divider />
      <CustomerRow order={order} phone={contacts?.customerPhone} />
      <CashToCollect amount={order.cashAmount} />
      {/* The key restarts the button's delay at each step. */}
      <AdvanceButton
        key={`${action}-${stop.seq}`}
        order={order}
        action={action}
      />
    </MapScreen>
  );
}
