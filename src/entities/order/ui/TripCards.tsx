import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Order, OrderContacts} from '@domain/order';
import {Card} from '@/shared/ui/Card';
import {ServiceDetails} from './ServiceDetails';
import {StatusHistory} from './StatusHistory';
import {StopList} from './StopList';

/** The stops and the timeline of an order's detail screen. */
export function TripCards({
  order,
  contacts,
}: {
  order: Order;
  contacts?: OrderContacts;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <Card title={t('order.stops')}>
        <StopList order={order} contacts={contacts} />
        <ServiceDetails order={order} />
      </Card>
      <Card title={t('order.history')}>
        <StatusHistory order={order} />
      </Card>
    </>
  );
}
