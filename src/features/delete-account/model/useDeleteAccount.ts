import type {DomainError} from '@domain/errors';
import {getOrderRoute} from '@/entities/order/model/getOrderRoute';
import {useUnfinishedOrders} from '@/entities/order/model/orderHooks';
import {useCurrentUser} from '@/entities/session/model/sessionStore';
import {
  useOwnWallet,
  useWalletHistory,
} from '@/entities/wallet/model/walletHooks';
import {useCallable} from '@/shared/api/useCallable';
import {useAppNavigation} from '@/shared/navigation/useAppNavigation';
import {useServices} from '@/shared/services/ServicesContext';

interface DeletionBlocker {
  kind: 'unfinishedOrder' | 'pendingTopUp';
  openScreen: () => void;
}

interface DeleteAccountState {
  blocker: DeletionBlocker | null;
  /** The wallet balance that deletion forfeits. */
  lostAmount: number;
  deleteAccount: () => Promise<void>;
  isLoading: boolean;
  error: DomainError | null;
}

function useDeletionBlocker(): DeletionBlocker | null {
  const navigation = useAppNavigation();
  const {role} = useCurrentUser();
  const [order] = useUnfinishedOrders();
  const txns = useWalletHistory().data;

  if (order) {
    return {
      kind: 'unfinishedOrder',
      openScreen: () =>
        role === 'driver'
          ? navigation.popTo('DriverTabs', {screen: 'Active'})
          : navigation.navigate(getOrderRoute(order.status), {
              orderId: order.id,
            }),
    };
  }
  if (txns?.some(txn => txn.status === 'pending')) {
    return {
      kind: 'pendingTopUp',
      openScreen: () => navigation.popTo('CustomerTabs', {screen: 'Wallet'}),
    };
  }
  return null;
}

export function useDeleteAccount(): DeleteAccountState {
  const {auth} = useServices().firebase;
  const blocker = useDeletionBlocker();
  const balance = useOwnWallet().data?.balance ?? 0;
  const {call, isLoading, error} = useCallable('deleteAccount');

  async function deleteAccount(): Promise<void> {
    if ((await call({})).isSuccess) {
      await auth.signOut();
    }
  }

  return {
    blocker,
    lostAmount: Math.max(0, balance),
    deleteAccount,
    isLoading,
    error,
  };
}
