import Star from 'lucide-react-native/icons/star';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useDriverProfileStore} from '@/entities/driver/model/driverStore';
import {LicensePlate} from '@/entities/driver/ui/LicensePlate';
import {Card} from '@/shared/ui/Card';
import {IconTile} from '@/shared/ui/Icon';
import {Divider} from '@/shared/ui/Layout';
import {ListRow} from '@/shared/ui/ListRow';
import {LiveSection} from '@/shared/ui/LiveContent';
import {Text} from '@/shared/ui/Text';
import {VEHICLE_ICONS} from '@/shared/ui/vehicleIcons';

export function DriverCard(): ReactElement {
  const {t} = useTranslation();
  const profile = useDriverProfileStore();

  return (
    <Card>
      <LiveSection source={profile}>
        {({vehicleType, plate, ratingAvg, ratingCount}) => (
          <>
            <ListRow
              leading={
                <IconTile icon={VEHICLE_ICONS[vehicleType]} tone="info" />
              }
              title={t('account.vehicleTitle')}
              subtitle={t(`common.vehicle.${vehicleType}`)}
              trailing={<LicensePlate plate={plate} />}
            />
            <Divider />
            <ListRow
              leading={<IconTile icon={Star} tone="caution" />}
              title={t('profile.rating')}
              subtitle={
                ratingCount === 0
                  ? t('profile.noRatings')
                  : t('profile.ratingCount', {count: ratingCount})
              }
              trailing={
                ratingCount > 0 && (
                  <Text variant="title">{ratingAvg.toFixed(1)}</Text>
                )
              }
            />
          </>
        )}
      </LiveSection>
    </Card>
  );
}
