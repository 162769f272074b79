import type {DocumentReference, Query} from 'firebase-admin/firestore';
import type {DriverProfile} from '@domain/driver';
import type {UserNotification} from '@domain/notification';
import type {WalletTxn} from '@domain/wallet';
import {getNotificationsCollection} from '../../../functions/src/database/collections';
import {assertFound} from '../../../functions/src/database/transaction';
import type {Client} from './clients';

export async function readDocument<Data>(
  ref: DocumentReference<Data>,
): Promise<Data> {
  const data = (await ref.get()).data();
  assertFound(data, ref.path);
  return data;
}

export async function readAll<Data>(query: Query<Data>): Promise<Data[]> {
  return (await query.get()).docs.map(doc => doc.data());
}

export function readProfile({backend, uid}: Client): Promise<DriverProfile> {
  return readDocument(backend.driverProfiles.doc(uid));
}

export function readNotifications(
  {backend, uid}: Client,
  type: UserNotification['type'],
): Promise<UserNotification[]> {
  return readAll(
    getNotificationsCollection(backend.db, uid).where('type', '==', type),
  );
}

export function readWalletTxns({backend, uid}: Client): Promise<WalletTxn[]> {
  return readAll(backend.walletTxns.where('userId', '==', uid).orderBy('seq'));
}

/** The wallet and its rows other than top-ups, in EGP: `hold 150, release 150, fee 10 = 190, held 0`. */
export async function readLedger(customer: Client): Promise<string> {
  const [{balance, held}, rows] = await Promise.all([
    readDocument(customer.backend.wallets.doc(customer.uid)),
    readWalletTxns(customer),
  ]);
  const entries = rows
    .filter(row => row.type !== 'topup')
    .map(
      ({type, chargeKind, amount}) =>
        `${chargeKind === 'cancellation_fee' ? 'fee' : type} ${amount / 100}`,
    );
  return `${entries.join(', ') || 'no rows'} = ${balance / 100}, held ${held / 100}`;
}
