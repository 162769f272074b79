import type {Order} from '@domain/order';
import type {WalletBalance, WalletTxn} from '@domain/wallet';
import {useFirestore} from '@/shared/api/collections';
import {
  useLiveDocument,
  useLiveQuery,
  type LiveData,
  type PagedData,
} from '@/shared/api/liveData';
import {usePagedStoreData} from '@/shared/api/pagedStore';
import {createOrderLedgerQuery, getWalletRef} from '../api/walletQueries';
import {useWalletHistoryStore, useWalletStore} from './walletStore';

export function useOwnWallet(): LiveData<WalletBalance> {
  return useWalletStore();
}

export function useWalletHistory(): PagedData<WalletTxn> {
  return usePagedStoreData(useWalletHistoryStore);
}

/** The wallet rows of one order, oldest first. */
export function useOrderLedger(order: Order): LiveData<WalletTxn[]> {
  return useLiveQuery(
    createOrderLedgerQuery(useFirestore(), order.customerId, order.id),
  );
}

/** A customer's wallet, for an agent. */
export function useCustomerWallet(customerId: string): LiveData<WalletBalance> {
  return useLiveDocument(getWalletRef(useFirestore(), customerId));
}
