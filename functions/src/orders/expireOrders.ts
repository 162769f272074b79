import {Timestamp} from 'firebase-admin/firestore';
import {getEffectiveStatus} from '@domain/orderStatus';
import {getCollections} from '../database/collections';
import {
  readDocuments,
  runTransaction,
  type DatabaseContext,
  type TransactionContext,
} from '../database/transaction';
import {writeNotification} from '../notifications/writeNotification';
import {writeStatusChange} from './writeStatusChange';

const BATCH_SIZE = 50;

async function expireOrder(
  tx: TransactionContext,
  orderId: string,
): Promise<void> {
  const [order, orderLinks] = await readDocuments(
    tx,
    tx.orders.doc(orderId),
    tx.orderLinks.doc(orderId),
  );
  // A call may have accepted, cancelled or extended the order since the query.
  if (
    order?.status !== 'open' ||
    getEffectiveStatus(order, tx.nowMs) !== 'expired'
  ) {
    return;
  }
  writeStatusChange(tx, {order, orderLinks}, {status: 'expired'});
  writeNotification(tx, order.customerId, {
    type: 'status_changed',
    orderId,
    serviceType: order.serviceType,
    status: 'expired',
  });
}

export async function expireOrders(context: DatabaseContext): Promise<void> {
  const {docs} = await getCollections(context.db)
    .orders.where('status', '==', 'open')
    .where('expiresAt', '<=', Timestamp.fromMillis(context.nowMs))
    .select()
    .limit(BATCH_SIZE)
    .get();
  await Promise.all(
    docs.map(doc => runTransaction(context, tx => expireOrder(tx, doc.id))),
  );
  if (docs.length === BATCH_SIZE) {
    await expireOrders(context);
  }
}
