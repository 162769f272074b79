import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatAmountInput} from '@domain/input/amount';
import type {Order} from '@domain/order';
import {getRefundTerms, type RefundTerms} from '@domain/refund';
import {OrderLoader} from '@/entities/order/ui/OrderLoader';
import {formatEgp} from '@/shared/i18n/format';
import type {ScreenProps} from '@/shared/navigation/routes';
import {useAppNavigation} from '@/shared/navigation/useAppNavigation';
import {Button} from '@/shared/ui/Button';
import {FormAmountField, FormTextField} from '@/shared/ui/FormFields';
import {ErrorNotice, Notice} from '@/shared/ui/Notice';
import {Sheet, SheetHeader} from '@/shared/ui/Sheet';
import {useAgentRefund} from '../model/useAgentRefund';
import {RefundPresets, RefundPreview} from './RefundAmounts';

function AgentRefund({
  order,
  terms,
}: {
  order: Order;
  terms: RefundTerms;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {
    form,
    amount,
    isOutdated,
    acknowledgeChange,
    submitRefund,
    isLoading,
    error,
  } = useAgentRefund(order, terms);
  const title = t(
    terms.cancelsOrder ? 'agent.refund.cancelTitle' : 'agent.refund.title',
  );
  const subtitle = terms.cancelsOrder
    ? t('agent.refund.heldSummary', {held: formatEgp(order.walletAmount)})
    : t('agent.refund.paidSummary', {
        paid: formatEgp(order.paidAmount),
        refunded: formatEgp(order.refundedAmount),
      });
  const isWithinLimit = amount !== undefined && amount <= terms.maxAmount;

  return (
    <Sheet onClose={navigation.goBack} isLocked={isLoading}>
      <SheetHeader
        icon={Undo2}
        tone="accent"
        title={title}
        subtitle={subtitle}
      />
      <FormAmountField
        control={form.control}
        name="amount"
        label={t('agent.refund.amount')}
        hint={t('errors.REFUND_LIMIT_EXCEEDED', {
          amount: formatEgp(terms.maxAmount),
        })}
      />
      <RefundPresets
        terms={terms}
        amount={amount}
        onChange={preset =>
          form.setValue('amount', formatAmountInput(preset), {
            shouldValidate: true,
          })
        }
      />
      <FormTextField
        control={form.control}
        name="reason"
        label={t('agent.reasonForCustomer')}
      />
      {isWithinLimit && (
        <RefundPreview order={order} terms={terms} amount={amount} />
      )}
      {isOutdated ? (
        <>
          <Notice
            tone="caution"
            icon={RefreshCw}
            text={t('agent.refund.outdated')}
          />
          <Button
            variant="secondary"
            label={t('agent.refund.acknowledge')}
            onPress={acknowledgeChange}
          />
        </>
      ) : (
        <ErrorNotice error={error} />
      )}
      <Button
        label={isWithinLimit ? `${title} ${formatEgp(amount)}` : title}
        requiresConnection
        isDisabled={isOutdated}
        isLoading={isLoading}
        onPress={submitRefund}
      />
    </Sheet>
  );
}

export function AgentRefundSheet({
  route,
  navigation,
}: ScreenProps<'AgentRefund'>): ReactElement {
  const {t} = useTranslation();

  function renderSheet(order: Order): ReactElement {
    const terms = getRefundTerms(order);
    return terms ? (
      <AgentRefund order={order} terms={terms} />
    ) : (
      <Sheet onClose={navigation.goBack}>
        <Notice text={t('errors.REFUND_NOT_AVAILABLE')} />
      </Sheet>
    );
  }

  return (
    <OrderLoader orderId={route.params.orderId} isSheet>
      {renderSheet}
    </OrderLoader>
  );
}
