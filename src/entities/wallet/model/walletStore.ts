import type {WalletBalance, WalletTxn} from '@domain/wallet';
import {createDocumentStore} from '@/shared/api/documentStore';
import {createPagedStore} from '@/shared/api/pagedStore';

export const useWalletStore = createDocumentStore<WalletBalance>('wallet');

export const useWalletHistoryStore =
  createPagedStore<WalletTxn>('walletHistory');
