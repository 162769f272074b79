import Radar from 'lucide-react-native/icons/radar';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFrozenWhileTouched} from '@/shared/lib/useFrozenWhileTouched';
import {EmptyState} from '@/shared/ui/EmptyState';
import {Icon} from '@/shared/ui/Icon';
import {Column} from '@/shared/ui/Layout';
import {PagedList} from '@/shared/ui/PagedList';
import {PulseRings} from '@/shared/ui/PulseRings';
import {useRequestStore} from '../model/requestStore';
import {RequestCard} from './RequestCard';

const SINGLE_PAGE = {hasMore: false, loadMore: () => {}};

export function RequestList(): ReactElement {
  const {t} = useTranslation();
  const [requests, touchHandlers] = useFrozenWhileTouched(useRequestStore());

  return (
    <Column isFlexible {...touchHandlers}>
      <PagedList
        source={{...requests, ...SINGLE_PAGE}}
        renderItem={order => <RequestCard order={order} />}
        emptyState={
          <EmptyState
            illustration={
              <PulseRings>
                <Icon icon={Radar} size={48} color="accentText" />
              </PulseRings>
            }
            title={t('driver.requests.emptyTitle')}
            body={t('driver.requests.emptyBody')}
          />
        }
      />
    </Column>
  );
}
