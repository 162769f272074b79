import type {CallableInput} from '@domain/callables';
import {DomainError} from '@domain/errors';
import {findRatingErrorCode} from '@domain/rating';
import {
  assertOwner,
  requireActiveUser,
  requireRole,
} from '../callable/authorization';
import type {CallContext} from '../callable/context';
import {
  assertFound,
  readDocuments,
  runTransaction,
  updateDocument,
} from '../database/transaction';

export async function submitRating(
  context: CallContext,
  {orderId, stars, comment}: CallableInput<'submitRating'>,
): Promise<void> {
  const {uid: customerId} = requireRole(context, 'customer');

  await runTransaction(context, async tx => {
    const [user, order] = await readDocuments(
      tx,
      tx.users.doc(customerId),
      tx.orders.doc(orderId),
    );
    requireActiveUser(user);
    assertFound(order, `orderId=${orderId}`);
    assertOwner(customerId, order.customerId);
    const {driverId, status, finishedAt, ratingStars} = order;
    const errorCode = findRatingErrorCode(order, tx.nowMs);
    if (errorCode !== null || driverId === null) {
      throw new DomainError(
        errorCode ?? 'ORDER_NOT_DELIVERED',
        `orderId=${orderId} cannot be rated with status=${status}, finishedAt=${finishedAt}, ratingStars=${ratingStars}`,
      );
    }
    const [profile] = await readDocuments(tx, tx.driverProfiles.doc(driverId));
    assertFound(profile, `driverId=${driverId}`);

    const ratingSum = profile.ratingSum + stars;
    const ratingCount = profile.ratingCount + 1;
    updateDocument(tx, tx.driverProfiles.doc(driverId), {
      ratingSum,
      ratingCount,
      ratingAvg: ratingSum / ratingCount,
    });
    updateDocument(tx, tx.orders.doc(orderId), {ratingStars: stars});
    tx.transaction.create(tx.ratings.doc(orderId), {
      id: orderId,
      orderId,
      driverId,
      customerId,
      stars,
      comment: comment || null,
      createdAt: tx.nowMs,
    });
  });
}
