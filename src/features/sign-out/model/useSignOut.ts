import type {DomainError} from '@domain/errors';
import {useDriverProfileStore} from '@/entities/driver/model/driverStore';
import {useOutboxStore} from '@/entities/message/model/outboxStore';
import {useCurrentUser} from '@/entities/session/model/sessionStore';
import {useCallable} from '@/shared/api/useCallable';
import {useIsOffline} from '@/shared/lib/connection';
import {useServices} from '@/shared/services/ServicesContext';

type SignOutBlocker = 'activeOrder' | 'noConnection';

interface SignOutState {
  blocker: SignOutBlocker | null;
  mustGoOffline: boolean;
  unsentMessageCount: number;
  signOut: () => Promise<void>;
  isLoading: boolean;
  error: DomainError | null;
}

export function useSignOut(): SignOutState {
  const {auth} = useServices().firebase;
  const {role} = useCurrentUser();
  const driverProfile = useDriverProfileStore(state => state.data);
  const unsentMessageCount = useOutboxStore(
    ({messages}) => messages.filter(({status}) => status === 'pending').length,
  );
  const isOffline = useIsOffline();
  const {call, isLoading, error} = useCallable('setDriverOnline');
  // A driver whose profile has not loaded may be online.
  const mustGoOffline = role === 'driver' && driverProfile?.online !== false;

  function findBlocker(): SignOutBlocker | null {
    if (driverProfile?.activeOrderId) {
      return 'activeOrder';
    }
    return mustGoOffline && isOffline ? 'noConnection' : null;
  }

  async function signOut(): Promise<void> {
    if (!mustGoOffline || (await call({online: false})).isSuccess) {
      await auth.signOut();
    }
  }

  return {
    blocker: findBlocker(),
    mustGoOffline,
    unsentMessageCount,
    signOut,
    isLoading,
    error,
  };
}
