import {useEffect, useRef, useState} from 'react';
import type {ViewProps} from 'react-native';

const RELEASE_DELAY_MS = 600;

type TouchHandlers = Pick<
  ViewProps,
  'onTouchStart' | 'onTouchEnd' | 'onTouchCancel'
>;

/** Holds `value` still during a touch and just after it, so that a live list never reorders under a finger. */
export function useFrozenWhileTouched<Value>(
  value: Value,
): [Value, TouchHandlers] {
  const [frozenValue, setFrozenValue] = useState<Value>();
  const releaseTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => () => clearTimeout(releaseTimerRef.current), []);

  function freezeValue(): void {
    clearTimeout(releaseTimerRef.current);
    setFrozenValue(frozenValue ?? value);
  }

  function scheduleRelease(): void {
    releaseTimerRef.current = setTimeout(
      () => setFrozenValue(undefined),
      RELEASE_DELAY_MS,
    );
  }

  return [
    frozenValue ?? value,
    {
      onTouchStart: freezeValue,
      onTouchEnd: scheduleRelease,
      onTouchCancel: scheduleRelease,
    },
  ];
}
