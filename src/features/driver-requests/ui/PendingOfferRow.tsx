import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Offer} from '@domain/offer';
import {useCallable} from '@/shared/api/useCallable';
import {formatEgp} from '@/shared/i18n/format';
import {Badge} from '@/shared/ui/Badge';
import {Button} from '@/shared/ui/Button';
import {Column, Row} from '@/shared/ui/Layout';
import {ErrorNotice} from '@/shared/ui/Notice';

export function PendingOfferRow({offer}: {offer: Offer}): ReactElement {
  const {t} = useTranslation();
  const {call, isLoading, error} = useCallable('withdrawOffer');

  return (
    <>
      <Row gap="sm">
        <Column isFlexible align="flex-start">
          <Badge
            tone="info"
            label={t('driver.offer.own', {amount: formatEgp(offer.price)})}
          />
        </Column>
        <Button
          variant="secondary"
          isCompact
          requiresConnection
          isLoading={isLoading}
          label={t('driver.offer.withdraw')}
          onPress={() => call({offerId: offer.id})}
        />
      </Row>
      <ErrorNotice error={error} />
    </>
  );
}
