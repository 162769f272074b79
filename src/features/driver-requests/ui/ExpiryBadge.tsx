import Timer from 'lucide-react-native/icons/timer';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MINUTE_MS} from '@domain/limits';
import {formatCountdown} from '@/shared/i18n/format';
import {useServerNowMs} from '@/shared/lib/serverClock';
import {Badge} from '@/shared/ui/Badge';
import {Column} from '@/shared/ui/Layout';

export function ExpiryBadge({expiresAt}: {expiresAt: number}): ReactElement {
  const {t} = useTranslation();
  const remainingMs = expiresAt - useServerNowMs();
  const time = formatCountdown(remainingMs);

  return (
    <Column
      accessible
      role="timer"
      aria-label={t('driver.requests.expiresIn', {time})}>
      <Badge
        icon={Timer}
        tone={remainingMs < MINUTE_MS ? 'caution' : 'neutral'}
        label={time}
      />
    </Column>
  );
}
