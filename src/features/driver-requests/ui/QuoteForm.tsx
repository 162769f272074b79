import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MAX_AMOUNT} from '@domain/limits';
import type {Order} from '@domain/order';
import {formatEgp} from '@/shared/i18n/format';
import {Button} from '@/shared/ui/Button';
import {ErrorNotice, Notice} from '@/shared/ui/Notice';
import {useIsShortScreen} from '@/shared/ui/useIsShortScreen';
import {useQuoteForm} from '../model/useQuoteForm';
import {EtaField} from './EtaField';
import {PriceField} from './PriceField';

export function QuoteForm({order}: {order: Order}): ReactElement {
  const {t} = useTranslation();
  const {control, price, sendOffer, isLoading, error} = useQuoteForm(order);
  const {goodsEstimate} = order;
  const amount = formatEgp(goodsEstimate ?? 0);
  const isBelowEstimate =
    price !== undefined && goodsEstimate !== null && price < goodsEstimate;
  // On a short screen, a notice above the button pushes the button under the keyboard.
  const isNoticeLast = useIsShortScreen() && !isBelowEstimate;
  const notice = isBelowEstimate ? (
    <Notice
      tone="caution"
      icon={TriangleAlert}
      text={t('driver.quote.belowEstimate', {amount})}
    />
  ) : (
    <Notice
      text={
        goodsEstimate === null
          ? t('driver.quote.finalPrice')
          : t('driver.quote.includesGoods', {amount})
      }
    />
  );

  return (
    <>
      <PriceField control={control} baseAmount={goodsEstimate ?? 0} />
      <EtaField control={control} />
      {!isNoticeLast && notice}
      <ErrorNotice error={error} />
      <Button
        requiresConnection
        isLoading={isLoading}
        label={
          price && price <= MAX_AMOUNT
            ? t('driver.quote.offerAmount', {amount: formatEgp(price)})
            : t('driver.quote.send')
        }
        onPress={sendOffer}
      />
      {isNoticeLast && notice}
    </>
  );
}
