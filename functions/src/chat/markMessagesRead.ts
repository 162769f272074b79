import {Timestamp} from 'firebase-admin/firestore';
import type {CallableInput} from '@domain/callables';
import {requireActiveUser, requireRole} from '../callable/authorization';
import type {CallContext} from '../callable/context';
import {getCollections} from '../database/collections';
import {assertFound} from '../database/transaction';
import {assertParticipant} from '../orders/orderState';

export async function markMessagesRead(
  context: CallContext,
  {orderId}: CallableInput<'markMessagesRead'>,
): Promise<void> {
  const {uid, role} = requireRole(context, 'customer', 'driver');
  const {users, orders, messages} = getCollections(context.db);
  const [userSnapshot, orderSnapshot, unreadMessages] = await Promise.all([
    users.doc(uid).get(),
    orders.doc(orderId).get(),
    messages
      .where('orderId', '==', orderId)
      .where(role === 'driver' ? 'driverId' : 'customerId', '==', uid)
      .where('readAt', '==', null)
      .get(),
  ]);
  const order = orderSnapshot.data();
  requireActiveUser(userSnapshot.data());
  assertFound(order, `orderId=${orderId}`);
  assertParticipant(uid, order);

  const batch = context.db.batch();
  for (const doc of unreadMessages.docs) {
    if (doc.data().senderId !== uid) {
      batch.update(doc.ref, {readAt: Timestamp.fromMillis(context.nowMs)});
    }
  }
  await batch.commit();
}
