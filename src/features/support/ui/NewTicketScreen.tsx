import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import type {ScreenProps} from '@/shared/navigation/routes';
import {Button} from '@/shared/ui/Button';
import {DiscardGuard} from '@/shared/ui/DiscardGuard';
import {FormTextField} from '@/shared/ui/FormFields';
import {ErrorNotice} from '@/shared/ui/Notice';
import {Screen, ScrollContent} from '@/shared/ui/Screen';
import {useNewTicket} from '../model/useNewTicket';
import {OrderField} from './OrderField';
import {OrderPickerSheet} from './OrderPickerSheet';

export function NewTicketScreen({
  route,
}: ScreenProps<'NewTicket'>): ReactElement {
  const {t} = useTranslation();
  const {
    form,
    orderId,
    setOrderId,
    hasUnsentText,
    submitTicket,
    isLoading,
    error,
  } = useNewTicket(route.params);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function selectOrder(selectedOrderId: string | undefined): void {
    setOrderId(selectedOrderId);
    setIsPickerOpen(false);
  }

  return (
    <>
      <Screen
        title={t('support.newTicket')}
        footer={
          <>
            <ErrorNotice error={error} />
            <Button
              requiresConnection
              isLoading={isLoading}
              label={t('support.form.submit')}
              onPress={submitTicket}
            />
          </>
        }>
        <ScrollContent>
          <FormTextField
            control={form.control}
            name="subject"
            label={t('support.form.subject')}
            placeholder={t('support.form.subjectPlaceholder')}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('text')}
          />
          <OrderField orderId={orderId} onPress={openPicker} />
          <FormTextField
            control={form.control}
            name="text"
            multiline
            label={t('chat.message')}
            placeholder={t('support.form.messagePlaceholder')}
            hint={t('support.form.messageHint')}
          />
        </ScrollContent>
      </Screen>
      {isPickerOpen && (
        <OrderPickerSheet
          selectedOrderId={orderId}
          onSelect={selectOrder}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      <DiscardGuard hasDraft={hasUnsentText} />
    </>
  );
}
