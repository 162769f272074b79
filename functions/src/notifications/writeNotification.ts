import {DAY_MS} from '@domain/limits';
import type {NotificationPayload, UserNotification} from '@domain/notification';
import {getNotificationsCollection} from '../database/collections';
import type {TransactionContext} from '../database/transaction';

const NOTIFICATION_TTL_MS = DAY_MS;

export function buildNotification(
  id: string,
  createdAt: number,
  payload: NotificationPayload,
): UserNotification {
  return {
    ...payload,
    id,
    createdAt,
    expiresAt: createdAt + NOTIFICATION_TTL_MS,
  };
}

export function writeNotification(
  tx: TransactionContext,
  userId: string,
  payload: NotificationPayload,
): void {
  const ref = getNotificationsCollection(tx.db, userId).doc();
  tx.transaction.create(ref, buildNotification(ref.id, tx.nowMs, payload));
}
