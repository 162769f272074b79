import Plus from 'lucide-react-native/icons/plus';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import type {ReactElement} from 'react';
import {useFieldArray} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {MAX_ITEM_COUNT} from '@domain/limits';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {FormAmountField, FormTextField} from '@/shared/ui/FormFields';
import {Caption} from '@/shared/ui/Text';
import {useRequestForm} from '../model/useRequestForm';
import {ClearButton} from './ClearButton';

export function PurchaseCard(): ReactElement {
  const {t} = useTranslation();
  const {control} = useRequestForm();
  const {fields, append, remove} = useFieldArray({control, name: 'items'});

  return (
    <Card title={t('newRequest.purchase.title')}>
      {fields.map(({id}, index) => (
        <FormTextField
          key={id}
          control={control}
          name={`items.${index}.name`}
          label={t('newRequest.purchase.item', {number: index + 1})}
          isLabelHidden
          placeholder={t('newRequest.purchase.itemPlaceholder')}
          trailing={
            fields.length > 1 && (
              <ClearButton
                label={t('newRequest.purchase.removeItem', {number: index + 1})}
                onPress={() => remove(index)}
              />
            )
          }
        />
      ))}
      {fields.length < MAX_ITEM_COUNT ? (
        <Button
          variant="secondary"
          isCompact
          icon={Plus}
          label={t('newRequest.purchase.addItem')}
          onPress={() => append({name: ''})}
        />
      ) : (
        <Caption>
          {t('fieldErrors.tooManyItems', {limit: MAX_ITEM_COUNT})}
        </Caption>
      )}
      <FormAmountField
        control={control}
        name="goodsEstimate"
        icon={ShoppingBag}
        label={t('newRequest.purchase.goodsEstimate')}
        hint={t('newRequest.purchase.hint')}
      />
    </Card>
  );
}
