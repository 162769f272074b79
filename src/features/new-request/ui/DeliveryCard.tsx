import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '@/shared/ui/Card';
import {FormTextField} from '@/shared/ui/FormFields';
import {useRequestForm} from '../model/useRequestForm';

export function DeliveryCard(): ReactElement {
  const {t} = useTranslation();
  const {control} = useRequestForm();

  return (
    <Card>
      <FormTextField
        control={control}
        name="description"
        label={t('newRequest.description.label')}
        placeholder={t('newRequest.description.placeholder')}
      />
    </Card>
  );
}
