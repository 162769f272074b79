import type {Firestore} from 'firebase-admin/firestore';
import type {Message} from '@domain/message';
import {getNotificationsCollection} from '../database/collections';
import {buildNotification} from '../notifications/writeNotification';

/** A trigger can fire twice for one message, so the notification derives from the message alone. */
export async function notifyMessageRecipient(
  db: Firestore,
  {id, orderId, customerId, driverId, senderId, sentAt}: Message,
): Promise<void> {
  const recipientId = senderId === customerId ? driverId : customerId;
  const ref = getNotificationsCollection(db, recipientId).doc(`message_${id}`);
  await ref.set(
    buildNotification(ref.id, sentAt, {type: 'message_received', orderId}),
  );
}
