import type {CallableInput, CallableResult} from '@domain/callables';
import type {DriverProfile} from '@domain/driver';
import {DomainError} from '@domain/errors';
import {calculateDistanceMeters} from '@domain/geo';
import {NEARBY_RADIUS_METERS, ORDER_EXPIRY_MS} from '@domain/limits';
import type {Order} from '@domain/order';
import {requireActiveUser, requireRole} from '../callable/authorization';
import type {CallContext} from '../callable/context';
import {
  createIdempotentRequest,
  registerRequest,
} from '../callable/idempotency';
import {
  assertFound,
  readDocuments,
  runTransaction,
  updateDocument,
} from '../database/transaction';
import {
  assertApproved,
  assertIdle,
  assertOnline,
  getLastLocation,
  isRecentLocation,
} from '../drivers/driverState';
import {writeNotification} from '../notifications/writeNotification';
import {assertOrderOpen} from '../orders/orderState';
import {buildOfferId, parseOfferId} from './offerId';
import {
  filterPendingOfferIds,
  listRecentOfferIds,
  writePendingOffer,
} from './pendingOffers';

function assertCanQuote(
  profile: DriverProfile,
  order: Order,
  pendingOfferIds: string[],
): void {
  assertOnline(profile);
  assertIdle(profile);
  if (order.cancelledDriverIds.includes(profile.userId)) {
    throw new DomainError(
      'DRIVER_CANCELLED_ORDER',
      `driverId=${profile.userId} has cancelled orderId=${order.id}`,
    );
  }
  if (pendingOfferIds.length > 0) {
    throw new DomainError(
      'OFFER_ALREADY_PENDING',
      `offerId=${pendingOfferIds.join()} is still pending`,
    );
  }
}

function requireDistanceInRange(
  profile: DriverProfile,
  order: Order,
  nowMs: number,
): number {
  const location = getLastLocation(profile);
  if (!location || !isRecentLocation(location, nowMs)) {
    throw new DomainError(
      'DRIVER_LOCATION_STALE',
      `lastSeen=${profile.lastSeen} is too old at nowMs=${nowMs}`,
    );
  }
  const distanceMeters = calculateDistanceMeters(location, order.pickup);
  if (distanceMeters > NEARBY_RADIUS_METERS) {
    throw new DomainError(
      'DRIVER_OUT_OF_RANGE',
      `distanceMeters=${distanceMeters} exceeds ${NEARBY_RADIUS_METERS}`,
    );
  }
  return distanceMeters;
}

export async function createOffer(
  context: CallContext,
  input: CallableInput<'createOffer'>,
): Promise<CallableResult<'createOffer'>> {
  const {uid: driverId} = requireRole(context, 'driver');
  const {orderId, price, etaMinutes} = input;
  const request = createIdempotentRequest(context, 'createOffer', input);
  const offerId = buildOfferId({orderId, driverId}, request.id);

  await runTransaction(context, async tx => {
    const [record, user, profile, driverLinks, order] = await readDocuments(
      tx,
      request.recordRef,
      tx.users.doc(driverId),
      tx.driverProfiles.doc(driverId),
      tx.driverLinks.doc(driverId),
      tx.orders.doc(orderId),
    );
    const pendingOfferIds = await filterPendingOfferIds(
      tx,
      listRecentOfferIds(driverLinks).filter(
        id => parseOfferId(id).orderId === orderId,
      ),
    );
    const {name, photoUrl} = requireActiveUser(user);
    if (registerRequest(tx, request, record).isRepeat) {
      return;
    }
    assertApproved(profile);
    assertFound(order, `orderId=${orderId}`);
    assertOrderOpen(order, tx.nowMs);
    assertCanQuote(profile, order, pendingOfferIds);
    const distanceMeters = requireDistanceInRange(profile, order, tx.nowMs);

    const {vehicleType, ratingAvg, ratingCount} = profile;
    writePendingOffer(
      tx,
      {
        id: offerId,
        orderId,
        customerId: order.customerId,
        driverId,
        driver: {name, vehicleType, ratingAvg, ratingCount},
        driverPhotoUrl: photoUrl,
        distanceMeters,
        price,
        etaMinutes,
        status: 'pending',
        closeReason: null,
        closedAt: null,
        createdAt: tx.nowMs,
      },
      driverLinks,
    );
    if (order.firstOfferAt === null) {
      updateDocument(tx, tx.orders.doc(orderId), {
        firstOfferAt: tx.nowMs,
        expiresAt: tx.nowMs + ORDER_EXPIRY_MS,
      });
    }
    writeNotification(tx, order.customerId, {
      type: 'offer_received',
      orderId,
      price,
      etaMinutes,
    });
  });
  return {offerId};
}
