import type {Offer} from '@domain/offer';
import type {Order} from '@domain/order';
import {useFirestore} from '@/shared/api/collections';
import {
  useLiveDocument,
  useLiveQuery,
  type LiveData,
} from '@/shared/api/liveData';
import {
  createCancelledOfferQuery,
  createPendingOffersQuery,
  getOfferRef,
} from '../api/offerQueries';

export function useOffer(offerId: string | null): LiveData<Offer> {
  const firestore = useFirestore();
  return useLiveDocument(
    offerId === null ? null : getOfferRef(firestore, offerId),
  );
}

/** The assigned driver's photo. It is on the offer because the order is resent with every location update. */
export function useDriverPhotoUrl(order: Order): string | null {
  return useOffer(order.acceptedOfferId).data?.driverPhotoUrl ?? null;
}

export function usePendingOffers(order: Order): LiveData<Offer[]> {
  return useLiveQuery(createPendingOffersQuery(useFirestore(), order));
}

export function useLastCancelledOffer(order: Order): Offer | undefined {
  const firestore = useFirestore();
  const driverId = order.cancelledDriverIds.at(-1);
  return useLiveQuery(
    driverId ? createCancelledOfferQuery(firestore, order, driverId) : null,
  ).data?.[0];
}
