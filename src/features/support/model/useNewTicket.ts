import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {DomainError} from '@domain/errors';
import {createTicketSchema} from '@domain/schemas/conversations';
import {useIdempotentCallable} from '@/shared/api/useIdempotentCallable';
import {useSchemaForm, type SchemaForm} from '@/shared/lib/useSchemaForm';
import type {ConversationRoutes} from '@/shared/navigation/conversationRoutes';
import {useAppNavigation} from '@/shared/navigation/useAppNavigation';

const ticketFormSchema = createTicketSchema.pick(['subject', 'text']);

interface NewTicketState {
  form: SchemaForm<{subject: string; text: string}, typeof ticketFormSchema>;
  orderId: string | undefined;
  setOrderId: (orderId: string | undefined) => void;
  hasUnsentText: boolean;
  submitTicket: () => void;
  isLoading: boolean;
  error: DomainError | null;
}

export function useNewTicket(
  params: ConversationRoutes['NewTicket'],
): NewTicketState {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const {call, isLoading, error} = useIdempotentCallable('createTicket');
  const [orderId, setOrderId] = useState(params?.orderId);
  const [ticketId, setTicketId] = useState<string | null>(null);
  const form = useSchemaForm(ticketFormSchema, {
    subject: params?.topic ? t(`support.topic.${params.topic}`) : '',
    text: params?.text ?? '',
  });

  // An effect, so that the discard question is already off when the screen is replaced.
  useEffect(() => {
    if (ticketId !== null && isFocused) {
      navigation.replace('Ticket', {ticketId});
    }
  }, [navigation, ticketId, isFocused]);

  const submitTicket = form.handleSubmit(async values => {
    const outcome = await call({...values, orderId});
    if (outcome.isSuccess) {
      setTicketId(outcome.result.ticketId);
    }
  });

  return {
    form,
    orderId,
    setOrderId,
    hasUnsentText: form.formState.isDirty && ticketId === null,
    submitTicket,
    isLoading,
    error,
  };
}
