import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet} from 'react-native';
import {PARCEL_SIZES} from '@domain/order';
import {RADIUS} from '@/shared/theme/tokens';
import {Card} from '@/shared/ui/Card';
import {Divider} from '@/shared/ui/Layout';
import {PhotoButtons} from '@/shared/ui/PhotoButtons';
import {SegmentedControl} from '@/shared/ui/SegmentedControl';
import {Caption, Text} from '@/shared/ui/Text';
import {useRequestForm} from '../model/useRequestForm';

export function ParcelCard(): ReactElement {
  const {t} = useTranslation();
  const {control} = useRequestForm();
  const {field: size} = useController({control, name: 'parcelSize'});
  const {field: photoUrl} = useController({control, name: 'parcelPhotoUrl'});

  return (
    <Card title={t('newRequest.parcel.size')}>
      <SegmentedControl
        label={t('newRequest.parcel.size')}
        options={PARCEL_SIZES}
        value={size.value}
        getOptionLabel={option => t(`order.parcelSize.${option}`)}
        onChange={size.onChange}
      />
      <Caption>{t(`newRequest.parcel.sizeHint.${size.value}`)}</Caption>
      <Divider />
      <Text weight="bold">{t('newRequest.parcel.photo')}</Text>
      {photoUrl.value !== null && (
        <Image
          accessible
          aria-label={t('order.parcelPhoto')}
          source={{uri: photoUrl.value}}
          style={styles.photo}
        />
      )}
      <PhotoButtons
        kind="parcel"
        hasPhoto={photoUrl.value !== null}
        onChange={photoUrl.onChange}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: {aspectRatio: 16 / 9, borderRadius: RADIUS.control},
});
