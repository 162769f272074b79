import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {Order} from '@domain/order';
import {formatStatus} from '@/entities/order/model/orderText';
import {OrderLoader} from '@/entities/order/ui/OrderLoader';
import type {ScreenProps} from '@/shared/navigation/routes';
import {AmountSummary} from '@/shared/ui/Amount';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {DiscardGuard} from '@/shared/ui/DiscardGuard';
import {HeaderTextButton} from '@/shared/ui/HeaderTextButton';
import {ErrorNotice} from '@/shared/ui/Notice';
import {Screen, ScrollContent} from '@/shared/ui/Screen';
import {useRateOrder} from '../model/useRateOrder';
import {RatingCard} from './RatingCard';

function RateOrder({
  order,
  onClose,
}: {
  order: Order;
  onClose: () => void;
}): ReactElement {
  const {t} = useTranslation();
  const {form, blockingErrorCode, hasDraft, isLoading, error, submitRating} =
    useRateOrder(order);
  const stars = useWatch({control: form.control, name: 'stars'});
  const paymentLines = [
    {label: t('rating.walletAmount'), amount: order.walletAmount},
    {label: t('rating.cashAmount'), amount: order.cashAmount},
  ].filter(line => line.amount > 0);

  return (
    <>
      <Screen
        title={formatStatus(order.status, order.serviceType)}
        hasBackButton={false}
        headerAction={
          !blockingErrorCode && (
            <HeaderTextButton label={t('rating.skip')} onPress={onClose} />
          )
        }
        footer={
          blockingErrorCode ? (
            <Button label={t('common.done')} onPress={onClose} />
          ) : (
            <>
              <ErrorNotice error={error} />
              <Button
                label={t('rating.submit')}
                requiresConnection
                isDisabled={stars === 0}
                isLoading={isLoading}
                onPress={submitRating}
              />
            </>
          )
        }>
        <ScrollContent>
          <RatingCard
            order={order}
            control={form.control}
            blockingErrorCode={blockingErrorCode}
          />
          <Card>
            <AmountSummary
              lines={paymentLines}
              total={{label: t('rating.total'), amount: order.price}}
            />
          </Card>
        </ScrollContent>
      </Screen>
      <DiscardGuard hasDraft={hasDraft} />
    </>
  );
}

export function RateScreen({
  route,
  navigation,
}: ScreenProps<'Rate'>): ReactElement {
  return (
    <OrderLoader orderId={route.params.orderId}>
      {order => <RateOrder order={order} onClose={() => navigation.goBack()} />}
    </OrderLoader>
  );
}
