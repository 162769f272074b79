import Phone from 'lucide-react-native/icons/phone';
import type {ReactElement} from 'react';
import {useDialer} from '@/shared/lib/useDialer';
import {IconButton} from '@/shared/ui/IconButton';

interface CallButtonProps {
  label: string;
  /** The button is disabled until the order's contacts have loaded. */
  phone: string | null | undefined;
}

export function CallButton({label, phone}: CallButtonProps): ReactElement {
  const openDialer = useDialer();
  return (
    <IconButton
      icon={Phone}
      label={label}
      isDisabled={!phone}
      onPress={() => phone && openDialer(phone)}
    />
  );
}
