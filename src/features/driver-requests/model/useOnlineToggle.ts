import type {DomainError} from '@domain/errors';
import {
  isOnlineStatus,
  useDriverStatus,
} from '@/entities/driver/model/driverStatus';
import {useLocationStatus} from '@/entities/position/model/locationStatus';
import {usePositionStore} from '@/entities/position/model/positionStore';
import {useCallable} from '@/shared/api/useCallable';
import {useIsOffline} from '@/shared/lib/connection';

export interface OnlineToggleState {
  isOnline: boolean;
  isDisabled: boolean;
  isLoading: boolean;
  error: DomainError | null;
  toggleOnline: () => void;
}

/** Going online needs a position, and going offline needs the active order to have ended. */
export function useOnlineToggle(): OnlineToggleState {
  const status = useDriverStatus();
  const hasPosition = useLocationStatus() === 'available';
  const isConnected = !useIsOffline();
  const {call, isLoading, error} = useCallable('setDriverOnline');
  const isOnline = isOnlineStatus(status);
  const canToggle = status === 'idle' || (status === 'offline' && hasPosition);

  function toggleOnline(): void {
    const {position} = usePositionStore.getState();
    call(
      isOnline
        ? {online: false}
        : {online: true, lat: position?.lat, lng: position?.lng},
    );
  }

  return {
    isOnline,
    isDisabled: !canToggle || !isConnected,
    isLoading,
    error,
    toggleOnline,
  };
}
