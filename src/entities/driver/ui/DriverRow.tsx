import Star from 'lucide-react-native/icons/star';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {DriverSummary} from '@domain/driver';
import {formatName} from '@/shared/i18n/format';
import {Avatar} from '@/shared/ui/Avatar';
import {Icon} from '@/shared/ui/Icon';
import {Row} from '@/shared/ui/Layout';
import {ListRow} from '@/shared/ui/ListRow';
import {Caption} from '@/shared/ui/Text';

interface DriverRowProps {
  driver: DriverSummary;
  photoUrl: string | null;
  trailing?: ReactNode;
}

function DriverRating({ratingAvg, ratingCount}: DriverSummary): ReactElement {
  const {t} = useTranslation();
  if (ratingCount === 0) {
    return (
      <Caption weight="bold" color="infoText">
        {t('common.newDriver')}
      </Caption>
    );
  }
  return (
    <>
      <Icon icon={Star} size={14} color="star" isFilled />
      <Caption
        weight="bold"
        color="textPrimary"
        aria-label={t('common.ratingLabel', {rating: ratingAvg.toFixed(1)})}>
        {ratingAvg.toFixed(1)}
      </Caption>
      <Caption>({ratingCount})</Caption>
    </>
  );
}

export function DriverRow({
  driver,
  photoUrl,
  trailing,
}: DriverRowProps): ReactElement {
  const {t} = useTranslation();
  const name = formatName(driver.name);

  return (
    <ListRow
      isTitleBold
      leading={<Avatar name={name} photoUrl={photoUrl} />}
      title={name}
      subtitle={
        <Row gap="xs" isWrapping>
          <DriverRating {...driver} />
          <Caption>· {t(`common.vehicle.${driver.vehicleType}`)}</Caption>
        </Row>
      }
      trailing={trailing}
    />
  );
}
