import CircleX from 'lucide-react-native/icons/circle-x';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  DRIVER_CANCEL_REASONS,
  type CancelReasonCode,
} from '@domain/cancellation';
import type {Order} from '@domain/order';
import {useCallable} from '@/shared/api/useCallable';
import {formatReason} from '@/shared/i18n/format';
import type {ScreenProps} from '@/shared/navigation/routes';
import {Button} from '@/shared/ui/Button';
import {ChipGroup} from '@/shared/ui/ChipGroup';
import {ErrorNotice} from '@/shared/ui/Notice';
import {Sheet, SheetHeader} from '@/shared/ui/Sheet';
import {Text} from '@/shared/ui/Text';
import {canDriverCancel} from '../model/orderSteps';
import {useSheetOrder} from '../model/useSheetOrder';

export function DriverCancelSheet({
  navigation,
}: ScreenProps<'DriverCancel'>): ReactElement | null {
  const {t} = useTranslation();
  const order = useSheetOrder(canDriverCancel);
  const {call, isLoading, error} = useCallable('cancelOrder');
  const [reason, setReason] = useState<CancelReasonCode>();

  async function cancelOrder({id, acceptedOfferId}: Order): Promise<void> {
    const {isSuccess} = await call({
      orderId: id,
      expectedOfferId: acceptedOfferId,
      reason,
    });
    if (isSuccess) {
      navigation.popTo('DriverTabs', {screen: 'Requests'});
    }
  }

  if (!order) {
    return null;
  }
  return (
    <Sheet onClose={navigation.goBack} isLocked={isLoading}>
      <SheetHeader
        icon={CircleX}
        tone="accent"
        title={t('driver.cancel.title')}
        subtitle={t('driver.cancel.body')}
      />
      <Text weight="medium">{t('driver.cancel.reason')}</Text>
      <ChipGroup
        label={t('driver.cancel.reason')}
        options={DRIVER_CANCEL_REASONS}
        value={reason}
        getOptionLabel={formatReason}
        onChange={setReason}
      />
      <ErrorNotice error={error} />
      <Button
        requiresConnection
        isDisabled={reason === undefined}
        isLoading={isLoading}
        label={t('driver.cancel.confirm')}
        onPress={() => cancelOrder(order)}
      />
      <Button
        variant="secondary"
        isDisabled={isLoading}
        label={t('driver.cancel.keep')}
        onPress={navigation.goBack}
      />
    </Sheet>
  );
}
