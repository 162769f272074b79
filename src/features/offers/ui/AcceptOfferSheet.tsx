import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wallet from 'lucide-react-native/icons/wallet';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {DomainError} from '@domain/errors';
import {CANCELLATION_FEE} from '@domain/limits';
import type {Offer} from '@domain/offer';
import type {Order} from '@domain/order';
import {DriverRow} from '@/entities/driver/ui/DriverRow';
import {getServiceContext} from '@/entities/order/model/orderText';
import {OrderLoader} from '@/entities/order/ui/OrderLoader';
import {formatEgp} from '@/shared/i18n/format';
import type {ScreenProps} from '@/shared/navigation/routes';
import {useAppNavigation} from '@/shared/navigation/useAppNavigation';
import {AmountSummary} from '@/shared/ui/Amount';
import {Badge} from '@/shared/ui/Badge';
import {Button} from '@/shared/ui/Button';
import {Inset} from '@/shared/ui/Card';
import {Row} from '@/shared/ui/Layout';
import {LiveSection} from '@/shared/ui/LiveContent';
import {ErrorNotice, Notice} from '@/shared/ui/Notice';
import {Sheet} from '@/shared/ui/Sheet';
import {useAcceptOffer, type PaymentPreview} from '../model/useAcceptOffer';

interface AcceptTermsProps {
  order: Order;
  price: number;
  payment: PaymentPreview;
  isLoading: boolean;
  error: DomainError | null;
  onAccept: () => void;
}

function AcceptTerms({
  order,
  price,
  payment,
  isLoading,
  error,
  onAccept,
}: AcceptTermsProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const isBalanceInsufficient = payment.topUpAmount > 0;

  return (
    <>
      <Inset>
        <AmountSummary
          lines={[
            {label: t('offers.held'), amount: payment.walletAmount},
            {
              label: t('offers.cash', {
                context: getServiceContext(order.serviceType),
              }),
              amount: payment.cashAmount,
            },
          ]}
          total={{label: t('offers.finalPrice'), amount: price}}
        />
      </Inset>
      {isBalanceInsufficient && (
        <Notice
          tone="caution"
          icon={Wallet}
          text={t('offers.walletShort', {
            amount: formatEgp(payment.walletAmount),
          })}
        />
      )}
      <Notice text={t('offers.policy', {fee: formatEgp(CANCELLATION_FEE)})} />
      <ErrorNotice error={error} />
      <Row gap="sm" align="stretch">
        {isBalanceInsufficient && (
          <Button
            variant="secondary"
            label={t('offers.topUp')}
            isDisabled={isLoading}
            requiresConnection
            onPress={() =>
              navigation.navigate('TopUp', {
                suggestedAmount: payment.topUpAmount,
              })
            }
          />
        )}
        <Button
          isFlexible
          label={
            isBalanceInsufficient
              ? t('offers.payRestInCash')
              : t('offers.acceptFor', {price: formatEgp(price)})
          }
          isLoading={isLoading}
          requiresConnection
          onPress={onAccept}
        />
      </Row>
    </>
  );
}

function AcceptOffer({
  order,
  offer,
}: {
  order: Order;
  offer: Offer;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {payment, isOfferUnavailable, isLoading, error, acceptOffer} =
    useAcceptOffer(order, offer);

  return (
    <Sheet onClose={navigation.goBack} isLocked={isLoading}>
      <DriverRow
        driver={offer.driver}
        photoUrl={offer.driverPhotoUrl}
        trailing={
          <Badge
            icon={Clock}
            label={t('common.minutes', {count: offer.etaMinutes})}
          />
        }
      />
      {isOfferUnavailable ? (
        <>
          <Notice
            tone="caution"
            icon={TriangleAlert}
            text={t('offers.unavailable')}
          />
          <Button label={t('offers.seeOthers')} onPress={navigation.goBack} />
        </>
      ) : (
        <LiveSection source={payment}>
          {shownPayment => (
            <AcceptTerms
              order={order}
              price={offer.price}
              payment={shownPayment}
              isLoading={isLoading}
              error={error}
              onAccept={() => acceptOffer(shownPayment)}
            />
          )}
        </LiveSection>
      )}
    </Sheet>
  );
}

export function AcceptOfferSheet({
  route: {params},
}: ScreenProps<'AcceptOffer'>): ReactElement {
  return (
    <OrderLoader orderId={params.orderId} isSheet>
      {order => <AcceptOffer order={order} offer={params.offer} />}
    </OrderLoader>
  );
}
