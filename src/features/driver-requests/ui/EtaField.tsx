import {useState, type ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ChipGroup} from '@/shared/ui/ChipGroup';
import {FormTextField} from '@/shared/ui/FormFields';
import {Column} from '@/shared/ui/Layout';
import {Caption, Text} from '@/shared/ui/Text';
import {ETA_PRESET_MINUTES, type QuoteControl} from '../model/useQuoteForm';

const ETA_OPTIONS = [...ETA_PRESET_MINUTES, 'other'] as const;

type EtaOption = (typeof ETA_OPTIONS)[number];

export function EtaField({control}: {control: QuoteControl}): ReactElement {
  const {t} = useTranslation();
  const {field} = useController({control, name: 'etaMinutes'});
  const [selectedOption, setSelectedOption] = useState<EtaOption>(
    ETA_PRESET_MINUTES.find(preset => String(preset) === field.value) ??
      'other',
  );

  function selectOption(option: EtaOption): void {
    setSelectedOption(option);
    if (option !== 'other') {
      field.onChange(String(option));
    }
  }

  return (
    <Column gap="sm">
      <Text weight="medium">{t('driver.quote.eta')}</Text>
      <ChipGroup
        label={t('driver.quote.eta')}
        options={ETA_OPTIONS}
        value={selectedOption}
        getOptionLabel={option =>
          option === 'other'
            ? t('driver.quote.otherEta')
            : t('common.minutes', {count: option})
        }
        onChange={selectOption}
      />
      {selectedOption === 'other' && (
        <FormTextField
          control={control}
          name="etaMinutes"
          label={t('driver.quote.etaMinutes')}
          isLabelHidden
          inputMode="numeric"
          selectTextOnFocus
          trailing={<Caption>{t('driver.quote.etaMinutes')}</Caption>}
        />
      )}
    </Column>
  );
}
