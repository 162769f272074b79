import {
  orderBy,
  query,
  where,
  type DocumentReference,
  type Firestore,
  type Query,
} from 'firebase/firestore';
import type {Wallet, WalletTxn} from '@domain/wallet';
import {getCollectionRef, getDocumentRef} from '@/shared/api/collections';

function createUserTxnsQuery(
  firestore: Firestore,
  userId: string,
): Query<WalletTxn> {
  return query(
    getCollectionRef<WalletTxn>(firestore, 'walletTxns'),
    where('userId', '==', userId),
  );
}

export function getWalletRef(
  firestore: Firestore,
  userId: string,
): DocumentReference<Wallet> {
  return getDocumentRef(firestore, 'wallets', userId);
}

export function createWalletHistoryQuery(
  firestore: Firestore,
  userId: string,
): Query<WalletTxn> {
  return query(createUserTxnsQuery(firestore, userId), orderBy('seq', 'desc'));
}

export function createOrderLedgerQuery(
  firestore: Firestore,
  customerId: string,
  orderId: string,
): Query<WalletTxn> {
  return query(
    createUserTxnsQuery(firestore, customerId),
    where('orderId', '==', orderId),
    orderBy('seq'),
  );
}
