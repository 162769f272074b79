import {FieldValue} from 'firebase-admin/firestore';
import {ORDER_EXPIRY_MS} from '@domain/limits';
import type {Offer, OfferCloseReason, OfferStatus} from '@domain/offer';
import type {DriverLinks} from '../database/serverDocuments';
import {
  readDocuments,
  updateDocument,
  type TransactionContext,
} from '../database/transaction';
import {parseOfferId} from './offerId';

const STATUS_BY_CLOSE_REASON: Record<OfferCloseReason, OfferStatus> = {
  other_offer_accepted: 'rejected',
  order_cancelled: 'rejected',
  order_expired: 'rejected',
  driver_withdrew: 'withdrawn',
  driver_offline: 'withdrawn',
  driver_assigned_elsewhere: 'withdrawn',
  driver_cancelled: 'withdrawn',
};

export function listRecentOfferIds(
  driverLinks: DriverLinks | undefined,
): string[] {
  return driverLinks?.recentOffers.map(({offerId}) => offerId) ?? [];
}

export async function filterPendingOfferIds(
  tx: TransactionContext,
  offerIds: string[],
): Promise<string[]> {
  const offers = await readDocuments(
    tx,
    ...offerIds.map(offerId => tx.offers.doc(offerId)),
  );
  return offers.flatMap(offer =>
    offer?.status === 'pending' ? [offer.id] : [],
  );
}

/** Creates the offer and adds it to the links of its order and its driver. */
export function writePendingOffer(
  tx: TransactionContext,
  offer: Offer,
  driverLinks: DriverLinks | undefined,
): void {
  // An order expires at most ORDER_EXPIRY_MS after any of its offers was created.
  const recentOffers = (driverLinks?.recentOffers ?? []).filter(
    ({createdAt}) => tx.nowMs - createdAt < ORDER_EXPIRY_MS,
  );
  tx.transaction.create(tx.offers.doc(offer.id), offer);
  tx.transaction.set(
    tx.orderLinks.doc(offer.orderId),
    {pendingOfferIds: FieldValue.arrayUnion(offer.id)},
    {merge: true},
  );
  tx.transaction.set(tx.driverLinks.doc(offer.driverId), {
    recentOffers: [
      ...recentOffers,
      {offerId: offer.id, createdAt: offer.createdAt},
    ],
  });
}

function unlinkOffers(tx: TransactionContext, offerIds: string[]): void {
  const orderIds = new Set(
    offerIds.map(offerId => parseOfferId(offerId).orderId),
  );
  for (const orderId of orderIds) {
    tx.transaction.set(
      tx.orderLinks.doc(orderId),
      {pendingOfferIds: FieldValue.arrayRemove(...offerIds)},
      {merge: true},
    );
  }
}

export function markOfferAccepted(
  tx: TransactionContext,
  offerId: string,
): void {
  updateDocument(tx, tx.offers.doc(offerId), {status: 'accepted'});
  unlinkOffers(tx, [offerId]);
}

export function closeOffers(
  tx: TransactionContext,
  offerIds: string[],
  closeReason: OfferCloseReason,
): void {
  for (const offerId of offerIds) {
    updateDocument(tx, tx.offers.doc(offerId), {
      status: STATUS_BY_CLOSE_REASON[closeReason],
      closeReason,
      closedAt: tx.nowMs,
    });
  }
  unlinkOffers(tx, offerIds);
}
