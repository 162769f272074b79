import {useEffect, useRef} from 'react';
import {
  ACTIVE_LOCATION_INTERVAL_MS,
  IDLE_LOCATION_INTERVAL_MS,
} from '@domain/limits';
import {
  isOnlineStatus,
  useDriverStatus,
} from '@/entities/driver/model/driverStatus';
import {usePositionStore} from '@/entities/position/model/positionStore';
import {useConnectionStore} from '@/shared/lib/connection';
import {useServices} from '@/shared/services/ServicesContext';

/** Sends an online driver's last position from a timer, because a parked device emits no new one. */
export function useLocationReporting(): void {
  const {callFunction} = useServices().firebase;
  const status = useDriverStatus();
  const hasPosition = usePositionStore(state => state.position !== null);
  const isConnected = useConnectionStore(
    state => state.isDeviceConnected && state.areFunctionsReachable,
  );
  const isInFlightRef = useRef(false);

  useEffect(() => {
    if (!isOnlineStatus(status) || !hasPosition || !isConnected) {
      return undefined;
    }

    async function reportPosition(): Promise<void> {
      const {position} = usePositionStore.getState();
      if (!position || isInFlightRef.current) {
        return;
      }
      isInFlightRef.current = true;
      // The next report supersedes a failed one.
      await callFunction('updateDriverLocation', position).catch(() => {});
      isInFlightRef.current = false;
    }

    reportPosition();
    const timer = setInterval(
      reportPosition,
      status === 'on_order'
        ? ACTIVE_LOCATION_INTERVAL_MS
        : IDLE_LOCATION_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [callFunction, status, hasPosition, isConnected]);
}
