import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MAX_AMOUNT} from '@domain/limits';
import type {Order} from '@domain/order';
import {formatEgp} from '@/shared/i18n/format';
import {Button} from '@/shared/ui/Button';
import {ErrorNotice, Notice} from '@/shared/ui/Notice';
import {useQuoteForm} from '../model/useQuoteForm';
import {EtaField} from './EtaField';
import {PriceField} from './PriceField';

function PriceNotice({
  price,
  goodsEstimate,
}: {
  price: number | undefined;
  goodsEstimate: number | null;
}): ReactElement {
  const {t} = useTranslation();
  if (goodsEstimate === null) {
    return <Notice text={t('driver.quote.finalPrice')} />;
  }
  const amount = formatEgp(goodsEstimate);
  return price !== undefined && price < goodsEstimate ? (
    <Notice
      tone="caution"
      icon={TriangleAlert}
      text={t('driver.quote.belowEstimate', {amount})}
    />
  ) : (
    <Notice text={t('driver.quote.includesGoods', {amount})} />
  );
}

export function QuoteForm({order}: {order: Order}): ReactElement {
  const {t} = useTranslation();
  const {control, price, sendOffer, isLoading, error} = useQuoteForm(order);

  return (
    <>
      <PriceField control={control} baseAmount={order.goodsEstimate ?? 0} />
      <EtaField control={control} />
      <PriceNotice price={price} goodsEstimate={order.goodsEstimate} />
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
    </>
  );
}
