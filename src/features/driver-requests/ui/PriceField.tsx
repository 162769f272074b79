import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {formatAmountInput, parseAmount} from '@domain/input/amount';
import {MAX_AMOUNT, MIN_PRICE, PIASTRES_PER_EGP} from '@domain/limits';
import {translateFieldError} from '@/shared/i18n/errorText';
import {SIZE, TYPOGRAPHY} from '@/shared/theme/tokens';
import {Column} from '@/shared/ui/Layout';
import {Stepper} from '@/shared/ui/Stepper';
import {Caption} from '@/shared/ui/Text';
import {FieldError} from '@/shared/ui/TextField';
import {TextInput} from '@/shared/ui/TextInput';
import type {QuoteControl} from '../model/useQuoteForm';

const PRICE_STEP = 5 * PIASTRES_PER_EGP;

interface PriceFieldProps {
  control: QuoteControl;
  /** The amount that the stepper counts from while the field holds none. */
  baseAmount: number;
}

export function PriceField({
  control,
  baseAmount,
}: PriceFieldProps): ReactElement {
  const {t} = useTranslation();
  const {
    field: {ref, value, onChange, onBlur},
    fieldState,
  } = useController({control, name: 'price'});
  const amount = parseAmount(value).amount ?? baseAmount;

  function stepPrice(direction: 1 | -1): void {
    const steppedAmount = amount + direction * PRICE_STEP;
    onChange(
      formatAmountInput(
        Math.min(MAX_AMOUNT, Math.max(MIN_PRICE, steppedAmount)),
      ),
    );
  }

  return (
    <Column gap="xs">
      <Stepper
        canDecrease={amount > MIN_PRICE}
        canIncrease={amount < MAX_AMOUNT}
        onStep={stepPrice}>
        <Caption>{t('driver.quote.price')}</Caption>
        <TextInput
          ref={ref}
          aria-label={t('driver.quote.price')}
          inputMode="decimal"
          placeholder="0"
          selectTextOnFocus
          value={value}
          onChangeText={onChange}
          onBlur={onBlur}
          style={styles.input}
        />
      </Stepper>
      <FieldError text={translateFieldError(fieldState.error?.message)} />
    </Column>
  );
}

const styles = StyleSheet.create({
  input: {
    alignSelf: 'stretch',
    minHeight: SIZE.touchTarget,
    fontFamily: TYPOGRAPHY.display.fontFamily,
    fontSize: TYPOGRAPHY.display.fontSize,
    textAlign: 'center',
  },
});
