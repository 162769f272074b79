import type {Order} from '@domain/order';
import {formatEgp, joinDetails} from '@/shared/i18n/format';
import {i18n} from '@/shared/i18n/i18n';

/** What is particular to the order's service, in one line. Empty for a delivery without items. */
export function formatServiceDetails({
  goodsEstimate,
  parcelSize,
  hasParcelPhoto,
  passengerCount,
  stops,
}: Order): string {
  return joinDetails(
    goodsEstimate !== null &&
      i18n.t('order.goodsEstimate', {amount: formatEgp(goodsEstimate)}),
    parcelSize !== null &&
      i18n.t('order.parcelOfSize', {
        size: i18n.t(`order.parcelSize.${parcelSize}`),
      }),
    hasParcelPhoto && i18n.t('order.parcelPhoto'),
    passengerCount !== null &&
      i18n.t('order.passengerCount', {count: passengerCount}),
    ...stops.flatMap(stop => stop.items),
  );
}
