import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {VEHICLE_TYPES} from '@domain/driver';
import {Card} from '@/shared/ui/Card';
import {FormTextField} from '@/shared/ui/FormFields';
import {Notice} from '@/shared/ui/Notice';
import {SegmentedControl} from '@/shared/ui/SegmentedControl';
import type {NewAccountForm} from '../model/useNewAccount';

export function VehicleFields({
  control,
}: Pick<NewAccountForm, 'control'>): ReactElement {
  const {t} = useTranslation();
  const {value, onChange} = useController({control, name: 'vehicleType'}).field;

  return (
    <Card title={t('account.vehicleTitle')}>
      <SegmentedControl
        label={t('account.vehicleTitle')}
        options={VEHICLE_TYPES}
        value={value}
        getOptionLabel={vehicleType => t(`common.vehicle.${vehicleType}`)}
        onChange={onChange}
      />
      <FormTextField
        control={control}
        name="plate"
        label={t('account.plateLabel')}
        hint={t('account.plateHint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Notice text={t('account.approvalNote')} />
    </Card>
  );
}
