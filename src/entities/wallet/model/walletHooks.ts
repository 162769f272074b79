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

/** The wallet rows of one order, oldest first. Offline, they come from the saved history if it reaches back far enough. */
export function useOrderLedger(order: Order): LiveData<WalletTxn[]> {
  const ledger = useLiveQuery(
    createOrderLedgerQuery(useFirestore(), order.customerId, order.id),
  );
  const history = useWalletHistoryStore(state => state.items);
  const savedTxns = history?.filter(txn => txn.orderId === order.id).reverse();
  return ledger.data === undefined && savedTxns?.[0]?.type === 'hold'
    ? {...ledger, data: savedTxns}
    : ledger;
}

/** A customer's wallet, for an agent. */
export function useCustomerWallet(customerId: string): LiveData<WalletBalance> {
  return useLiveDocument(getWalletRef(useFirestore(), customerId));
}
