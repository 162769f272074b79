import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Cancellation} from '@domain/cancellation';
import {createFeeWaiver} from '@domain/feeWaiver';
import {CancellationFacts} from '@/entities/cancellation/ui/CancellationFacts';
import {useCallable, useIdempotencyKey} from '@/shared/api/useCallable';
import {formatDateTime, formatEgp, joinDetails} from '@/shared/i18n/format';
import {useAppNavigation} from '@/shared/navigation/useAppNavigation';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {Divider, Row} from '@/shared/ui/Layout';
import {ListRow} from '@/shared/ui/ListRow';
import {ErrorNotice} from '@/shared/ui/Notice';

export function CancellationCard({
  cancellation,
}: {
  cancellation: Cancellation;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {idempotencyKey} = useIdempotencyKey();
  const refund = useCallable('agentRefund');
  const review = useCallable('markCancellationReviewed');
  const waiver = createFeeWaiver(cancellation, idempotencyKey);

  return (
    <Card>
      <ListRow
        isTitleBold
        title={t('order.title', {orderCode: cancellation.orderCode})}
        subtitle={joinDetails(
          formatDateTime(cancellation.createdAt),
          formatEgp(cancellation.price),
        )}
        onPress={() =>
          navigation.navigate('AgentOrder', {orderId: cancellation.orderId})
        }
      />
      <Divider />
      <CancellationFacts cancellation={cancellation} />
      <ErrorNotice error={refund.error ?? review.error} />
      <Row gap="sm" align="stretch">
        <Button
          variant="secondary"
          isCompact
          isFlexible
          requiresConnection
          isLoading={review.isLoading}
          label={t('agent.review.markReviewed')}
          onPress={() => review.call({cancellationId: cancellation.id})}
        />
        {waiver.amount > 0 && (
          <Button
            isCompact
            isFlexible
            requiresConnection
            isLoading={refund.isLoading}
            label={t('agent.review.waive', {amount: formatEgp(waiver.amount)})}
            onPress={() => refund.call(waiver)}
          />
        )}
      </Row>
    </Card>
  );
}
