import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getDriverStatus} from '@/entities/driver/model/driverStatus';
import {useDriverProfileStore} from '@/entities/driver/model/driverStore';
import {LiveContent} from '@/shared/ui/LiveContent';
import {Screen} from '@/shared/ui/Screen';
import {useLastRejectedOffer} from '../model/rejectedOffer';
import {useOnlineToggle} from '../model/useOnlineToggle';
import {RejectedOfferNotice} from './RejectedOfferNotice';
import {OnlinePanel} from './OnlinePanel';
import {RequestsContent} from './RequestsContent';

export function RequestsScreen(): ReactElement {
  const {t} = useTranslation();
  const profile = useDriverProfileStore();
  const toggle = useOnlineToggle();
  const rejectedOffer = useLastRejectedOffer();

  return (
    <Screen
      title={t('common.tabs.requests')}
      headerContent={profile.data?.approved && <OnlinePanel toggle={toggle} />}
      footer={rejectedOffer && <RejectedOfferNotice offer={rejectedOffer} />}>
      <LiveContent source={profile}>
        {data => (
          <RequestsContent status={getDriverStatus(data)} toggle={toggle} />
        )}
      </LiveContent>
    </Screen>
  );
}
