import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Order} from '@domain/order';
import {useOwnPendingOffer} from '@/entities/offer/model/driverOfferStore';
import {formatServiceDetails} from '@/entities/order/model/formatServiceDetails';
import {StopList} from '@/entities/order/ui/StopList';
import {useAppNavigation} from '@/shared/navigation/useAppNavigation';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {Column} from '@/shared/ui/Layout';
import {Caption} from '@/shared/ui/Text';
import {Touchable} from '@/shared/ui/Touchable';
import {ExpiryBadge} from './ExpiryBadge';
import {PendingOfferRow} from './PendingOfferRow';
import {RequestSummary} from './RequestSummary';

export const RequestCard = memo(function RequestCard({
  order,
}: {
  order: Order;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const offer = useOwnPendingOffer(order.id);
  const details = formatServiceDetails(order);

  function openQuote(): void {
    navigation.navigate('Quote', {orderId: order.id});
  }

  return (
    <Card>
      <Touchable onPress={openQuote}>
        <Column gap="md">
          <RequestSummary
            order={order}
            trailing={<ExpiryBadge expiresAt={order.expiresAt} />}
          />
          <StopList order={order} isCompact />
          {details !== '' && <Caption numberOfLines={2}>{details}</Caption>}
        </Column>
      </Touchable>
      {offer ? (
        <PendingOfferRow key={offer.id} offer={offer} />
      ) : (
        <Button
          isCompact
          label={t('driver.requests.sendPrice')}
          onPress={openQuote}
        />
      )}
    </Card>
  );
});
