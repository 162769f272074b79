import type {CallableInput} from '@domain/callables';
import type {DriverLocation, DriverProfile} from '@domain/driver';
import {DomainError} from '@domain/errors';
import {calculatePaymentSplit} from '@domain/paymentSplit';
import {
  assertOwner,
  requireActiveUser,
  requireRole,
} from '../callable/authorization';
import type {CallContext} from '../callable/context';
import {getContactsRef} from '../database/collections';
import {
  assertFound,
  readDocuments,
  runTransaction,
  updateDocument,
} from '../database/transaction';
import {getLastLocation, isRecentLocation} from '../drivers/driverState';
import {writeNotification} from '../notifications/writeNotification';
import {assertOrderOpen} from '../orders/orderState';
import {writeStatusChange} from '../orders/writeStatusChange';
import {buildHoldEntry, postLedgerEntries} from '../wallet/ledger';
import {parseOfferId} from './offerId';
import {
  closeOffers,
  filterPendingOfferIds,
  listRecentOfferIds,
  markOfferAccepted,
} from './pendingOffers';

/** An idle driver reports less often than an active one, so a recent position counts as current. */
function getInitialLocation(
  profile: DriverProfile,
  nowMs: number,
): DriverLocation | null {
  const location = getLastLocation(profile);
  return location && isRecentLocation(location, nowMs)
    ? {...location, updatedAt: nowMs}
    : location;
}

function assertExpectedCashAmount(
  cashAmount: number,
  expectedCashAmount: number,
): void {
  if (cashAmount !== expectedCashAmount) {
    throw new DomainError(
      'PAYMENT_SPLIT_CHANGED',
      `cashAmount=${cashAmount} differs from expectedCashAmount=${expectedCashAmount}`,
      {cashAmount},
    );
  }
}

export async function acceptOffer(
  context: CallContext,
  {offerId, expectedCashAmount}: CallableInput<'acceptOffer'>,
): Promise<void> {
  const {uid} = requireRole(context, 'customer');
  const {orderId, driverId} = parseOfferId(offerId);
  const isOtherOffer = (id: string): boolean => id !== offerId;

  await runTransaction(context, async tx => {
    const [
      offer,
      order,
      orderLinks,
      user,
      wallet,
      driver,
      profile,
      driverLinks,
    ] = await readDocuments(
      tx,
      tx.offers.doc(offerId),
      tx.orders.doc(orderId),
      tx.orderLinks.doc(orderId),
      tx.users.doc(uid),
      tx.wallets.doc(uid),
      tx.users.doc(driverId),
      tx.driverProfiles.doc(driverId),
      tx.driverLinks.doc(driverId),
    );
    const customer = requireActiveUser(user);
    assertFound(offer, `offerId=${offerId}`);
    assertFound(order, `orderId=${orderId}`);
    assertFound(wallet, `the wallet of userId=${uid}`);
    assertOwner(uid, order.customerId);
    if (order.acceptedOfferId === offerId) {
      return;
    }
    assertOrderOpen(order, tx.nowMs);
    if (
      offer.status !== 'pending' ||
      !driver ||
      !profile?.online ||
      profile.activeOrderId !== null
    ) {
      throw new DomainError(
        'OFFER_UNAVAILABLE',
        `offerId=${offerId} with status=${offer.status} has no available driver`,
      );
    }
    const {price, etaMinutes} = offer;
    const split = calculatePaymentSplit(order, price, wallet);
    assertExpectedCashAmount(split.cashAmount, expectedCashAmount);
    const rivalOfferIds = (orderLinks?.pendingOfferIds ?? []).filter(
      isOtherOffer,
    );
    const driverOfferIds = await filterPendingOfferIds(
      tx,
      listRecentOfferIds(driverLinks).filter(isOtherOffer),
    );

    const assignment = {
      ...split,
      acceptedOfferId: offerId,
      acceptedAt: tx.nowMs,
      customerName: customer.name,
      driverId,
      driver: {...offer.driver, plate: profile.plate},
      driverLocation: getInitialLocation(profile, tx.nowMs),
      etaMinutes,
      price,
    };
    writeStatusChange(
      tx,
      {order, orderLinks},
      {...assignment, status: 'assigned'},
    );
    postLedgerEntries(tx, wallet, [
      buildHoldEntry({...order, ...assignment}, 'hold', 'offer_accepted'),
    ]);
    updateDocument(tx, tx.driverProfiles.doc(driverId), {
      activeOrderId: orderId,
    });
    updateDocument(tx, getContactsRef(tx.db, orderId), {
      customerPhone: customer.phone,
      driverPhone: driver.phone,
    });
    markOfferAccepted(tx, offerId);
    closeOffers(tx, rivalOfferIds, 'other_offer_accepted');
    closeOffers(tx, driverOfferIds, 'driver_assigned_elsewhere');
    writeNotification(tx, driverId, {type: 'offer_accepted', orderId, price});
  });
}
