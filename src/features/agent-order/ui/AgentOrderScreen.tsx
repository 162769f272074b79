import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getCancellationOutcome} from '@domain/cancellation';
import type {Order} from '@domain/order';
import {getRefundTerms} from '@domain/refund';
import {createOrderCancellationsQuery} from '@/entities/cancellation/api/cancellationQueries';
import {CancellationFacts} from '@/entities/cancellation/ui/CancellationFacts';
import {useOrderContacts} from '@/entities/order/model/orderHooks';
import {OrderLoader} from '@/entities/order/ui/OrderLoader';
import {OrderSummary} from '@/entities/order/ui/OrderSummary';
import {TripCards} from '@/entities/order/ui/TripCards';
import {UserRow} from '@/entities/user/ui/UserRow';
import {CustomerWalletRow} from '@/entities/wallet/ui/CustomerWalletRow';
import {ReceiptCard} from '@/entities/wallet/ui/ReceiptCard';
import {useFirestore} from '@/shared/api/collections';
import {useLiveQuery} from '@/shared/api/liveData';
import {formatDateTime} from '@/shared/i18n/format';
import type {ScreenProps} from '@/shared/navigation/routes';
import {useAppNavigation} from '@/shared/navigation/useAppNavigation';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {Divider} from '@/shared/ui/Layout';
import {Screen, ScrollContent} from '@/shared/ui/Screen';
import {Caption} from '@/shared/ui/Text';

function PrimaryAction({order}: {order: Order}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const params = {orderId: order.id};
  const terms = getRefundTerms(order);

  if (getCancellationOutcome(order, 'agent').kind === 'allowed') {
    return (
      <Button
        requiresConnection
        label={t('cancellation.cancelOrder')}
        onPress={() => navigation.navigate('AgentCancel', params)}
      />
    );
  }
  if (!terms || terms.maxAmount < terms.minAmount) {
    return <Caption isCentered>{t('errors.REFUND_NOT_AVAILABLE')}</Caption>;
  }
  return (
    <Button
      requiresConnection
      label={t(
        terms.cancelsOrder ? 'agent.refund.cancelTitle' : 'agent.refund.title',
      )}
      onPress={() => navigation.navigate('AgentRefund', params)}
    />
  );
}

function AgentOrder({order}: {order: Order}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const contacts = useOrderContacts(order.id);
  const cancellations = useLiveQuery(
    createOrderCancellationsQuery(useFirestore(), order.id),
  );

  return (
    <Screen
      title={t('order.title', {orderCode: order.orderCode})}
      footer={<PrimaryAction order={order} />}>
      <ScrollContent>
        <Card>
          <OrderSummary order={order} />
          <Divider />
          <UserRow userId={order.customerId} />
          {order.driverId !== null && <UserRow userId={order.driverId} />}
          <Button
            variant="secondary"
            isCompact
            icon={MessagesSquare}
            label={t('agent.transcript.title')}
            onPress={() =>
              navigation.navigate('Transcript', {orderId: order.id})
            }
          />
        </Card>
        <ReceiptCard order={order} totalLabel={t('agent.customerPaid')} />
        {cancellations.data?.map(cancellation => (
          <Card
            key={cancellation.id}
            title={t('agent.review.cancellation')}
            caption={formatDateTime(cancellation.createdAt)}>
            <CancellationFacts cancellation={cancellation} />
            {cancellation.driverId !== order.driverId && (
              <UserRow userId={cancellation.driverId} />
            )}
          </Card>
        ))}
        <Card title={t('agent.wallet.title')}>
          <CustomerWalletRow customerId={order.customerId} />
        </Card>
        <TripCards order={order} contacts={contacts.data} />
      </ScrollContent>
    </Screen>
  );
}

export function AgentOrderScreen({
  route,
}: ScreenProps<'AgentOrder'>): ReactElement {
  return (
    <OrderLoader orderId={route.params.orderId}>
      {order => <AgentOrder order={order} />}
    </OrderLoader>
  );
}
