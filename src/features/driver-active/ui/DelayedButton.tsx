import {useEffect, useState, type ReactElement} from 'react';
import {Button, type ButtonProps} from '@/shared/ui/Button';

const ENABLE_DELAY_MS = 800;

/** Disabled just after it mounts, so that it cannot take the second tap of a double tap on its predecessor. */
export function DelayedButton(
  props: Omit<ButtonProps, 'isDisabled'>,
): ReactElement {
  const [isDisabled, setIsDisabled] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsDisabled(false), ENABLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return <Button {...props} isDisabled={isDisabled} />;
}
