import {useEffect, useState} from 'react';
import {create} from 'zustand';
import {SECOND_MS} from '@domain/limits';
import {useAppResume} from './useAppResume';

/** `offsetMs` is the server's time minus the device's. */
export const useClockStore = create(() => ({offsetMs: 0}));

export function getServerNowMs(): number {
  return Date.now() + useClockStore.getState().offsetMs;
}

/** The server's time. The component renders every `intervalMs`, so keep it small. */
export function useServerNowMs(intervalMs: number = SECOND_MS): number {
  const offsetMs = useClockStore(state => state.offsetMs);
  const [deviceNowMs, setDeviceNowMs] = useState(Date.now);

  useAppResume(() => setDeviceNowMs(Date.now()));
  useEffect(() => {
    const timer = setInterval(() => setDeviceNowMs(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);

  return deviceNowMs + offsetMs;
}

/** Whether the server's time has reached `deadlineMs`. The component does not render while it waits. */
export function useIsPastDeadline(deadlineMs: number): boolean {
  const deviceDeadlineMs = deadlineMs - useClockStore(state => state.offsetMs);
  const [deviceNowMs, setDeviceNowMs] = useState(Date.now);

  useAppResume(() => setDeviceNowMs(Date.now()));
  useEffect(() => {
    if (deviceNowMs >= deviceDeadlineMs) {
      return undefined;
    }
    const timer = setTimeout(
      () => setDeviceNowMs(Date.now()),
      deviceDeadlineMs - Date.now(),
    );
    return () => clearTimeout(timer);
  }, [deviceDeadlineMs, deviceNowMs]);

  return deviceNowMs >= deviceDeadlineMs;
}
