import {SECOND_MS} from '@domain/limits';
import type {Unsubscribe} from '@/shared/services/deviceServices';
import type {DeliveryResult, NewMessage} from '../api/deliverMessage';
import {setDeliveryResult, useOutboxStore} from './outboxStore';

const RETRY_DELAY_MS = 3 * SECOND_MS;

/** Delivers pending messages one at a time, so that the server's timestamps keep their order. */
export function startOutboxSender(
  deliverMessage: (message: NewMessage) => Promise<DeliveryResult>,
): Unsubscribe {
  let isSending = false;
  let isStopped = false;

  function continueQueue(): void {
    isSending = false;
    sendNextMessage();
  }

  function sendNextMessage(): void {
    const nextMessage = useOutboxStore
      .getState()
      .messages.find(message => message.status === 'pending');
    if (!nextMessage || isSending || isStopped) {
      return;
    }
    isSending = true;
    const {queuedAt, status, ...message} = nextMessage;
    deliverMessage(message).then(
      result => {
        setDeliveryResult(message.id, result);
        continueQueue();
      },
      () => setTimeout(continueQueue, RETRY_DELAY_MS),
    );
  }

  const unsubscribe = useOutboxStore.subscribe(sendNextMessage);
  sendNextMessage();
  return () => {
    isStopped = true;
    unsubscribe();
  };
}
