import {expect, test} from '../support';
import {
  createChatParticipants,
  getBubble,
  openChat,
  resumeOrder,
} from '../support/chat';

test('a one-tap reply is unread for the customer until they open the chat', async ({
  openApp,
}) => {
  const {customer, driver} = await createChatParticipants();
  const [customerPage, driverPage] = await Promise.all([
    openApp(customer),
    openApp(driver),
  ]);
  const chatButton = customerPage.getByRole('button', {name: 'Chat'});
  await resumeOrder(customerPage);
  await openChat(driverPage);

  await driverPage.getByRole('button', {name: 'On my way'}).click();
  await expect(chatButton).toHaveText('Chat1');
  await expect(getBubble(driverPage, 'On my way')).toHaveAccessibleName(
    /Sent$/,
  );

  await openChat(customerPage);
  await expect(getBubble(driverPage, 'On my way')).toHaveAccessibleName(
    /Read$/,
  );
  await customerPage.getByRole('button', {name: 'Back'}).click();
  await expect(chatButton).toHaveText('Chat');
});
