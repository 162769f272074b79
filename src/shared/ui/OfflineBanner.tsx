import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useIsOffline} from '../lib/connection';
import {Notice} from './Notice';

interface OfflineBannerProps {
  text?: string;
  /** Rounds the corners, for use over a map or inside content. */
  isInline?: boolean;
}

export function OfflineBanner({
  text,
  isInline,
}: OfflineBannerProps): ReactElement | null {
  const {t} = useTranslation();
  return useIsOffline() ? (
    <Notice
      tone="caution"
      icon={WifiOff}
      isBanner={!isInline}
      text={text ?? t('common.offline')}
    />
  ) : null;
}
