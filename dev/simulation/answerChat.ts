import type {Order} from '@domain/order';
import {SAMPLE_TEXT} from '../data/sampleText';
import {collections, readDocument, readQuery} from '../emulatorAdmin';
import type {Account} from '../factories/accounts';
import {sendMessage} from '../factories/conversations';

/** Reads the other party's new messages and replies in their language. */
export async function answerChat(
  account: Account,
  order: Order,
): Promise<void> {
  const unreadMessages = await readQuery(
    collections.messages
      .where('orderId', '==', order.id)
      .where('driverId', '==', order.driverId)
      .where('readAt', '==', null),
  );
  const message = unreadMessages.find(({senderId}) => senderId !== account.id);
  if (!message) {
    return;
  }
  const {language} = await readDocument(collections.users, message.senderId);
  const {driverMessage, customerMessage} = SAMPLE_TEXT[language];
  await account.call('markMessagesRead', {orderId: order.id});
  await sendMessage(
    account,
    order,
    account.id === order.driverId ? driverMessage : customerMessage,
  );
}
