import type {OrderDocument} from '@domain/order';
import {isActiveStatus, isFinishedStatus} from '@domain/orderStatus';
import {getContactsRef} from '../database/collections';
import type {OrderLinks} from '../database/serverDocuments';
import {updateDocument, type TransactionContext} from '../database/transaction';
import {closeOffers} from '../offers/pendingOffers';
import {isAssignedOrder} from './orderState';

/** An order and its links, as one transaction read them. */
export interface LinkedOrder<Document extends OrderDocument = OrderDocument> {
  order: Document;
  orderLinks: OrderLinks | undefined;
}

export type OrderChanges = Partial<OrderDocument> &
  Pick<OrderDocument, 'status'>;

/** Every status change goes through this function, which keeps all that derives from the status consistent. */
export function writeStatusChange(
  tx: TransactionContext,
  {order, orderLinks}: LinkedOrder,
  changes: OrderChanges,
): void {
  const {status} = changes;
  const {pendingOfferIds = [], ticketIds = []} = orderLinks ?? {};
  const isActive = isActiveStatus(status);
  const isFinished = isFinishedStatus(status);

  updateDocument(tx, tx.orders.doc(order.id), {
    ...changes,
    ...(!isActive && {driverLocation: null}),
    isFinished,
    finishedAt: isFinished ? tx.nowMs : null,
    statusHistory: [...order.statusHistory, {status, changedAt: tx.nowMs}],
  });
  if (isFinished) {
    closeOffers(
      tx,
      pendingOfferIds,
      status === 'expired' ? 'order_expired' : 'order_cancelled',
    );
  }
  if (isActive !== isActiveStatus(order.status)) {
    for (const ticketId of ticketIds) {
      updateDocument(tx, tx.tickets.doc(ticketId), {hasActiveOrder: isActive});
    }
  }
  if (isAssignedOrder(order) && !isActive) {
    updateDocument(tx, tx.driverProfiles.doc(order.driverId), {
      activeOrderId: null,
    });
    updateDocument(tx, getContactsRef(tx.db, order.id), {
      customerPhone: null,
      driverPhone: null,
    });
  }
}
