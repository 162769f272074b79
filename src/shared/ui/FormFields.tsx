import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {translateFieldError} from '../i18n/errorText';
import {useDirection, useLanguage} from '../i18n/useLanguage';
import {FONT_FAMILY} from '../theme/tokens';
import {Icon} from './Icon';
import {Caption, Text} from './Text';
import {TextField, type TextFieldProps} from './TextField';

interface FormFieldProps<
  Values extends FieldValues,
  Output,
> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A TextField bound to react-hook-form. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormFieldProps<Values, Output>): ReactElement {
  useLanguage();
  const {
    field: {ref, value, onChange, onBlur},
    fieldState,
  } = useController({control, name});

  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      errorText={translateFieldError(fieldState.error?.message)}
      {...props}
    />
  );
}

/** A field for typed pounds. Validate it with `createAmountInputSchema`. */
export function FormAmountField<Values extends FieldValues, Output>({
  icon,
  ...props
}: FormFieldProps<Values, Output> & {icon?: LucideIcon}): ReactElement {
  const {t} = useTranslation();
  const textAlign = useDirection() === 'rtl' ? 'left' : 'right';

  return (
    <FormTextField
      isLabelHidden
      inputMode="decimal"
      placeholder="0"
      leading={
        <>
          {icon && <Icon icon={icon} color="textSecondary" />}
          <Text color="textSecondary" style={styles.amountLabel}>
            {props.label}
          </Text>
        </>
      }
      trailing={<Caption weight="medium">{t('common.currency')}</Caption>}
      style={[styles.amount, {textAlign}]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  amountLabel: {flexShrink: 1},
  amount: {minWidth: 72, fontFamily: FONT_FAMILY.bold, fontSize: 20},
});
