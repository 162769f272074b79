import type {Offer} from '@domain/offer';

export const OFFER_SORT_KEYS = ['price', 'eta', 'rating'] as const;

export type OfferSortKey = (typeof OFFER_SORT_KEYS)[number];

/** A lower score is better. */
const SCORE_GETTERS: Record<OfferSortKey, (offer: Offer) => number> = {
  price: offer => offer.price,
  eta: offer => offer.etaMinutes,
  rating: offer => -offer.driver.ratingAvg,
};

/** Ties go to the lower price, then to the earlier offer. */
export function sortOffers(offers: Offer[], sortKey: OfferSortKey): Offer[] {
  const getScore = SCORE_GETTERS[sortKey];
  return [...offers].sort(
    (left, right) =>
      getScore(left) - getScore(right) ||
      left.price - right.price ||
      left.createdAt - right.createdAt,
  );
}

/** The first criterion on which `offer` beats every other offer. */
export function findOfferHighlight(
  offer: Offer,
  offers: Offer[],
): OfferSortKey | undefined {
  const otherOffers = offers.filter(other => other.id !== offer.id);
  return OFFER_SORT_KEYS.find(sortKey => {
    const getScore = SCORE_GETTERS[sortKey];
    return (
      otherOffers.length > 0 &&
      otherOffers.every(other => getScore(offer) < getScore(other))
    );
  });
}
