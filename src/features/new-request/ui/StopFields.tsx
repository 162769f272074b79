import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormTextField} from '@/shared/ui/FormFields';
import {Column} from '@/shared/ui/Layout';
import {SegmentedControl} from '@/shared/ui/SegmentedControl';
import {Text} from '@/shared/ui/Text';
import {CONTACT_TYPES, type StopForm} from '../model/stopValues';

export function StopFields({control}: Pick<StopForm, 'control'>): ReactElement {
  const {t} = useTranslation();
  const {
    field: contactType,
    fieldState: {isDirty},
  } = useController({control, name: 'contactType'});

  return (
    <>
      <FormTextField
        control={control}
        name="address"
        label={t('stopEditor.address')}
      />
      <FormTextField
        control={control}
        name="note"
        label={t('stopEditor.note')}
        placeholder={t('stopEditor.notePlaceholder')}
      />
      <Column gap="xs">
        <Text variant="caption" weight="medium">
          {t('stopEditor.contact')}
        </Text>
        <SegmentedControl
          label={t('stopEditor.contact')}
          options={CONTACT_TYPES}
          value={contactType.value}
          getOptionLabel={option => t(`stopEditor.contactType.${option}`)}
          onChange={contactType.onChange}
        />
      </Column>
      {contactType.value === 'other' && (
        <>
          <FormTextField
            control={control}
            name="contactName"
            label={t('stopEditor.contactName')}
            autoCapitalize="words"
            autoFocus={isDirty}
          />
          <FormTextField
            control={control}
            name="contactPhone"
            label={t('stopEditor.contactPhone')}
            inputMode="tel"
            isLeftToRight
          />
        </>
      )}
    </>
  );
}
