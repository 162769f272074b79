import {
  createAgent,
  createCustomer,
  createDriver,
  createOffer,
  createOrder,
  createTicket,
  expect,
  getNotifications,
  pressNotification,
  replyToTicket,
  sendMessage,
  setAppState,
  test,
  type Page,
} from '../support';
import {
  createChatParticipants,
  getBubble,
  openChat,
  resumeOrder,
} from '../support/chat';

async function waitForOrders(page: Page) {
  await expect(page.getByRole('button', {name: 'Delivery To '})).toBeVisible();
}

async function getNotificationTitles(page: Page) {
  return (await getNotifications(page)).map(({title}) => title);
}

test('a new offer is a system notification that opens Offers, and older notifications are not replayed', async ({
  openApp,
}) => {
  const customer = await createCustomer();
  const order = await createOrder({customer});
  await replyToTicket(
    await createAgent(),
    await createTicket(customer),
    'Hello',
  );
  const page = await openApp(customer);
  await waitForOrders(page);

  await createOffer(await createDriver(), order, {price: 25_000});

  await expect
    .poll(() => getNotificationTitles(page))
    .toEqual(['New offer: 250 EGP']);
  await pressNotification(page, 'offer_received');
  await expect(
    page.getByRole('heading', {name: 'Choose your captain'}),
  ).toBeVisible();
});

test('with notifications denied, a message is an in-app banner that opens the chat', async ({
  openApp,
}) => {
  const {customer, driver, order} = await createChatParticipants();
  const page = await openApp(customer, {
    permissions: {notifications: 'denied'},
  });
  await resumeOrder(page);

  await sendMessage(driver, order, 'I’m downstairs');

  await page.getByRole('button', {name: 'New message'}).click();
  await expect(getBubble(page, 'I’m downstairs')).toBeVisible();
  expect(await getNotifications(page)).toEqual([]);
});

test('a message notifies in the background, and its press returns to the open chat', async ({
  openApp,
}) => {
  const {customer, driver, order} = await createChatParticipants();
  const page = await openApp(customer);
  await resumeOrder(page);
  await openChat(page);
  await setAppState(page, 'background');

  await sendMessage(driver, order, 'I’m downstairs');
  await pressNotification(page, 'message_received');

  await expect(getBubble(page, 'I’m downstairs')).toBeVisible();
  await page.getByRole('button', {name: 'Back'}).click();
  await expect(page.getByText('Ahmed is on the way')).toBeVisible();
});

test('a wallet adjustment’s notification leaves Tracking for the Wallet tab', async ({
  openApp,
}) => {
  const {customer} = await createChatParticipants();
  const agent = await createAgent();
  const page = await openApp(customer);
  await resumeOrder(page);

  await agent.call('adjustWallet', {
    idempotencyKey: 'adjustment-1',
    userId: customer.id,
    amount: 1_000,
    reason: 'Late arrival',
  });
  await pressNotification(page, 'wallet_adjusted');

  await expect(
    page.getByRole('heading', {name: 'Wallet', exact: true}),
  ).toBeVisible();
});
