import type {ReactElement} from 'react';
import {Controller} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {ErrorCode} from '@domain/errors';
import type {Order} from '@domain/order';
import {useDriverPhotoUrl} from '@/entities/offer/model/offerHooks';
import {formatFirstName, formatName} from '@/shared/i18n/format';
import {Avatar} from '@/shared/ui/Avatar';
import {Card} from '@/shared/ui/Card';
import {FormTextField} from '@/shared/ui/FormFields';
import {Column} from '@/shared/ui/Layout';
import {Notice} from '@/shared/ui/Notice';
import {Heading} from '@/shared/ui/Text';
import type {RatingForm} from '../model/useRateOrder';
import {StarRating} from './StarRating';

interface RatingCardProps {
  order: Order;
  control: RatingForm['control'];
  blockingErrorCode: ErrorCode | null;
}

export function RatingCard({
  order,
  control,
  blockingErrorCode,
}: RatingCardProps): ReactElement {
  const {t} = useTranslation();
  const photoUrl = useDriverPhotoUrl(order);
  const driverName = order.driver?.name;

  return (
    <Card gap="lg">
      <Column gap="sm" align="center">
        <Avatar name={formatName(driverName)} photoUrl={photoUrl} size={80} />
        <Heading variant="title" isCentered>
          {blockingErrorCode
            ? formatName(driverName)
            : t('rating.question', {name: formatFirstName(driverName)})}
        </Heading>
      </Column>
      {blockingErrorCode ? (
        <>
          {order.ratingStars !== null && (
            <StarRating stars={order.ratingStars} />
          )}
          <Notice text={t(`errors.${blockingErrorCode}`)} />
        </>
      ) : (
        <>
          <Controller
            control={control}
            name="stars"
            render={({field}) => (
              <StarRating stars={field.value} onChange={field.onChange} />
            )}
          />
          <FormTextField
            control={control}
            name="comment"
            label={t('rating.comment')}
            placeholder={t('rating.comment')}
            isLabelHidden
            multiline
          />
        </>
      )}
    </Card>
  );
}
