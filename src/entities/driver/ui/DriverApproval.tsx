import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {DriverProfile} from '@domain/driver';
import {useCallable} from '@/shared/api/useCallable';
import {formatDateTime} from '@/shared/i18n/format';
import {useAppNavigation} from '@/shared/navigation/useAppNavigation';
import {Button} from '@/shared/ui/Button';
import {IconTile} from '@/shared/ui/Icon';
import {Row} from '@/shared/ui/Layout';
import {ListRow} from '@/shared/ui/ListRow';
import {ErrorNotice, Notice} from '@/shared/ui/Notice';
import {VEHICLE_ICONS} from '@/shared/ui/vehicleIcons';
import {LicensePlate} from './LicensePlate';

/** A driver's vehicle with the agent's approve and reject actions. */
export function DriverApproval({
  profile,
}: {
  profile: DriverProfile;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {call, isLoading, error} = useCallable('setDriverApproval');
  const driverId = profile.userId;
  const isRejected = !profile.approved && profile.rejectedAt !== null;

  return (
    <>
      <ListRow
        leading={
          <IconTile
            icon={VEHICLE_ICONS[profile.vehicleType]}
            size={48}
            isRound
          />
        }
        title={t(`common.vehicle.${profile.vehicleType}`)}
        subtitle={formatDateTime(profile.createdAt)}
        trailing={<LicensePlate plate={profile.plate} />}
      />
      {isRejected && (
        <Notice
          tone="caution"
          text={t('agent.approval.rejected', {
            reason: profile.reviewReason ?? '',
          })}
        />
      )}
      <ErrorNotice error={error} />
      <Row gap="sm">
        {!isRejected && (
          <Button
            variant="secondary"
            isCompact
            isFlexible
            requiresConnection
            label={t(
              profile.approved
                ? 'agent.approval.revoke'
                : 'agent.approval.reject',
            )}
            onPress={() => navigation.navigate('RejectDriver', {driverId})}
          />
        )}
        {!profile.approved && (
          <Button
            isCompact
            isFlexible
            requiresConnection
            isLoading={isLoading}
            label={t('agent.approval.approve')}
            onPress={() => call({driverId, approved: true})}
          />
        )}
      </Row>
    </>
  );
}
