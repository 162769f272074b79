import {
  createCustomer,
  createDriver,
  createOrder,
  expect,
  pressNotification,
  test,
} from '../support';
import {createChatParticipants, openChat} from '../support/chat';

test('a nearby request’s notification opens its quote screen', async ({
  openApp,
}) => {
  const page = await openApp(await createDriver());
  await page.getByRole('tab', {name: 'Profile'}).click();
  await page.getByRole('button', {name: 'Support'}).click();
  await expect(page.getByText('How can we help?')).toBeVisible();

  await createOrder({customer: await createCustomer()});
  await pressNotification(page, 'request_nearby');

  await expect(page.getByRole('textbox', {name: 'price'})).toBeVisible();
});

test('a cancellation’s notification returns from the chat to the Active tab', async ({
  openApp,
}) => {
  const {customer, driver, order} = await createChatParticipants();
  const page = await openApp(driver);
  await openChat(page);

  await customer.call('cancelOrder', {
    orderId: order.id,
    expectedOfferId: order.acceptedOfferId,
  });
  await pressNotification(page, 'order_cancelled');

  await expect(
    page.getByRole('tab', {name: 'Active', selected: true}),
  ).toBeVisible();
});
