import {HOUR_MS} from '@domain/limits';
import type {Offer} from '@domain/offer';
import {useAcknowledgementStore} from '@/entities/driver/model/acknowledgementStore';
import {useDriverOfferStore} from '@/entities/offer/model/driverOfferStore';
import {formatEgp} from '@/shared/i18n/format';
import {i18n} from '@/shared/i18n/i18n';
import {getServerNowMs} from '@/shared/lib/serverClock';

const MAX_NOTICE_AGE_MS = HOUR_MS;

/** The offer rejected last, while it is recent and the driver has not dismissed it. */
export function useLastRejectedOffer(): Offer | undefined {
  const acknowledgedAt = useAcknowledgementStore(
    state => state.offerAcknowledgedAt,
  );
  return useDriverOfferStore(({rejectedOffers}) => {
    const cutoffMs = Math.max(
      acknowledgedAt,
      getServerNowMs() - MAX_NOTICE_AGE_MS,
    );
    return rejectedOffers.find(offer => (offer.closedAt ?? 0) > cutoffMs);
  });
}

export function dismissRejectedOffer({closedAt}: Offer): void {
  useAcknowledgementStore.setState({offerAcknowledgedAt: closedAt ?? 0});
}

export function describeRejectedOffer({price, closeReason}: Offer): {
  title: string;
  body: string;
} {
  const reason =
    closeReason === 'order_cancelled' || closeReason === 'order_expired'
      ? closeReason
      : 'other_offer_accepted';
  return {
    title: i18n.t('driver.offer.rejectedTitle', {amount: formatEgp(price)}),
    body: i18n.t(`driver.offer.rejectedReason.${reason}`),
  };
}
