import {useEffect} from 'react';
import {create} from 'zustand';
import type {Offer} from '@domain/offer';
import {useFirestore} from '@/shared/api/collections';
import {subscribeToQuery, subscribeWithRetry} from '@/shared/api/subscriptions';
import {
  createDriverPendingOffersQuery,
  createDriverRejectedOffersQuery,
} from '../api/driverOfferQueries';

interface DriverOfferState {
  pendingOffers: Offer[];
  /** The latest few, newest first. */
  rejectedOffers: Offer[];
}

/** The signed-in driver's own offers. */
export const useDriverOfferStore = create<DriverOfferState>(() => ({
  pendingOffers: [],
  rejectedOffers: [],
}));

export function useDriverOfferSync(driverId: string): void {
  const firestore = useFirestore();

  useEffect(() => {
    const unsubscribers = [
      subscribeWithRetry(
        subscribeToQuery<Offer>,
        createDriverPendingOffersQuery(firestore, driverId),
        {
          onData: pendingOffers =>
            useDriverOfferStore.setState({pendingOffers}),
          onError: console.warn,
        },
      ),
      subscribeWithRetry(
        subscribeToQuery<Offer>,
        createDriverRejectedOffersQuery(firestore, driverId),
        {
          onData: rejectedOffers =>
            useDriverOfferStore.setState({rejectedOffers}),
          onError: console.warn,
        },
      ),
    ];
    return () => {
      unsubscribers.forEach(unsubscribe => unsubscribe());
      useDriverOfferStore.setState(useDriverOfferStore.getInitialState());
    };
  }, [firestore, driverId]);
}

export function useOwnPendingOffer(orderId: string): Offer | undefined {
  return useDriverOfferStore(state =>
    state.pendingOffers.find(offer => offer.orderId === orderId),
  );
}

export function useOwnRejectedOffer(orderId: string): Offer | undefined {
  return useDriverOfferStore(state =>
    state.rejectedOffers.find(offer => offer.orderId === orderId),
  );
}
