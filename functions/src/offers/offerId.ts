import {DomainError} from '@domain/errors';
import type {Offer} from '@domain/offer';
import {REQUEST_ID_LENGTH} from '../callable/idempotency';

type OfferParties = Pick<Offer, 'orderId' | 'driverId'>;

const OFFER_ID_PATTERN = new RegExp(
  `^(.+)_[0-9a-f]{${REQUEST_ID_LENGTH}}_(.+)$`,
);

/** The id names the order and the driver, so that `acceptOffer` knows every path before its first read. */
export function buildOfferId(
  {orderId, driverId}: OfferParties,
  requestId: string,
): string {
  return `${orderId}_${requestId}_${driverId}`;
}

export function parseOfferId(offerId: string): OfferParties {
  const [, orderId, driverId] = OFFER_ID_PATTERN.exec(offerId) ?? [];
  if (!orderId || !driverId) {
    throw new DomainError('NOT_FOUND', `offerId=${offerId} is malformed`);
  }
  return {orderId, driverId};
}
