import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Order} from '@domain/order';
import {getServiceContext} from '@/entities/order/model/orderText';
import {DriverAmounts} from '@/entities/order/ui/DriverAmounts';
import {OrderSummary} from '@/entities/order/ui/OrderSummary';
import {formatReason} from '@/shared/i18n/format';
import {useAppNavigation} from '@/shared/navigation/useAppNavigation';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {EmptyState} from '@/shared/ui/EmptyState';
import {StateIllustration} from '@/shared/ui/illustrations/StateIllustration';
import {Row} from '@/shared/ui/Layout';
import {Screen} from '@/shared/ui/Screen';
import {acknowledgeOrdersUntil} from '../model/activeOrder';

function DeliveredState({order}: {order: Order}): ReactElement {
  const {t} = useTranslation();
  return (
    <EmptyState
      illustration={<StateIllustration name="success" />}
      title={t('driver.outcome.deliveredTitle', {
        context: getServiceContext(order.serviceType),
      })}
      body={t('driver.outcome.deliveredBody')}>
      <Card style={styles.card}>
        <DriverAmounts order={order} />
      </Card>
    </EmptyState>
  );
}

function CancelledState({order}: {order: Order}): ReactElement {
  const {t} = useTranslation();
  return (
    <EmptyState
      illustration={<StateIllustration name="error" />}
      title={t(
        order.cancelledBy === 'agent'
          ? 'driver.outcome.cancelledByAgent'
          : 'driver.outcome.cancelledByCustomer',
      )}
      body={t('driver.outcome.cancelledBody')}>
      <Card style={styles.card}>
        <OrderSummary
          order={order}
          subtitle={
            order.cancelReason ? formatReason(order.cancelReason) : undefined
          }
        />
      </Card>
    </EmptyState>
  );
}

/** How the driver's last order ended. It stays on the Active tab until the driver moves on. */
export function OrderOutcome({order}: {order: Order}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();

  function openRequests(): void {
    acknowledgeOrdersUntil(order.finishedAt ?? 0);
    navigation.navigate('DriverTabs', {screen: 'Requests'});
  }

  return (
    <Screen
      title={t('order.title', {orderCode: order.orderCode})}
      footer={
        <Row gap="sm">
          <Button
            isFlexible
            variant="secondary"
            label={t('order.details')}
            onPress={() =>
              navigation.navigate('DriverOrder', {orderId: order.id})
            }
          />
          <Button
            isFlexible
            label={t('driver.showRequests')}
            onPress={openRequests}
          />
        </Row>
      }>
      {order.status === 'delivered' ? (
        <DeliveredState order={order} />
      ) : (
        <CancelledState order={order} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: {alignSelf: 'stretch'},
});
