import {calculateAvailableAmount} from '@domain/wallet';
import {useWalletStore} from './walletStore';

/** The user's balance minus holds, or 0 until the wallet has loaded. */
export function useAvailableAmount(): number {
  return useWalletStore(({data}) =>
    data ? calculateAvailableAmount(data) : 0,
  );
}
