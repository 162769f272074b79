import type {CallableInput} from '@domain/callables';
import {DomainError} from '@domain/errors';
import {assertOwner, requireRole} from '../callable/authorization';
import type {CallContext} from '../callable/context';
import {
  assertFound,
  readDocuments,
  runTransaction,
} from '../database/transaction';
import {closeOffers} from './pendingOffers';

export async function withdrawOffer(
  context: CallContext,
  {offerId}: CallableInput<'withdrawOffer'>,
): Promise<void> {
  const {uid} = requireRole(context, 'driver');

  await runTransaction(context, async tx => {
    const [offer] = await readDocuments(tx, tx.offers.doc(offerId));
    assertFound(offer, `offerId=${offerId}`);
    assertOwner(uid, offer.driverId);
    if (offer.status === 'accepted') {
      throw new DomainError(
        'ORDER_NOT_OPEN',
        `offerId=${offerId} is already accepted`,
      );
    }
    if (offer.status === 'pending') {
      closeOffers(tx, [offerId], 'driver_withdrew');
    }
  });
}
