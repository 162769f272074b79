import {useEffect, useMemo} from 'react';
import type {WalletTxn} from '@domain/wallet';
import {useFirestore} from '@/shared/api/collections';
import {syncDocumentStore} from '@/shared/api/documentStore';
import {storePagedItems, usePagedStoreSync} from '@/shared/api/pagedStore';
import {createWalletHistoryQuery, getWalletRef} from '../api/walletQueries';
import {useWalletHistoryStore, useWalletStore} from './walletStore';

function storeHistory(txns: WalletTxn[]): void {
  storePagedItems(useWalletHistoryStore, txns);
}

export function useWalletSync(userId: string): void {
  const firestore = useFirestore();
  const historyQuery = useMemo(
    () => createWalletHistoryQuery(firestore, userId),
    [firestore, userId],
  );

  usePagedStoreSync(useWalletHistoryStore, historyQuery, storeHistory);
  useEffect(
    () =>
      syncDocumentStore(
        useWalletStore,
        getWalletRef(firestore, userId),
        ({balance, held}) => ({balance, held}),
      ),
    [firestore, userId],
  );
}
