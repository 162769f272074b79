import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {MAX_PASSENGER_COUNT} from '@domain/limits';
import {Card} from '@/shared/ui/Card';
import {Stepper} from '@/shared/ui/Stepper';
import {Text} from '@/shared/ui/Text';
import {useRequestForm} from '../model/useRequestForm';

export function RideCard(): ReactElement {
  const {t} = useTranslation();
  const {control} = useRequestForm();
  const {field} = useController({control, name: 'passengerCount'});

  return (
    <Card title={t('newRequest.passengers')}>
      <Stepper
        canDecrease={field.value > 1}
        canIncrease={field.value < MAX_PASSENGER_COUNT}
        onStep={direction => field.onChange(field.value + direction)}>
        <Text variant="heading" aria-live="polite">
          {t('order.passengerCount', {count: field.value})}
        </Text>
      </Stepper>
    </Card>
  );
}
